import type {HorizontalPoint} from '@/models/coordinates';

/** Returns the horizontal distance in blocks, unrounded. */
export function calculateDistance(
  origin: HorizontalPoint,
  destination: HorizontalPoint,
): number {
  const deltaX = destination.x - origin.x;
  const deltaZ = destination.z - origin.z;
  return Math.sqrt(deltaX * deltaX + deltaZ * deltaZ);
}

/** Returns the horizontal distance from point to the nearest point of the segment from start to end. */
export function calculateSegmentDistance(
  point: HorizontalPoint,
  start: HorizontalPoint,
  end: HorizontalPoint,
): number {
  const deltaX = end.x - start.x;
  const deltaZ = end.z - start.z;
  const squaredLength = deltaX * deltaX + deltaZ * deltaZ;
  if (squaredLength === 0) {
    return calculateDistance(point, start);
  }
  const projection =
    ((point.x - start.x) * deltaX + (point.z - start.z) * deltaZ) /
    squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  return calculateDistance(point, {
    x: start.x + fraction * deltaX,
    z: start.z + fraction * deltaZ,
  });
}
