import type {LocationDistance} from '@/domain/guidance/createDistanceCalculator';

import {formatCount, formatInteger} from './numbers';

/** Returns "261 blocks" or "595 via portal". */
export function formatLocationDistance({
  distance,
  isViaPortal,
}: LocationDistance): string {
  return isViaPortal
    ? `${formatInteger(distance)} via portal`
    : formatCount(distance, 'block');
}
