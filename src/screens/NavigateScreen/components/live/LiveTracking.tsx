import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {CameraGate} from '@/components/camera/CameraGate';
import {FramingOverlay} from '@/components/camera/FramingOverlay';
import {useCameraFraming} from '@/components/camera/useCameraFraming';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Spacer} from '@/components/Stack';
import type {TripState} from '@/domain/guidance/trip';
import {useCaptureRecognition} from '@/hooks/useCaptureRecognition';
import {useIsCameraActive} from '@/hooks/useIsCameraActive';
import {useStepBack} from '@/hooks/useStepBack';
import {useWakeLock} from '@/hooks/useWakeLock';
import type {CoordinateReading} from '@/models/coordinateReading';
import type {Dimension} from '@/models/dimension';
import {useServices} from '@/services/ServicesContext';

import {AimingPanel, type AimingResult} from './AimingPanel';
import {ShrinkingPreview} from './ShrinkingPreview';
import type {DispatchTripAction} from '../../hooks/useTrip';

const CAPTURE_INTERVAL_MS = 500;
const LOW_POWER_CAPTURE_INTERVAL_MS = 1000;
const FRAMING_CENTER_Y_RATIO = 0.3;

interface LiveTrackingProps {
  trip: TripState;
  isAiming: boolean;
  isLowPower: boolean;
  thumbnailCenterY: number;
  dispatchAction: DispatchTripAction;
  onCloseAiming: () => void;
  onManualEntry: () => void;
}

/** Runs the camera: full screen while the player aims it, then as a thumbnail that feeds the trip. */
export function LiveTracking({
  trip,
  isAiming,
  isLowPower,
  thumbnailCenterY,
  dispatchAction,
  onCloseAiming,
  onManualEntry,
}: LiveTrackingProps) {
  const {camera} = useServices();
  const insets = useSafeAreaInsets();
  const isActive = useIsCameraActive();
  const {framing, handleLayout} = useCameraFraming(FRAMING_CENTER_Y_RATIO);
  const [result, setResult] = useState<AimingResult>(null);
  const handleFailure = () => setResult('failed');
  const handleCapture = useCaptureRecognition({
    isActive,
    onResult: handleResult,
    onFailure: handleFailure,
  });
  useWakeLock(isActive && trip.tracker !== null);
  useStepBack(isAiming, onCloseAiming);

  function handleResult(reading: CoordinateReading | null, capturedAt: number) {
    setResult(reading);
    if (reading) {
      dispatchAction({type: 'reading-received', reading}, capturedAt);
    }
  }

  function restartTracking(dimension: Dimension) {
    dispatchAction({type: 'live-stopped'});
    dispatchAction({type: 'live-started', dimension});
    onCloseAiming();
  }

  return (
    <Overlay
      accessibilityViewIsModal={isAiming}
      pointerEvents={isAiming ? 'auto' : 'none'}
      style={StyleSheet.absoluteFill}
      onLayout={handleLayout}
      $isOpaque={isAiming}>
      <CameraGate onManualEntry={onManualEntry}>
        <ShrinkingPreview
          framing={framing}
          isThumbnail={!isAiming}
          thumbnailCenterY={thumbnailCenterY}>
          <camera.Preview
            isActive={isActive}
            framing={framing}
            captureIntervalMs={
              isLowPower ? LOW_POWER_CAPTURE_INTERVAL_MS : CAPTURE_INTERVAL_MS
            }
            onCapture={handleCapture}
            onError={handleFailure}
          />
        </ShrinkingPreview>
        {isAiming && (
          <>
            <FramingOverlay
              framing={framing}
              isFound={result !== null && result !== 'failed'}
            />
            <Spacer />
            <AimingPanel
              edition={trip.config.edition}
              initialDimension={trip.pose?.dimension ?? 'overworld'}
              result={result}
              onStart={restartTracking}
            />
          </>
        )}
      </CameraGate>
      {isAiming && (
        <HeaderAnchor style={{top: insets.top}}>
          <ScreenHeader title="Aim at your coordinates" exitButton="close" />
        </HeaderAnchor>
      )}
    </Overlay>
  );
}

const Overlay = styled.View<{$isOpaque: boolean}>`
  background-color: ${({theme, $isOpaque}) => ($isOpaque ? theme.colors.background : 'transparent')};
`;

const HeaderAnchor = styled.View`
  position: absolute;
  left: 0;
  right: 0;
`;
