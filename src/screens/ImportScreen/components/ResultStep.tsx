import {useSetAtom} from 'jotai';
import Check from 'lucide-react-native/icons/check';

import {markWorldUsedAtom} from '@/atoms/worlds';
import {Button} from '@/components/Button';
import {IconCircle} from '@/components/IconCircle';
import {ScreenFooter} from '@/components/ScreenFooter';
import {formatInteger} from '@/domain/format/numbers';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import * as S from '../ImportScreen.style';
import type {StepOf} from '../ImportStep';
import {ImportRowList} from './ImportRowList';
import {StepTitle} from './StepTitle';

export function ResultStep({step: {world, preview}}: {step: StepOf<'result'>}) {
  const navigation = useAppNavigation();
  const markWorldUsed = useSetAtom(markWorldUsedAtom);
  const title = `${formatInteger(preview.validRows.length)} added, ${formatInteger(preview.rejectedRows.length)} skipped`;

  function openWorld() {
    markWorldUsed(world.id);
    navigation.popTo('Locations', {worldId: world.id});
  }

  return (
    <>
      <ImportRowList
        preview={preview}
        rejectedLabel="Skipped"
        validLabel="Added"
        header={
          <S.ResultHeader>
            <IconCircle icon={Check} tone="success" size={72} />
            <StepTitle
              title={title}
              subtitle={`Saved in ${world.name}`}
              align="center"
            />
          </S.ResultHeader>
        }
      />
      <ScreenFooter>
        <Button label="See your locations" onPress={openWorld} />
      </ScreenFooter>
    </>
  );
}
