import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';

import {Button} from '@/components/Button';
import {CapturePanel} from '@/components/capture/CapturePanel';
import {DimensionControl} from '@/components/DimensionControl';
import {Notice} from '@/components/Notice';
import {ShowCoordinatesSteps} from '@/components/ShowCoordinatesSteps';
import {formatCoordinates} from '@/domain/format/numbers';
import type {CoordinateReading} from '@/models/coordinateReading';
import {DEFAULT_Y} from '@/models/coordinates';
import type {Dimension} from '@/models/dimension';
import type {Edition} from '@/models/world';

/** The result of the latest capture. Null when it had no coordinates. */
export type AimingResult = CoordinateReading | null | 'failed';

function AimingStatus({result}: {result: AimingResult}) {
  if (result === null) {
    return (
      <Notice icon={ScanLine} message="Prop up your phone. Pinch to zoom." />
    );
  }
  if (result === 'failed') {
    return (
      <Notice
        icon={TriangleAlert}
        tone="warning"
        message="The camera can’t read right now. Still trying…"
      />
    );
  }
  return (
    <Notice
      icon={CircleCheck}
      tone="success"
      message={`Reading ${formatCoordinates({...result, y: result.y ?? DEFAULT_Y})}`}
    />
  );
}

interface AimingPanelProps {
  edition: Edition;
  initialDimension: Dimension;
  result: AimingResult;
  onStart: (dimension: Dimension) => void;
}

export function AimingPanel({
  edition,
  initialDimension,
  result,
  onStart,
}: AimingPanelProps) {
  const [dimension, setDimension] = useState(initialDimension);
  return (
    <CapturePanel
      footer={<Button label="Start" onPress={() => onStart(dimension)} />}>
      <AimingStatus result={result} />
      <ShowCoordinatesSteps edition={edition} />
      <DimensionControl value={dimension} onChange={setDimension} />
    </CapturePanel>
  );
}
