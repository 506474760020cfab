import {useCallback, useEffect, useState} from 'react';
import {Linking} from 'react-native';
import {
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

import type {Camera, CameraPermission} from '@/services/Camera';

import {CameraPreview} from './CameraPreview';

function usePermission(): CameraPermission {
  const {
    hasPermission,
    canRequestPermission,
    requestPermission: requestSystemPermission,
  } = useCameraPermission();
  // After the first refusal, Android still reports 'not-determined'.
  const [wasRefused, setWasRefused] = useState(false);

  const requestPermission = useCallback(async () => {
    setWasRefused(!(await requestSystemPermission()));
  }, [requestSystemPermission]);

  if (hasPermission) {
    return {status: 'granted', requestPermission};
  }
  const isUndetermined = canRequestPermission && !wasRefused;
  return {
    status: isUndetermined ? 'undetermined' : 'denied',
    requestPermission,
  };
}

/** True while the device list loads. useCameraDevice reports loading and absence alike. */
function useIsAvailable(): boolean {
  const [isAvailable, setIsAvailable] = useState(true);
  useEffect(() => {
    getDefaultCameraDevice('back').then(
      device => setIsAvailable(device !== undefined),
      () => setIsAvailable(false),
    );
  }, []);
  return isAvailable;
}

export const camera: Camera = {
  usePermission,
  useIsAvailable,
  openPermissionSettings: () => Linking.openSettings(),
  Preview: CameraPreview,
};
