import type {HorizontalPoint} from '@/models/coordinates';
import type {PortalPair} from '@/models/portalLink';

import {calculateDistance} from './distance';

/** A dimension that Nether portals connect. */
export type PortalSide = keyof PortalPair;

export const OPPOSITE_SIDES: Record<PortalSide, PortalSide> = {
  overworld: 'nether',
  nether: 'overworld',
};

/** The far end of a pair, with the distance from the player to its near end. */
interface PortalExit extends HorizontalPoint {
  pair: PortalPair;
  approachDistance: number;
}

/** Returns the exits of portalPairs for a player in entrySide, by ascending approachDistance. */
export function listPortalExits(
  player: HorizontalPoint,
  entrySide: PortalSide,
  portalPairs: PortalPair[],
): PortalExit[] {
  return portalPairs
    .map(pair => {
      const {x, z} = pair[OPPOSITE_SIDES[entrySide]];
      const approachDistance = calculateDistance(player, pair[entrySide]);
      return {x, z, pair, approachDistance};
    })
    .sort((first, second) => first.approachDistance - second.approachDistance);
}

/** Returns the pair with the least total distance to destination. `exits` comes from listPortalExits. */
export function findShortestCrossing(
  exits: PortalExit[],
  destination: HorizontalPoint,
  excludedPair?: PortalPair,
): {pair: PortalPair; distance: number} | null {
  let shortestPair: PortalPair | null = null;
  let shortestDistance = Infinity;
  const {x, z} = destination;
  for (const exit of exits) {
    const maxLegDistance = shortestDistance - exit.approachDistance;
    if (maxLegDistance <= 0) {
      break;
    }
    // Runs for every two pairs in the worst case, so it compares squares without a function call.
    const deltaX = x - exit.x;
    const deltaZ = z - exit.z;
    const isShorter =
      deltaX * deltaX + deltaZ * deltaZ < maxLegDistance * maxLegDistance;
    if (isShorter && exit.pair !== excludedPair) {
      shortestPair = exit.pair;
      shortestDistance =
        exit.approachDistance + calculateDistance(exit, destination);
    }
  }
  return shortestPair && {pair: shortestPair, distance: shortestDistance};
}

export interface Shortcut {
  entryPair: PortalPair;
  exitPair: PortalPair;
}

/** Returns the two distinct pairs that give the shortest Nether route between two Overworld points. */
export function findShortestShortcut(
  player: HorizontalPoint,
  target: HorizontalPoint,
  portalPairs: PortalPair[],
): Shortcut | null {
  const netherExits = listPortalExits(player, 'overworld', portalPairs);
  let shortcut: Shortcut | null = null;
  let shortestDistance = Infinity;
  for (const exitPair of portalPairs) {
    const finalDistance = calculateDistance(exitPair.overworld, target);
    if (finalDistance >= shortestDistance) {
      continue;
    }
    const entry = findShortestCrossing(netherExits, exitPair.nether, exitPair);
    if (entry && entry.distance + finalDistance < shortestDistance) {
      shortcut = {entryPair: entry.pair, exitPair};
      shortestDistance = entry.distance + finalDistance;
    }
  }
  return shortcut;
}
