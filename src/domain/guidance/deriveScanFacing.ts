import type {PlayerPose, PlayerPosition} from '@/models/playerPosition';

import {calculateBearing} from './angles';
import {calculateDistance} from './distance';

/** With whole coordinates, this baseline gives an error under 8° in 95% of cases. */
export const MIN_FACING_BASELINE = 6;
/** Beyond these limits the path between two scans is unlikely to be straight. */
const MAX_SCAN_BASELINE = 128;
const MAX_SCAN_INTERVAL_MS = 90_000;

/**
 * Returns the facing for a single scan: the scanned facing if there is one,
 * else the direction of a short walk from `previous`, else null.
 */
export function deriveScanFacing(
  previous: PlayerPosition | null,
  scanned: PlayerPose,
  scannedAt: number,
): number | null {
  if (scanned.facingDeg !== null || previous?.dimension !== scanned.dimension) {
    return scanned.facingDeg;
  }
  const distance = calculateDistance(previous, scanned);
  const isShortWalk =
    distance >= MIN_FACING_BASELINE &&
    distance <= MAX_SCAN_BASELINE &&
    scannedAt - Date.parse(previous.updatedAt) <= MAX_SCAN_INTERVAL_MS;
  return isShortWalk ? calculateBearing(previous, scanned) : null;
}
