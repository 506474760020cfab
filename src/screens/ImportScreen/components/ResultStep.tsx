import {useSetAtom} from 'jotai';
import Check from 'lucide-react-native/icons/check';

import {markWorldUsedAtom} from '@/atoms/worlds';
import {Button} from '@/components/Button';
import {ScreenFooter} from '@/components/ScreenFooter';
import {StatusIcon} from '@/components/StatusIcon';
import {StepTitle} from '@/components/StepTitle';
import {formatInteger} from '@/domain/format/numbers';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import * as S from '../ImportScreen.style';
import type {StepOf} from '../ImportStep';
import {ImportRowList} from './ImportRowList';

export function ResultStep({step: {world, preview}}: {step: StepOf<'result'>}) {
  const navigation = useAppNavigation();
  const markWorldUsed = useSetAtom(markWorldUsedAtom);
  const title = `${formatInteger(preview.validRows.length)} added, ${formatInteger(preview.rejectedRows.length)} skipped`;

  function openWorld() {
    markWorldUsed(world.id);
    // A list lower in the stack would keep a search or filter that hides the new locations.
    navigation.reset({
      index: 1,
      routes: [
        {name: 'Worlds'},
        {name: 'Locations', params: {worldId: world.id}},
      ],
    });
  }

  return (
    <>
      <ImportRowList
        preview={preview}
        rejectedLabel="Skipped"
        validLabel="Added"
        header={
          <S.ResultHeader>
            <StatusIcon icon={Check} tone="success" />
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
