import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useState} from 'react';

import {Button} from '@/components/Button';
import {ScreenFooter} from '@/components/ScreenFooter';
import {formatCount} from '@/domain/format/numbers';
import type {ImportPreview} from '@/domain/import/importPreview';
import {skipDuplicates} from '@/domain/import/skipDuplicates';
import {useWorldLocations} from '@/hooks/useWorldLocations';
import {WorldPickerSheet} from '@/modals/WorldPickerSheet';
import type {World} from '@/models/world';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import type {StepOf} from '../ImportStep';
import {ImportRowList} from './ImportRowList';
import {PreviewHeader} from './PreviewHeader';

interface PreviewStepProps {
  step: StepOf<'preview'>;
  world: World | undefined;
  onSelectWorld: (worldId: string) => void;
  onConfirm: (world: World, preview: ImportPreview) => void;
}

export function PreviewStep({
  step,
  world,
  onSelectWorld,
  onConfirm,
}: PreviewStepProps) {
  const navigation = useAppNavigation();
  const {locations} = useWorldLocations(world?.id ?? '');
  const preview = useMemo(
    () => skipDuplicates(step.parsedRows, locations),
    [step.parsedRows, locations],
  );
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const readyCount = preview.validRows.length;

  function openWorldForm() {
    setIsPickerVisible(false);
    navigation.navigate('WorldForm', {});
  }

  return (
    <>
      <ImportRowList
        preview={preview}
        rejectedLabel="Will be skipped"
        validLabel="Ready"
        header={
          <PreviewHeader
            source={step.source}
            preview={preview}
            world={world}
            onPressWorld={() => setIsPickerVisible(true)}
          />
        }
      />
      <ScreenFooter>
        {world ? (
          <Button
            label={
              readyCount > 0
                ? `Add ${formatCount(readyCount, 'location')}`
                : 'Nothing to add'
            }
            isDisabled={readyCount === 0}
            onPress={() => onConfirm(world, preview)}
          />
        ) : (
          <Button label="Create a world" icon={Plus} onPress={openWorldForm} />
        )}
      </ScreenFooter>
      <WorldPickerSheet
        title="Add to which world?"
        footer={
          <Button
            label="New world"
            icon={Plus}
            variant="secondary"
            onPress={openWorldForm}
          />
        }
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={onSelectWorld}
      />
    </>
  );
}
