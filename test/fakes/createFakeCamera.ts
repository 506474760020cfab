import {useEffect, useState} from 'react';

import type {CameraPermission, CameraPreviewProps} from '@/services/Camera';

/** Set the public fields before rendering. Captures occur only through `emitCapture`. */
export function createFakeCamera() {
  const mountedPreviews = new Set<CameraPreviewProps>();
  let captureCount = 0;

  const camera = {
    permissionStatus: 'granted' as CameraPermission['status'],
    /** The status that results from `requestPermission`. */
    requestResult: 'granted' as CameraPermission['status'],
    isAvailable: true,
    openPermissionSettings: jest.fn(async () => {}),
    useIsAvailable: () => camera.isAvailable,
    usePermission(): CameraPermission {
      const [status, setStatus] = useState(camera.permissionStatus);
      return {
        status,
        async requestPermission() {
          camera.permissionStatus = camera.requestResult;
          setStatus(camera.requestResult);
        },
      };
    },
    Preview(props: CameraPreviewProps) {
      useEffect(() => {
        mountedPreviews.add(props);
        return () => {
          mountedPreviews.delete(props);
        };
      });
      return null;
    },
    getActivePreview: () =>
      [...mountedPreviews].find(preview => preview.isActive),
    emitCapture() {
      const preview = camera.getActivePreview();
      if (preview && preview.captureIntervalMs !== null) {
        captureCount += 1;
        preview.onCapture({
          filePath: `/cache/capture-${captureCount}.jpg`,
          capturedAt: Date.now(),
        });
      }
    },
  };
  return camera;
}
