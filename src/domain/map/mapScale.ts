import {formatCount} from '@/domain/format/numbers';

const MAX_WIDTH_FRACTION = 0.36;
const FRACTION_LABELS: Record<number, string> = {
  0.25: '¼ block',
  0.5: '½ block',
};

/** Returns the length of the scale bar in blocks, a power of two. The grid and rings derive from it. */
export function getScaleDistance(span: number): number {
  'worklet';
  return 2 ** Math.floor(Math.log2(span * MAX_WIDTH_FRACTION));
}

/** Returns the radii of the distance rings in whole blocks. */
export function getRingDistances(span: number): number[] {
  return [1, 2, 4]
    .map(multiple => multiple * getScaleDistance(span))
    .filter(distance => distance >= 1);
}

export function formatScaleDistance(distance: number): string {
  return FRACTION_LABELS[distance] ?? formatCount(distance, 'block');
}
