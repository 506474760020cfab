import {findLastSample, calculateSpeed, type Sample, type Track} from './track';

const WINDOW_MS = 2500;
/** Blocks per second. Sneaking, the slowest gait, is 1.3. */
const MIN_SPEED = 1;
/** The speed is steady when two consecutive windows are within this fraction of their overall speed. */
const STEADY_TOLERANCE = 0.1;
/** A steady speed stays in use until the speed differs from it by this fraction. */
const UNSTEADY_TOLERANCE = 0.35;
/** Smaller changes are rounding noise, which would make the ETA jitter. */
const UPDATE_TOLERANCE = 0.08;

function findWindowStart(track: Track, end: Sample): Sample | undefined {
  return findLastSample(
    track,
    sample => end.timestamp - sample.timestamp >= WINDOW_MS,
  );
}

function isWithinTolerance(
  tolerance: number,
  speed: number,
  reference: number | null,
): boolean {
  return (
    reference !== null && Math.abs(speed - reference) <= reference * tolerance
  );
}

/** Returns the speed at `last` in blocks per second, or null when it is not steady. */
export function updateSteadySpeed(
  previousSpeed: number | null,
  track: Track,
  last: Sample,
): number | null {
  const middle = findWindowStart(track, last);
  const first = middle && findWindowStart(track, middle);
  if (!first) {
    return null;
  }
  const speed = calculateSpeed(first, last);
  const isSteady =
    speed >= MIN_SPEED &&
    isWithinTolerance(STEADY_TOLERANCE, calculateSpeed(first, middle), speed) &&
    isWithinTolerance(STEADY_TOLERANCE, calculateSpeed(middle, last), speed);
  if (isSteady && !isWithinTolerance(UPDATE_TOLERANCE, speed, previousSpeed)) {
    return speed;
  }
  return isWithinTolerance(UNSTEADY_TOLERANCE, speed, previousSpeed)
    ? previousSpeed
    : null;
}
