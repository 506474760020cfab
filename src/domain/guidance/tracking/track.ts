import type {CoordinateReading} from '@/models/coordinateReading';

import {calculateDistance} from '../distance';

/** A recognizer repeats an error for up to three frames, so four readings that agree include a correct one. */
export const CONFIRMATION_COUNT = 4;
/** The distance between two whole-block positions is off by up to this many blocks. */
export const ROUNDING_TOLERANCE = 1.5;
/** Readings further apart do not describe one continuous motion. */
export const MAX_READING_GAP_MS = 5000;

export interface TimedReading extends CoordinateReading {
  timestamp: number;
}

export interface Sample extends TimedReading {
  /** The number of samples, ending with this one, that smooth steps connect. */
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

/** Returns blocks per second. */
export function calculateSpeed(start: TimedReading, end: TimedReading): number {
  return calculateDistance(start, end) / getElapsedSeconds(start, end);
}

export function isTrackConfirmed(track: Track): boolean {
  return track.length >= CONFIRMATION_COUNT;
}

/** Returns the samples at the end of track that smooth steps connect. */
export function getSmoothSamples(track: Track): Track {
  return track.slice(-(track.at(-1)?.smoothCount ?? 0));
}
