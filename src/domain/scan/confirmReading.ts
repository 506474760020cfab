import type {CoordinateReading} from '@/models/coordinateReading';

/** A recognizer can repeat one misread in several consecutive frames. */
export const MIN_VOTE_MARGIN = 5;

function countOccurrences<Value>(values: Value[], value: Value | null): number {
  return value === null ? 0 : values.filter(other => other === value).length;
}

/** Returns the most frequent value other than null. The latest wins a tie. */
function findMostFrequent<Value>(values: (Value | null)[]): Value | null {
  return values.reduce(
    (best, value) =>
      countOccurrences(values, value) >= countOccurrences(values, best)
        ? value
        : best,
    null,
  );
}

function getPositionKey({x, y, z}: CoordinateReading): string {
  return `${x} ${y} ${z}`;
}

/**
 * Returns the position of the latest of `readings` once it was read
 * MIN_VOTE_MARGIN times more often than any other position, else null.
 */
export function confirmReading(
  readings: CoordinateReading[],
): CoordinateReading | null {
  const keys = readings.map(getPositionKey);
  const latestKey = keys.at(-1);
  const agreeing = readings.filter((_, index) => keys[index] === latestKey);
  const competingKey = findMostFrequent(keys.filter(key => key !== latestKey));
  const voteMargin = agreeing.length - countOccurrences(keys, competingKey);
  if (agreeing[0] === undefined || voteMargin < MIN_VOTE_MARGIN) {
    return null;
  }
  return {
    ...agreeing[0],
    facingDeg: findMostFrequent(agreeing.map(({facingDeg}) => facingDeg)),
    dimension: findMostFrequent(agreeing.map(({dimension}) => dimension)),
    biome: findMostFrequent(agreeing.map(({biome}) => biome)),
  };
}
