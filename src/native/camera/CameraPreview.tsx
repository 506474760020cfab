import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Camera} from 'react-native-vision-camera';

import type {CameraPreviewProps} from '@/services/Camera';

import {useCaptureOutput} from './useCaptureOutput';

export function CameraPreview(props: CameraPreviewProps) {
  const captureOutput = useCaptureOutput(props);
  // A new array makes VisionCamera set the output orientation again.
  const outputs = useMemo(() => [captureOutput], [captureOutput]);

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={props.isActive}
      outputs={outputs}
      resizeMode="cover"
      // Keeps frames aligned with the framing box when the phone tilts.
      orientationSource="interface"
      // Android's default SurfaceView ignores rounded corners, opacity and transforms.
      implementationMode="compatible"
      // iOS otherwise mutes the arrival vibration while the camera runs.
      allowHapticsAndSystemSoundsPlayback
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onError={props.onError}
    />
  );
}
