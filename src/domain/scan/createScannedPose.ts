import {deriveScanFacing} from '@/domain/guidance/deriveScanFacing';
import type {CoordinateReading} from '@/models/coordinateReading';
import {DEFAULT_Y} from '@/models/coordinates';
import type {Dimension} from '@/models/dimension';
import type {PlayerPose, PlayerPosition} from '@/models/playerPosition';

/** A reading whose dimension the player has confirmed. */
export interface AcceptedReading extends CoordinateReading {
  dimension: Dimension;
}

/** Completes a reading that lacks Y or a facing from the player's `previous` position. */
export function createScannedPose(
  {x, y, z, dimension, facingDeg}: AcceptedReading,
  previous: PlayerPosition | null,
  scannedAt: number,
): PlayerPose {
  const pose = {x, y: y ?? previous?.y ?? DEFAULT_Y, z, dimension, facingDeg};
  return {...pose, facingDeg: deriveScanFacing(previous, pose, scannedAt)};
}
