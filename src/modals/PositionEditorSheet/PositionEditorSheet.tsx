import {zodResolver} from '@hookform/resolvers/zod';
import {useSetAtom} from 'jotai';
import {useController, useForm} from 'react-hook-form';

import {savePlayerPositionAtom} from '@/atoms/playerPosition';
import {Button} from '@/components/Button';
import {CoordinateFields} from '@/components/CoordinateFields';
import {DimensionControl} from '@/components/DimensionControl';
import {usePlayerPosition} from '@/hooks/usePlayerPosition';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {BottomSheet, type SheetVisibilityProps} from '../BottomSheet';
import {FacingField} from './FacingField';
import {createFormValues, positionFormSchema} from './positionFormSchema';

interface PositionEditorSheetProps extends SheetVisibilityProps {
  worldId: string;
  onSaved?: () => void;
}

/** Edits and stores the player's position in one world. Dismissing it keeps what was typed. */
export function PositionEditorSheet({
  worldId,
  isVisible,
  onClose,
  onSaved,
}: PositionEditorSheetProps) {
  const navigation = useAppNavigation();
  const position = usePlayerPosition(worldId);
  const savePlayerPosition = useSetAtom(savePlayerPositionAtom);
  const {control, formState, handleSubmit, reset} = useForm({
    resolver: zodResolver(positionFormSchema),
    values: createFormValues(position),
  });
  const coordinates = useController({control, name: 'coordinates'}).field;
  const dimension = useController({control, name: 'dimension'}).field;
  const facing = useController({control, name: 'facing'}).field;

  const submitForm = handleSubmit(values => {
    const isSaved = savePlayerPosition({
      ...values.coordinates,
      worldId,
      dimension: values.dimension,
      facingDeg: values.facing,
      updatedAt: new Date().toISOString(),
    });
    if (isSaved) {
      onClose();
      onSaved?.();
    }
  });

  function openCaptureScreen(screenName: 'Scan' | 'Gallery') {
    onClose();
    navigation.navigate(screenName, {worldId, purpose: 'position'});
  }

  return (
    <BottomSheet
      title="Your position"
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button label="Set position" onPress={submitForm} />}>
      <CoordinateFields
        value={coordinates.value}
        errors={formState.errors.coordinates}
        onChange={coordinates.onChange}
        onPaste={reading => reset(createFormValues(reading, dimension.value))}
        onScan={() => openCaptureScreen('Scan')}
        onPickImage={() => openCaptureScreen('Gallery')}
      />
      <DimensionControl value={dimension.value} onChange={dimension.onChange} />
      <FacingField
        value={facing.value}
        errorMessage={formState.errors.facing?.message}
        onChange={facing.onChange}
      />
    </BottomSheet>
  );
}
