import {useCallback, useEffect, useReducer} from 'react';

import {
  INITIAL_SCAN_STATE,
  isScanRunning,
  reduceScan,
} from '@/domain/scan/reduceScan';
import {useCaptureRecognition} from '@/hooks/useCaptureRecognition';
import {useIsCameraActive} from '@/hooks/useIsCameraActive';

const CAPTURE_INTERVAL_MS = 150;
/** Long enough to aim, zoom and focus. */
export const SCAN_TIMEOUT_MS = 8000;

/** Feeds camera captures to `reduceScan`. Pass `previewProps` to `Camera.Preview`. */
export function useScan(isPaused: boolean) {
  const [state, dispatch] = useReducer(reduceScan, INITIAL_SCAN_STATE);
  const isCameraActive = useIsCameraActive();
  const isCapturing = isCameraActive && !isPaused && isScanRunning(state);
  const isTimeoutPending = isCapturing && state.status !== 'notFound';

  const reportFailure = useCallback(() => dispatch({type: 'failed'}), []);
  const handleCapture = useCaptureRecognition({
    isActive: isCapturing,
    onResult: reading => dispatch({type: 'recognized', reading}),
    onFailure: reportFailure,
  });

  useEffect(() => {
    if (isTimeoutPending) {
      const timeoutId = setTimeout(
        () => dispatch({type: 'timed-out'}),
        SCAN_TIMEOUT_MS,
      );
      return () => clearTimeout(timeoutId);
    }
  }, [isTimeoutPending]);

  return {
    state,
    restartScan: () => dispatch({type: 'restarted'}),
    previewProps: {
      // Stopping after a failure lets Retry restart the camera. After a result it would reset the zoom.
      isActive: isCameraActive && state.status !== 'failed',
      captureIntervalMs: isCapturing ? CAPTURE_INTERVAL_MS : null,
      onCapture: handleCapture,
      onError: reportFailure,
    },
  };
}
