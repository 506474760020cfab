import type {WorldPoint} from '@/models/coordinates';

import {calculateDistance, calculateSegmentDistance} from './distance';
import type {MisreadFilter} from './tracking/misreadFilter';
import {
  CONFIRMATION_COUNT,
  getSmoothSamples,
  isTrackConfirmed,
} from './tracking/track';
import type {TripConfig} from './trip';

/** Over a longer interval, the path between two readings is unknown. */
const MAX_SEGMENT_INTERVAL_MS = 2000;

/** Compares the distance as displayed, in whole blocks. Y is ignored. */
export function isWithinRadius(
  point: WorldPoint,
  {target, arrivalRadius}: TripConfig,
): boolean {
  return (
    point.dimension === target.dimension &&
    Math.round(calculateDistance(point, target)) <= arrivalRadius
  );
}

/**
 * Whether the live readings prove an arrival. One accepted reading does not, as
 * a wrong last digit can pass the filter. The recent readings must either all be
 * within the radius, or form a smooth path that touches it.
 */
export function isArrivalTracked(
  {track, dimension}: MisreadFilter,
  {target, arrivalRadius}: TripConfig,
  isFinalLeg: boolean,
): boolean {
  if (dimension !== target.dimension || !isTrackConfirmed(track)) {
    return false;
  }
  const samples = track.slice(-CONFIRMATION_COUNT);
  const isSmooth = isTrackConfirmed(getSmoothSamples(track));
  const distances = samples.map((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    const includesSegment =
      isSmooth &&
      isFinalLeg &&
      sample.timestamp - previous.timestamp <= MAX_SEGMENT_INTERVAL_MS;
    return calculateSegmentDistance(
      target,
      includesSegment ? previous : sample,
      sample,
    );
  });
  const provenDistance = isSmooth
    ? Math.min(...distances)
    : Math.max(...distances);
  return Math.round(provenDistance) <= arrivalRadius;
}
