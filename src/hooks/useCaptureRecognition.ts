import {useCallback, useEffect, useRef} from 'react';

import {parseCoordinateText} from '@/domain/scan/parseCoordinateText';
import type {CoordinateReading} from '@/models/coordinateReading';
import type {CameraCapture} from '@/services/Camera';
import {recognizeTextWithTimeout} from '@/services/recognizeTextWithTimeout';
import {useServices} from '@/services/ServicesContext';

export const CAPTURE_RECOGNITION_TIMEOUT_MS = 4000;

interface CaptureRecognitionOptions {
  isActive: boolean;
  /** `reading` is null when the capture has no coordinates. */
  onResult: (reading: CoordinateReading | null, capturedAt: number) => void;
  /** Called when the recognizer rejects or times out. */
  onFailure?: () => void;
}

/**
 * Returns a stable `onCapture` handler for `Camera.Preview`. It recognizes one
 * file at a time, drops the captures that arrive meanwhile, and deletes every file.
 */
export function useCaptureRecognition(options: CaptureRecognitionOptions) {
  const {fileSystem, textRecognizer} = useServices();
  const optionsRef = useRef(options);
  const isBusyRef = useRef(false);
  /** Unique to each active period, so that a result cannot arrive in a later one. */
  const activationRef = useRef<symbol | null>(null);

  useEffect(() => {
    optionsRef.current = options;
  });

  useEffect(() => {
    activationRef.current = options.isActive ? Symbol('activation') : null;
    return () => {
      activationRef.current = null;
    };
  }, [options.isActive]);

  return useCallback(
    async ({filePath, capturedAt}: CameraCapture) => {
      // The next launch removes a file whose deletion fails.
      const deleteFile = () => fileSystem.deletePath(filePath).catch(() => {});
      const activation = activationRef.current;
      if (activation === null || isBusyRef.current) {
        return deleteFile();
      }

      isBusyRef.current = true;
      const text = await recognizeTextWithTimeout(
        textRecognizer,
        filePath,
        CAPTURE_RECOGNITION_TIMEOUT_MS,
      ).catch(() => null);
      isBusyRef.current = false;
      deleteFile();

      if (activation !== activationRef.current) {
        return;
      }
      if (text === null) {
        optionsRef.current.onFailure?.();
      } else {
        optionsRef.current.onResult(parseCoordinateText(text), capturedAt);
      }
    },
    [fileSystem, textRecognizer],
  );
}
