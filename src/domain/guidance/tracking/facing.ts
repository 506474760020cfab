import {calculateBearing} from '../angles';
import {MIN_FACING_BASELINE} from '../deriveScanFacing';
import {calculateDistance} from '../distance';
import {
  calculateSpeed,
  findLastSample,
  getSmoothSamples,
  ROUNDING_TOLERANCE,
  type Sample,
  type Track,
} from './track';

/** A reported facing stays valid this long while its line is unreadable. */
const REPORTED_FACING_TIMEOUT_MS = 2000;
/** After standing still this long, the player may have turned without moving. */
const STANDSTILL_TIMEOUT_MS = 3000;
/** Blocks per second. At this speed one step is long compared with a misread that passed the filter. */
const SINGLE_STEP_SPEED = 20;

export interface TrackedFacing {
  yawDeg: number | null;
  /** The time of the last standstill. Earlier movement is excluded from the facing. */
  expiredAt: number;
}

export const UNKNOWN_FACING: TrackedFacing = {yawDeg: null, expiredAt: 0};

function isStandingStill(track: Track, last: Sample): boolean {
  const start = findLastSample(
    track,
    sample => last.timestamp - sample.timestamp >= STANDSTILL_TIMEOUT_MS,
  );
  return (
    start !== undefined &&
    track
      .slice(track.indexOf(start))
      .every(sample => calculateDistance(sample, last) <= ROUNDING_TOLERANCE)
  );
}

/** Returns the direction of the most recent movement, or null when it is too short to measure. */
function measureMovementYaw(track: Track, last: Sample): number | null {
  const previous = track.at(-2);
  if (previous && calculateSpeed(previous, last) >= SINGLE_STEP_SPEED) {
    return calculateBearing(previous, last);
  }
  const start = findLastSample(
    getSmoothSamples(track),
    sample => calculateDistance(sample, last) >= MIN_FACING_BASELINE,
  );
  return start ? calculateBearing(start, last) : null;
}

/** Returns the facing at `last`, the newest sample of track: as reported, or else from movement. */
export function updateFacing(
  previous: TrackedFacing,
  track: Track,
  last: Sample,
): TrackedFacing {
  const reported = findLastSample(track, sample => sample.facingDeg !== null);
  if (
    reported &&
    last.timestamp - reported.timestamp <= REPORTED_FACING_TIMEOUT_MS
  ) {
    return {...previous, yawDeg: reported.facingDeg};
  }
  if (isStandingStill(track, last)) {
    return {yawDeg: null, expiredAt: last.timestamp};
  }
  const movement = track.filter(
    sample => sample.timestamp >= previous.expiredAt,
  );
  return {
    ...previous,
    yawDeg: measureMovementYaw(movement, last) ?? previous.yawDeg,
  };
}
