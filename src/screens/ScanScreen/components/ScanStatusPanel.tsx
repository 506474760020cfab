import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {CaptureHeading} from '@/components/capture/CaptureHeading';
import {CapturePanel} from '@/components/capture/CapturePanel';
import {ShowCoordinatesSteps} from '@/components/ShowCoordinatesSteps';
import type {ScanState} from '@/domain/scan/reduceScan';
import type {Edition} from '@/models/world';

const HEADINGS = {
  searching: {title: 'Looking for coordinates…'},
  confirming: {title: 'Checking the numbers…'},
  notFound: {
    title: 'No coordinates found — try closer or use manual entry',
    icon: ScanSearch,
    iconColor: 'warning',
  },
  failed: {
    title: 'Couldn’t read the camera',
    icon: TriangleAlert,
    iconColor: 'error',
  },
} as const;

interface ScanStatusPanelProps {
  state: ScanState;
  edition: Edition;
  onRetry: () => void;
  onManualEntry: () => void;
}

function getAdvice({status, recentReadings}: ScanState): string | null {
  if (status === 'failed') {
    return 'Something went wrong while scanning. Try again, or type the numbers.';
  }
  return recentReadings.length > 0
    ? 'Stand still in the game and hold your phone steady for a moment.'
    : null;
}

/** The panel until a reading is confirmed. */
export function ScanStatusPanel({
  state,
  edition,
  onRetry,
  onManualEntry,
}: ScanStatusPanelProps) {
  const advice = getAdvice(state);
  const canRetry = state.status === 'notFound' || state.status === 'failed';
  return (
    <CapturePanel
      footer={
        <ButtonRow>
          <Button
            label="Manual entry"
            variant="secondary"
            onPress={onManualEntry}
          />

          {canRetry && (
            <Button label="Retry" icon={RotateCcw} onPress={onRetry} />
          )}
        </ButtonRow>
      }>
      <CaptureHeading {...HEADINGS[state.status]} />
      {advice === null ? (
        <ShowCoordinatesSteps edition={edition} />
      ) : (
        <AppText variant="secondary" color="secondaryText">
          {advice}
        </AppText>
      )}
    </CapturePanel>
  );
}
