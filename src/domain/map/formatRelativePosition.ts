import {formatCount} from '@/domain/format/numbers';
import {calculateBearing} from '@/domain/guidance/angles';
import {getCompassDirection} from '@/domain/guidance/compassDirections';
import {calculateDistance} from '@/domain/guidance/distance';
import type {HorizontalPoint} from '@/models/coordinates';

/** Returns "261 blocks north", or "right here" when the points coincide. */
export function formatRelativePosition(
  origin: HorizontalPoint,
  destination: HorizontalPoint,
): string {
  const distance = Math.round(calculateDistance(origin, destination));
  if (distance === 0) {
    return 'right here';
  }
  const {name} = getCompassDirection(calculateBearing(origin, destination));
  return `${formatCount(distance, 'block')} ${name}`;
}
