import type {WorldPoint} from '@/models/coordinates';
import type {PortalPair} from '@/models/portalLink';

import {calculateDistance} from './distance';
import {findShortestCrossing, listPortalExits} from './portalSearch';

export interface LocationDistance {
  /** Whole blocks. */
  distance: number;
  isViaPortal: boolean;
}

/** Returns null for a destination that no linked portal leads to. */
export type DistanceCalculator = (
  destination: WorldPoint,
) => LocationDistance | null;

/** Measures the legs from the player to each portal once, for use with many destinations. */
export function createDistanceCalculator(
  player: WorldPoint,
  portalPairs: PortalPair[],
): DistanceCalculator {
  const exits =
    player.dimension === 'end'
      ? []
      : listPortalExits(player, player.dimension, portalPairs);

  return destination => {
    if (destination.dimension === player.dimension) {
      const distance = Math.round(calculateDistance(player, destination));
      return {distance, isViaPortal: false};
    }
    if (destination.dimension === 'end') {
      return null;
    }
    const crossing = findShortestCrossing(exits, destination);
    return (
      crossing && {distance: Math.round(crossing.distance), isViaPortal: true}
    );
  };
}
