import type {CoordinateReading} from '@/models/coordinateReading';
import type {HorizontalPoint} from '@/models/coordinates';

import {calculateDistance} from '../distance';

/** A recognizer repeats an error for up to three frames, so four readings that agree include a correct one. */
export const CONFIRMATION_COUNT = 4;
/** Blocks per second. A boat on blue ice, the fastest vehicle, reaches 73. */
const MAX_SPEED = 80;
/** Blocks per second that a player can gain between two readings. */
const MAX_SPEED_GAIN = 5;
/** The distance between two whole-block positions is off by up to this many blocks. */
export const ROUNDING_TOLERANCE = 1.5;
const PREDICTION_TOLERANCE = 1.75;
/** Extra tolerance per block travelled, for gradual turns and capture time jitter. */
const PREDICTION_TOLERANCE_RATIO = 0.15;
const VELOCITY_WINDOW_MS = 1500;
const MAX_TRACK_LENGTH = 16;

export interface TimedReading extends CoordinateReading {
  timestamp: number;
}

export interface Sample extends TimedReading {
  /** The number of samples, ending with this one, that lie on a path of constant velocity. */
  smoothCount: number;
}

/** Consecutive readings that one player can have produced, oldest first. */
export type Track = Sample[];

export function getElapsedSeconds(
  start: TimedReading,
  end: TimedReading,
): number {
  return (end.timestamp - start.timestamp) / 1000;
}

/** Returns the newest sample that satisfies predicate. */
export function findLastSample(
  track: Track,
  predicate: (sample: Sample) => boolean,
): Sample | undefined {
  return track.filter(predicate).at(-1);
}

/** Returns the recent velocity in blocks per second, or null for a track of one sample. */
function estimateVelocity(track: Track, last: Sample): HorizontalPoint | null {
  const start =
    findLastSample(
      track,
      sample => last.timestamp - sample.timestamp >= VELOCITY_WINDOW_MS,
    ) ?? track[0];
  if (!start || start === last) {
    return null;
  }
  const seconds = getElapsedSeconds(start, last);
  return {x: (last.x - start.x) / seconds, z: (last.z - start.z) / seconds};
}

export interface TrackFit {
  /** Blocks between the reading and the position predicted at constant velocity. */
  predictionError: number;
  isSmooth: boolean;
  /** Whether the player can have covered the distance by turning or accelerating. */
  isReachable: boolean;
}

/** Compares reading with the motion at the end of track. */
export function fitReading(track: Track, reading: TimedReading): TrackFit {
  const last = track.at(-1);
  if (!last) {
    return {predictionError: Infinity, isSmooth: false, isReachable: false};
  }
  const seconds = getElapsedSeconds(last, reading);
  const distance = calculateDistance(last, reading);
  const velocity = estimateVelocity(track, last);
  if (!velocity) {
    const isReachable = distance <= getMaxTravelDistance(seconds);
    return {predictionError: distance, isSmooth: isReachable, isReachable};
  }
  const predictedDistance = Math.hypot(velocity.x, velocity.z) * seconds;
  const predictionError = calculateDistance(reading, {
    x: last.x + velocity.x * seconds,
    z: last.z + velocity.z * seconds,
  });
  return {
    predictionError,
    isSmooth:
      predictionError <=
      PREDICTION_TOLERANCE + predictedDistance * PREDICTION_TOLERANCE_RATIO,
    isReachable:
      distance <=
      predictedDistance + MAX_SPEED_GAIN * seconds + ROUNDING_TOLERANCE,
  };
}

/** Returns the blocks that the fastest vehicle covers in `seconds`. */
export function getMaxTravelDistance(seconds: number): number {
  return MAX_SPEED * seconds + ROUNDING_TOLERANCE;
}

export function appendReading(track: Track, reading: TimedReading): Track {
  const last = track.at(-1);
  const smoothCount =
    last && fitReading(track, reading).isSmooth ? last.smoothCount + 1 : 1;
  return [...track, {...reading, smoothCount}].slice(-MAX_TRACK_LENGTH);
}

/** Returns the samples at the end of track that lie on a path of constant velocity. */
export function getSmoothSamples(track: Track): Track {
  return track.slice(-(track.at(-1)?.smoothCount ?? 0));
}
