import {useEffect, useRef, useState} from 'react';
import type {Image} from 'react-native-nitro-image';
import {
  CommonResolutions,
  type Frame,
  HybridFrameConverter,
  useFrameOutput,
} from 'react-native-vision-camera';
import {createSynchronizable, scheduleOnRN} from 'react-native-worklets';

import type {CameraPreviewProps} from '@/services/Camera';

import {fileSystem} from '../fileSystem';
import {saveCroppedImage} from './saveCroppedImage';

/** The latest props while capturing is enabled, otherwise null. */
interface ReceiverRef {
  current: (CameraPreviewProps & {captureIntervalMs: number}) | null;
}

/** Returns the worklet that VisionCamera calls on its own thread for every frame. */
function createFrameHandler(receiverRef: ReceiverRef) {
  /** Shared between the threads. Infinity while a capture is in progress. */
  const nextCaptureAt = createSynchronizable(0);

  function finishCapture(capturedAt: number) {
    const intervalMs = receiverRef.current?.captureIntervalMs ?? 0;
    nextCaptureAt.setBlocking(capturedAt + intervalMs);
  }

  function reportFailure(message: string, capturedAt: number) {
    finishCapture(capturedAt);
    receiverRef.current?.onError(new Error(`Frame capture failed: ${message}`));
  }

  async function deliverCapture(image: Image, capturedAt: number) {
    const framing = receiverRef.current?.framing;
    if (framing === undefined) {
      return;
    }
    const filePath = await saveCroppedImage(image, framing);
    if (receiverRef.current === null) {
      await fileSystem.deletePath(filePath);
    } else {
      receiverRef.current.onCapture({filePath, capturedAt});
    }
  }

  async function handleImage(image: Image, capturedAt: number) {
    try {
      await deliverCapture(image, capturedAt);
      finishCapture(capturedAt);
    } catch (error) {
      reportFailure(String(error), capturedAt);
    } finally {
      image.dispose();
    }
  }

  return (frame: Frame) => {
    'worklet';
    const capturedAt = Date.now();
    try {
      if (capturedAt >= nextCaptureAt.getBlocking()) {
        nextCaptureAt.setBlocking(Infinity);
        const image = HybridFrameConverter.convertFrameToImage(frame);
        scheduleOnRN(handleImage, image, capturedAt);
      }
    } catch (error) {
      // VisionCamera only logs an exception thrown in a worklet.
      scheduleOnRN(reportFailure, String(error), capturedAt);
    } finally {
      // The camera stalls when its pool of frame buffers is exhausted.
      frame.dispose();
    }
  };
}

/** Frames are dropped during every conversion. Without a callback, each logs a warning. */
function ignoreDroppedFrame() {}

/** Returns a camera output that captures from the video stream, which makes no shutter sound. */
export function useCaptureOutput(props: CameraPreviewProps) {
  const {isActive, captureIntervalMs} = props;
  const isCapturing = isActive && captureIntervalMs !== null;
  const receiverRef: ReceiverRef = useRef(null);
  const [handleFrame] = useState(() => createFrameHandler(receiverRef));

  useEffect(() => {
    receiverRef.current = isCapturing ? {...props, captureIntervalMs} : null;
    return () => {
      receiverRef.current = null;
    };
  });

  return useFrameOutput({
    // Android's preview stream is 4:3. The crop bounds assume that both streams match.
    targetResolution: CommonResolutions.FHD_4_3,
    // Android cannot rotate or convert the default 'native' format.
    pixelFormat: 'yuv',
    // Cropping discards orientation metadata, so the pixels must already be upright.
    enablePhysicalBufferRotation: true,
    onFrame: isCapturing ? handleFrame : undefined,
    onFrameDropped: ignoreDroppedFrame,
  });
}
