import type {Database} from '@/models/database';
import type {PortalPair} from '@/models/portalLink';

/** Resolves the portal links of one world to their locations. */
export function getPortalPairs(
  {locations, portalLinks}: Pick<Database, 'locations' | 'portalLinks'>,
  worldId: string,
): PortalPair[] {
  const portalsById = new Map(
    locations
      .filter(
        location =>
          location.category === 'portal' && location.worldId === worldId,
      )
      .map(portal => [portal.id, portal]),
  );
  return portalLinks.flatMap(link => {
    const overworld = portalsById.get(link.overworldLocationId);
    const nether = portalsById.get(link.netherLocationId);
    return overworld && nether ? [{overworld, nether}] : [];
  });
}
