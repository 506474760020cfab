import type {CameraFraming} from '@/services/Camera';

const BOX_MARGIN = 20;
/** Fits the XYZ, Block, Chunk and Facing lines of F3, with the dimension line beside them. */
const BOX_ASPECT_RATIO = 2.4;
/** Limits the box on tablets. */
const MAX_BOX_WIDTH = 480;

/** Centers the framing box horizontally, and vertically at centerYRatio of the preview's height. */
export function calculateFraming(
  previewSize: {width: number; height: number},
  centerYRatio = 0.5,
): CameraFraming {
  const {width: previewWidth, height: previewHeight} = previewSize;
  const width = Math.min(previewWidth - 2 * BOX_MARGIN, MAX_BOX_WIDTH);
  const height = Math.min(
    Math.round(width / BOX_ASPECT_RATIO),
    previewHeight - 2 * BOX_MARGIN,
  );
  const x = (previewWidth - width) / 2;
  const y = Math.round(previewHeight * centerYRatio - height / 2);
  return {
    previewWidth,
    previewHeight,
    box: {x, y: Math.max(y, BOX_MARGIN), width, height},
  };
}
