import type {CoordinateReading} from '@/models/coordinateReading';

/** A recognizer can repeat one misread in three consecutive frames. */
export const MIN_AGREEING_READING_COUNT = 4;
/** Makes the agreeing readings a two-thirds majority. */
export const READING_WINDOW_SIZE = 6;

/** Returns the most frequent value other than null. The latest wins a tie. */
function findMostFrequent<Value>(values: (Value | null)[]): Value | null {
  const countValue = (value: Value | null) =>
    value === null ? 0 : values.filter(other => other === value).length;
  return values.reduce(
    (best, value) => (countValue(value) >= countValue(best) ? value : best),
    null,
  );
}

/** Returns the position of the latest of `readings` once enough of them agree on it, else null. */
export function confirmReading(
  readings: CoordinateReading[],
): CoordinateReading | null {
  const latest = readings.at(-1);
  const agreeing = readings.filter(
    ({x, y, z}) => x === latest?.x && y === latest.y && z === latest.z,
  );
  if (latest === undefined || agreeing.length < MIN_AGREEING_READING_COUNT) {
    return null;
  }
  return {
    ...latest,
    facingDeg: findMostFrequent(agreeing.map(({facingDeg}) => facingDeg)),
    dimension: findMostFrequent(agreeing.map(({dimension}) => dimension)),
    biome: findMostFrequent(agreeing.map(({biome}) => biome)),
  };
}
