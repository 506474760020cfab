import {DEFAULT_Y, type WorldPoint} from '@/models/coordinates';
import type {Dimension} from '@/models/dimension';
import type {PortalPair} from '@/models/portalLink';

import {
  appendReading,
  fitReading,
  isAcceleration,
  MAX_SPEED,
} from './motionModel';
import {
  inferPortalDimension,
  isLinkedPortalJump,
  isRespawnJump,
} from './portalJump';
import {
  calculateSpeed,
  getElapsedSeconds,
  isTrackConfirmed,
  type TimedReading,
  type Track,
} from './track';

/** No misread produces a dimension line, or the coordinates of a portal exit on both axes. */
const PORTAL_CONFIRMATION_COUNT = 2;
/** A long jump on one axis is the typical misread, so repeating it is weak evidence. */
const SINGLE_AXIS_CONFIRMATION_COUNT = 10;
/** An axis that changes by fewer blocks per second can be ordinary movement. */
const MIN_AXIS_JUMP_SPEED = 40;
/** Blocks per second. A player can start an elytra flight while tracking is lost. */
const MAX_FLIGHT_SPEED = 35;

/** A track and the dimension that it is in. */
interface Hypothesis {
  track: Track;
  dimension: Dimension;
}

/** `track` holds the accepted readings since the last teleport, portal or gap. */
export interface MisreadFilter extends Hypothesis {
  /** Consecutive rejected readings that agree with each other. Enough of them replace `track`. */
  candidate: Hypothesis | null;
  /** The last position that is known to be correct. Portal jumps are measured from it. */
  confirmedPoint: WorldPoint | null;
}

function continuesTrack(
  {track, dimension, candidate, confirmedPoint}: MisreadFilter,
  reading: TimedReading,
  portalPairs: PortalPair[],
): boolean {
  const fit = fitReading(track, reading);
  if (!fit.isReachable || (reading.dimension ?? dimension) !== dimension) {
    return false;
  }
  if (fit.isSmooth) {
    return true;
  }
  // Near the origin, the two ends of a pair are within walking distance of each other.
  const isPortalJump =
    reading.dimension === null &&
    confirmedPoint?.dimension === dimension &&
    isLinkedPortalJump(confirmedPoint, reading, portalPairs);
  // The reachable distance grows with time, and would admit an error that repeats.
  const repeatsCandidate =
    candidate !== null &&
    fitReading(candidate.track, reading).predictionError < fit.predictionError;
  return !isPortalJump && !repeatsCandidate;
}

/** Returns the dimension after a jump, for overlay text that has no dimension line. */
function inferDimension(
  {track, dimension, confirmedPoint}: MisreadFilter,
  reading: TimedReading,
  portalPairs: PortalPair[],
): Dimension {
  if (!confirmedPoint) {
    return dimension;
  }
  const last = isTrackConfirmed(track) ? track.at(-1) : undefined;
  const isRespawn =
    last !== undefined &&
    calculateSpeed(last, reading) > MAX_FLIGHT_SPEED &&
    !fitReading(track, reading).isReachable &&
    isRespawnJump(confirmedPoint, reading);
  return (
    inferPortalDimension(confirmedPoint, reading, portalPairs) ??
    (isRespawn ? 'overworld' : confirmedPoint.dimension)
  );
}

/** Appends reading to the candidate, or starts a new candidate when they disagree. */
function extendCandidate(
  filter: MisreadFilter,
  reading: TimedReading,
  portalPairs: PortalPair[],
): Hypothesis {
  const {candidate} = filter;
  const dimension =
    reading.dimension ?? inferDimension(filter, reading, portalPairs);
  // A player who moves away from a portal exit stops matching the jump, but stays in its dimension.
  const hasDimensionEvidence =
    reading.dimension !== null || dimension !== filter.dimension;
  const agrees =
    candidate !== null &&
    (candidate.dimension === dimension || !hasDimensionEvidence) &&
    fitReading(candidate.track, reading).isReachable;
  return agrees
    ? {...candidate, track: appendReading(candidate.track, reading)}
    : {dimension, track: appendReading([], reading)};
}

/** Whether enough readings agree to prove the jump from `accepted` to `candidate`. */
function isJumpProven(accepted: Hypothesis, candidate: Hypothesis): boolean {
  const start = accepted.track.at(-1);
  const [end] = candidate.track;
  if (!start || !end) {
    return false;
  }
  const axisSpeeds = [end.x - start.x, end.z - start.z].map(
    delta => Math.abs(delta) / getElapsedSeconds(start, end),
  );
  const jumpsOnBothAxes = Math.min(...axisSpeeds) > MIN_AXIS_JUMP_SPEED;
  const isPortalJump = candidate.dimension !== accepted.dimension;
  if (isPortalJump && (end.dimension !== null || jumpsOnBothAxes)) {
    return candidate.track.length >= PORTAL_CONFIRMATION_COUNT;
  }
  if (
    !isPortalJump &&
    !jumpsOnBothAxes &&
    Math.max(...axisSpeeds) > MAX_SPEED
  ) {
    return candidate.track.length >= SINGLE_AXIS_CONFIRMATION_COUNT;
  }
  return isTrackConfirmed(candidate.track);
}

function acceptHypothesis(
  filter: MisreadFilter,
  {track, dimension}: Hypothesis,
  isProven: boolean,
): MisreadFilter {
  const last = track.at(-1);
  const confirmedPoint =
    last && isProven
      ? {x: last.x, y: last.y ?? DEFAULT_Y, z: last.z, dimension}
      : filter.confirmedPoint;
  return {track, dimension, candidate: null, confirmedPoint};
}

function acceptReadings(
  filter: MisreadFilter,
  readings: TimedReading[],
): MisreadFilter {
  const track = readings.reduce(appendReading, filter.track);
  return acceptHypothesis(filter, {...filter, track}, isTrackConfirmed(track));
}

/** Adds reading to `track` when it is accepted, and to `candidate` when it is not. */
export function filterReading(
  filter: MisreadFilter,
  reading: TimedReading,
  portalPairs: PortalPair[],
): MisreadFilter {
  if (continuesTrack(filter, reading, portalPairs)) {
    return acceptReadings(filter, [reading]);
  }
  const candidate = extendCandidate(filter, reading, portalPairs);
  if (
    candidate.dimension === filter.dimension &&
    isAcceleration(filter.track, candidate.track)
  ) {
    return acceptReadings(filter, candidate.track);
  }
  const isProven = isJumpProven(filter, candidate);
  // A track that is shorter than the candidate is empty, or started with a misread.
  return isProven || candidate.track.length > filter.track.length
    ? acceptHypothesis(filter, candidate, isProven)
    : {...filter, candidate};
}
