import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import styled from 'styled-components/native';

import {Button} from '@/components/Button';
import {DimensionControl} from '@/components/DimensionControl';
import {Notice} from '@/components/Notice';
import {ShowCoordinatesSteps} from '@/components/ShowCoordinatesSteps';
import {formatCoordinates} from '@/domain/format/numbers';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import type {CoordinateReading} from '@/models/coordinateReading';
import {DEFAULT_Y} from '@/models/coordinates';
import type {Dimension} from '@/models/dimension';
import type {Edition} from '@/models/world';
import {RADII, SCREEN_PADDING} from '@/theme/metrics';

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
  const paddingBottom = useBottomPadding();
  const [dimension, setDimension] = useState(initialDimension);
  return (
    <Container style={{paddingBottom}}>
      <AimingStatus result={result} />
      <ShowCoordinatesSteps edition={edition} />
      <DimensionControl value={dimension} onChange={setDimension} />
      <Button label="Start" onPress={() => onStart(dimension)} />
    </Container>
  );
}

const Container = styled.View`
  margin-top: auto;
  padding: ${SCREEN_PADDING}px;
  gap: 12px;
  border-top-left-radius: ${RADII.sheet}px;
  border-top-right-radius: ${RADII.sheet}px;
  background-color: ${({theme}) => theme.colors.surface};
`;
