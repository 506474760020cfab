import type {WorldPoint} from '@/models/coordinates';
import type {Edition} from '@/models/world';

import {convertThroughPortal} from './netherScale';

/** `one-way`: the Overworld portal leads to the Nether portal, but the return trip does not. */
export type PortalAlignment = 'aligned' | 'one-way' | 'misaligned';

const OVERWORLD_SEARCH_RADIUS = 128;
const NETHER_SEARCH_RADIUS: Record<Edition, number> = {java: 16, bedrock: 128};

/** The game searches a square around the converted coordinates of the entry portal. */
function isWithinSearchArea(
  entry: WorldPoint,
  exit: WorldPoint,
  searchRadius: number,
): boolean {
  const center = convertThroughPortal(entry);
  return (
    Math.abs(exit.x - center.x) <= searchRadius &&
    Math.abs(exit.z - center.z) <= searchRadius
  );
}

/** Predicts whether the game connects the two portals. Servers can change the search radius. */
export function getPortalAlignment(
  {overworld, nether}: {overworld: WorldPoint; nether: WorldPoint},
  edition: Edition,
): PortalAlignment {
  if (!isWithinSearchArea(overworld, nether, NETHER_SEARCH_RADIUS[edition])) {
    return 'misaligned';
  }
  return isWithinSearchArea(nether, overworld, OVERWORLD_SEARCH_RADIUS)
    ? 'aligned'
    : 'one-way';
}
