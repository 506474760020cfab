import {DEFAULT_Y, type WorldPoint} from '@/models/coordinates';
import type {Dimension} from '@/models/dimension';
import type {PortalPair} from '@/models/portalLink';

import {inferDimension, isLinkedPortalJump} from './portalJump';
import {
  appendReading,
  CONFIRMATION_COUNT,
  fitReading,
  getElapsedSeconds,
  getMaxTravelDistance,
  type TimedReading,
  type Track,
} from './track';

/** No misread produces a dimension line, or the coordinates of a portal exit on both axes. */
const PORTAL_CONFIRMATION_COUNT = 2;
/** A long jump on one axis is the typical misread, so repeating it is weak evidence. */
const SINGLE_AXIS_CONFIRMATION_COUNT = 10;
/** An axis that changes by less than this many blocks per second can be ordinary movement. */
const MIN_AXIS_JUMP_SPEED = 10;
/** Readings further apart do not describe one continuous motion. */
export const MAX_READING_GAP_MS = 5000;

export interface MisreadFilter {
  /** The accepted readings since the last teleport, portal or gap. */
  track: Track;
  dimension: Dimension;
  /** Consecutive rejected readings that agree with each other. Enough of them replace `track`. */
  candidates: Track;
  /** The last position that is known to be correct. Portal jumps are measured from it. */
  confirmedPoint: WorldPoint | null;
}

export function isTrackConfirmed(track: Track): boolean {
  return track.length >= CONFIRMATION_COUNT;
}

function continuesTrack(
  {track, candidates, dimension, confirmedPoint}: MisreadFilter,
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
    fitReading(candidates, reading).predictionError < fit.predictionError;
  return !isPortalJump && !repeatsCandidate;
}

/** Returns the number of agreeing readings that prove the jump from `start` to `end`. */
function getRequiredCount(
  start: TimedReading,
  end: TimedReading,
  isDimensionChange: boolean,
): number {
  const seconds = getElapsedSeconds(start, end);
  const axisDistances = [Math.abs(end.x - start.x), Math.abs(end.z - start.z)];
  const jumpsOnBothAxes =
    Math.min(...axisDistances) > MIN_AXIS_JUMP_SPEED * seconds;
  if (isDimensionChange) {
    return end.dimension !== null || jumpsOnBothAxes
      ? PORTAL_CONFIRMATION_COUNT
      : CONFIRMATION_COUNT;
  }
  const impossibleAxisCount = axisDistances.filter(
    distance => distance > getMaxTravelDistance(seconds),
  ).length;
  return impossibleAxisCount === 1
    ? SINGLE_AXIS_CONFIRMATION_COUNT
    : CONFIRMATION_COUNT;
}

function acceptTrack(
  filter: MisreadFilter,
  track: Track,
  dimension: Dimension,
): MisreadFilter {
  const last = track.at(-1);
  const confirmedPoint =
    last && isTrackConfirmed(track)
      ? {
          x: last.x,
          y: last.y ?? filter.confirmedPoint?.y ?? DEFAULT_Y,
          z: last.z,
          dimension,
        }
      : filter.confirmedPoint;
  return {track, dimension, candidates: [], confirmedPoint};
}

function addCandidate(
  filter: MisreadFilter,
  reading: TimedReading,
  portalPairs: PortalPair[],
): MisreadFilter {
  const agrees = fitReading(filter.candidates, reading).isReachable;
  const candidates = appendReading(agrees ? filter.candidates : [], reading);
  const [jumpEnd = reading] = candidates;
  const dimension =
    candidates.find(candidate => candidate.dimension)?.dimension ??
    (filter.confirmedPoint
      ? inferDimension(filter.confirmedPoint, jumpEnd, portalPairs)
      : filter.dimension);

  const jumpStart = filter.track.at(-1);
  // A track with fewer readings than the candidates started with a misread.
  const isProven =
    !jumpStart ||
    candidates.length > filter.track.length ||
    candidates.length >=
      getRequiredCount(jumpStart, jumpEnd, dimension !== filter.dimension);
  return isProven
    ? acceptTrack(filter, candidates, dimension)
    : {...filter, candidates};
}

/** Adds reading to `track` when it is accepted, and to `candidates` when it is not. */
export function filterReading(
  filter: MisreadFilter,
  reading: TimedReading,
  portalPairs: PortalPair[],
): MisreadFilter {
  const last = filter.track.at(-1);
  if (!last || !continuesTrack(filter, reading, portalPairs)) {
    return addCandidate(filter, reading, portalPairs);
  }
  const followsGap = reading.timestamp - last.timestamp > MAX_READING_GAP_MS;
  const track = appendReading(followsGap ? [] : filter.track, reading);
  return acceptTrack(filter, track, filter.dimension);
}
