import type {CameraFraming} from '@/services/Camera';

interface FrameSize {
  width: number;
  height: number;
}

/** Maps the framing box to pixel bounds in an upright frame that is centered on the preview and covers it. */
export function calculateCropBounds(
  {previewWidth, previewHeight, box}: CameraFraming,
  frame: FrameSize,
) {
  const pixelsPerPoint = Math.min(
    frame.width / previewWidth,
    frame.height / previewHeight,
  );

  function convertOffset(
    offset: number,
    previewLength: number,
    frameLength: number,
  ): number {
    const pixelOffset =
      frameLength / 2 + (offset - previewLength / 2) * pixelsPerPoint;
    // Android throws when a crop exceeds the image.
    return Math.min(Math.max(Math.round(pixelOffset), 0), frameLength);
  }

  return {
    left: convertOffset(box.x, previewWidth, frame.width),
    top: convertOffset(box.y, previewHeight, frame.height),
    right: convertOffset(box.x + box.width, previewWidth, frame.width),
    bottom: convertOffset(box.y + box.height, previewHeight, frame.height),
  };
}
