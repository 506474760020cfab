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
