import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';

import {formatFacing} from '@/domain/guidance/text/directionText';
import type {CaptureFlow} from '@/hooks/useCaptureFlow';
import type {CoordinateReading} from '@/models/coordinateReading';
import type {PickedImage} from '@/models/screenshot';

import {Badge} from '../Badge';
import {CoordinateTiles} from '../CoordinateTiles';
import {DimensionControl} from '../DimensionControl';
import {CaptureActions} from './CaptureActions';
import {CaptureHeading} from './CaptureHeading';
import {CapturePanel} from './CapturePanel';

interface CaptureResultPanelProps {
  flow: CaptureFlow;
  reading: CoordinateReading;
  /** Becomes the location's screenshot. */
  image?: PickedImage;
  onRetry: () => void;
}

export function CaptureResultPanel({
  flow,
  reading,
  image,
  onRetry,
}: CaptureResultPanelProps) {
  const [dimension, setDimension] = useState(
    reading.dimension ?? flow.defaultDimension,
  );
  const acceptedReading = {...reading, dimension};

  function setPosition() {
    if (flow.savePosition(acceptedReading)) {
      flow.closeCaptureScreens();
    }
  }

  return (
    <CapturePanel
      footer={
        <CaptureActions
          purpose={flow.purpose}
          onUse={() => flow.openForm({reading: acceptedReading, image})}
          onSetPosition={setPosition}
          onRetry={onRetry}
        />
      }>
      <CaptureHeading
        title="Coordinates found"
        icon={CircleCheck}
        iconColor="success">
        {reading.facingDeg !== null && (
          <Badge label={`Facing ${formatFacing(reading.facingDeg)}`} />
        )}
      </CaptureHeading>
      <CoordinateTiles x={reading.x} y={reading.y} z={reading.z} />
      <DimensionControl value={dimension} onChange={setDimension} />
    </CapturePanel>
  );
}
