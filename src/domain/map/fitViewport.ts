import type {HorizontalPoint} from '@/models/coordinates';

import {MAX_SPAN_BLOCKS, type ScreenSize, type Viewport} from './viewport';

/** Separates the markers of adjacent blocks on a screen 320 points wide. */
const DEFAULT_MIN_SPAN_BLOCKS = 6;
/** The fractions of the screen that the controls leave uncovered. */
const USABLE_WIDTH_FRACTION = 0.55;
const USABLE_HEIGHT_FRACTION = 0.4;

function measureRange(values: number[]) {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second));
  return {center: (minimum + maximum) / 2, length: maximum - minimum};
}

/** Frames all points. When they exceed the widest zoom, centers on the first. */
export function fitViewport(
  {width, height}: ScreenSize,
  points: [HorizontalPoint, ...HorizontalPoint[]],
  minSpan = DEFAULT_MIN_SPAN_BLOCKS,
): Viewport {
  const rangeX = measureRange(points.map(point => point.x));
  const rangeZ = measureRange(points.map(point => point.z));
  const verticalSpan =
    (rangeZ.length * width) / (height * USABLE_HEIGHT_FRACTION);
  if (Math.max(rangeX.length, verticalSpan) > MAX_SPAN_BLOCKS) {
    const {x, z} = points[0];
    return {x, z, span: MAX_SPAN_BLOCKS, width, height};
  }
  const span = Math.max(
    minSpan,
    Math.min(MAX_SPAN_BLOCKS, rangeX.length / USABLE_WIDTH_FRACTION),
    verticalSpan,
  );
  return {x: rangeX.center, z: rangeZ.center, span, width, height};
}
