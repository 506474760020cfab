import {CONFIRMATION_COUNT, type Track} from './track';

/** The median of this many values is correct despite one repeated error. */
const WINDOW_LENGTH = 2 * CONFIRMATION_COUNT - 1;
/** Stairs and ladders keep the newest Y within this many blocks of the median. */
const MAX_MEDIAN_OFFSET = 4;

/** Returns the newest Y, or the recent median when the newest is an outlier. Null when no sample has a Y. */
export function estimateHeight(track: Track): number | null {
  const heights = track
    .flatMap(sample => (sample.y === null ? [] : [sample.y]))
    .slice(-WINDOW_LENGTH);
  const newest = heights.at(-1);
  if (newest === undefined) {
    return null;
  }
  heights.sort((first, second) => first - second);
  const median = heights[Math.floor(heights.length / 2)] ?? newest;
  return Math.abs(newest - median) <= MAX_MEDIAN_OFFSET ? newest : median;
}
