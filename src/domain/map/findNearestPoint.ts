import {calculateDistance} from '@/domain/guidance/distance';
import type {HorizontalPoint} from '@/models/coordinates';

/** Returns the point nearest to origin, or null when none is closer than maxDistance blocks. */
export function findNearestPoint<Point extends HorizontalPoint>(
  points: Point[],
  origin: HorizontalPoint,
  maxDistance = Infinity,
): Point | null {
  let nearestPoint: Point | null = null;
  let nearestDistance = maxDistance;
  for (const point of points) {
    const distance = calculateDistance(origin, point);
    if (distance < nearestDistance) {
      nearestPoint = point;
      nearestDistance = distance;
    }
  }
  return nearestPoint;
}
