import {
  type HorizontalPoint,
  MAX_HORIZONTAL_COORDINATE,
} from '@/models/coordinates';

export const MIN_SPAN_BLOCKS = 1;
export const MAX_SPAN_BLOCKS = 4096;
export const ZOOM_STEP_FACTOR = 2;

/** In points from the top left corner of the map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenSize {
  width: number;
  height: number;
}

/** The visible region, north up. `x` and `z` are the world coordinates of its center. */
export type Viewport = {
  x: number;
  z: number;
  /** Blocks across `width`. */
  span: number;
  width: number;
  height: number;
};

function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function getPointsPerBlock({width, span}: Viewport): number {
  'worklet';
  return width / span;
}

/**
 * Skia's 32-bit floats resolve only 2 blocks at a coordinate of 30,000,000,
 * so the map projects in 64-bit numbers and passes Skia screen points only.
 */
export function convertToScreen(
  viewport: Viewport,
  point: HorizontalPoint,
): ScreenPoint {
  'worklet';
  const pointsPerBlock = getPointsPerBlock(viewport);
  return {
    x: viewport.width / 2 + (point.x - viewport.x) * pointsPerBlock,
    y: viewport.height / 2 + (point.z - viewport.z) * pointsPerBlock,
  };
}

export function convertToWorld(
  viewport: Viewport,
  point: ScreenPoint,
): HorizontalPoint {
  'worklet';
  const pointsPerBlock = getPointsPerBlock(viewport);
  return {
    x: viewport.x + (point.x - viewport.width / 2) / pointsPerBlock,
    z: viewport.z + (point.y - viewport.height / 2) / pointsPerBlock,
  };
}

/** True when point is within `margin` points of the screen. */
export function isOnScreen(
  {width, height}: ScreenSize,
  {x, y}: ScreenPoint,
  margin: number,
): boolean {
  'worklet';
  return (
    x >= -margin && x <= width + margin && y >= -margin && y <= height + margin
  );
}

/** Moves the content by `offset` points. The center stays within the world border. */
export function panViewport(viewport: Viewport, offset: ScreenPoint): Viewport {
  'worklet';
  const pointsPerBlock = getPointsPerBlock(viewport);
  const limit = MAX_HORIZONTAL_COORDINATE;
  return {
    ...viewport,
    x: clampValue(viewport.x - offset.x / pointsPerBlock, -limit, limit),
    z: clampValue(viewport.z - offset.y / pointsPerBlock, -limit, limit),
  };
}

/** Magnifies by `factor` about the center. */
export function zoomViewport(viewport: Viewport, factor: number): Viewport {
  'worklet';
  return {
    ...viewport,
    span: clampValue(viewport.span / factor, MIN_SPAN_BLOCKS, MAX_SPAN_BLOCKS),
  };
}

/** Magnifies by `factor`, keeping the world point under focalPoint fixed on the screen. */
export function zoomAboutPoint(
  viewport: Viewport,
  factor: number,
  focalPoint: ScreenPoint,
): Viewport {
  'worklet';
  const zoomedViewport = zoomViewport(viewport, factor);
  const displacedPoint = convertToScreen(
    zoomedViewport,
    convertToWorld(viewport, focalPoint),
  );
  return panViewport(zoomedViewport, {
    x: focalPoint.x - displacedPoint.x,
    y: focalPoint.y - displacedPoint.y,
  });
}
