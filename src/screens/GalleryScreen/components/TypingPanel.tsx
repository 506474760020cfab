import Pencil from 'lucide-react-native/icons/pencil';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import {useController, useFormState} from 'react-hook-form';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {AppText} from '@/components/AppText';
import {CaptureActions} from '@/components/capture/CaptureActions';
import {CaptureHeading} from '@/components/capture/CaptureHeading';
import {CapturePanel} from '@/components/capture/CapturePanel';
import {CoordinateFields} from '@/components/CoordinateFields';
import {DimensionControl} from '@/components/DimensionControl';
import {Column} from '@/components/Stack';
import type {CaptureParams} from '@/navigation/ScreenParams';

import type {TypedReading} from '../useTypedReading';

const CORRECTION_HEADING = {
  title: 'Edit the numbers',
  icon: Pencil,
  iconColor: 'primary',
} as const;
const NOT_FOUND_HEADING = {
  title: 'No coordinates found',
  icon: ScanSearch,
  iconColor: 'warning',
} as const;

interface TypingPanelProps {
  purpose: CaptureParams['purpose'];
  typedReading: TypedReading;
  isCorrection: boolean;
  onRetry: () => void;
}

/** While the keyboard is open, it shows only the essentials so that the image stays in view. */
export function TypingPanel({
  purpose,
  typedReading,
  isCorrection,
  onRetry,
}: TypingPanelProps) {
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const {control} = typedReading.form;
  const {errors} = useFormState({control});
  const coordinates = useController({control, name: 'coordinates'}).field;
  const dimension = useController({control, name: 'dimension'}).field;
  return (
    <CapturePanel
      footer={
        <CaptureActions
          purpose={purpose}
          hasOnlyMainAction={isKeyboardVisible}
          onUse={typedReading.submitLocation}
          onSetPosition={typedReading.submitPosition}
          onRetry={onRetry}
        />
      }>
      {!isKeyboardVisible && (
        <Column $gap={4}>
          <CaptureHeading
            {...(isCorrection ? CORRECTION_HEADING : NOT_FOUND_HEADING)}
          />
          <AppText variant="secondary" color="secondaryText">
            Pinch to zoom in, then type the numbers.
          </AppText>
        </Column>
      )}
      <CoordinateFields
        value={coordinates.value}
        errors={errors.coordinates}
        onChange={coordinates.onChange}
        onPaste={typedReading.applyReading}
      />
      <DimensionControl value={dimension.value} onChange={dimension.onChange} />
    </CapturePanel>
  );
}
