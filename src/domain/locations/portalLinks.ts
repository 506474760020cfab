import type {ChangeContext, Database} from '@/models/database';
import type {Location} from '@/models/location';
import type {PortalLink} from '@/models/portalLink';

type PortalFields = Pick<Location, 'category' | 'dimension'>;

export function isLinkablePortal({category, dimension}: PortalFields): boolean {
  return category === 'portal' && dimension !== 'end';
}

export function canLinkPortals(first: PortalFields, second: PortalFields) {
  return (
    isLinkablePortal(first) &&
    isLinkablePortal(second) &&
    first.dimension !== second.dimension
  );
}

/** Names two portals of opposite dimensions by dimension. */
export function orderByDimension<Portal extends Pick<Location, 'dimension'>>(
  first: Portal,
  second: Portal,
) {
  return first.dimension === 'overworld'
    ? {overworld: first, nether: second}
    : {overworld: second, nether: first};
}

/** Maps the id of each linked portal to the id of its partner. */
export function indexPartnerIds(links: PortalLink[]): Map<string, string> {
  const partnerIds = new Map<string, string>();
  for (const {overworldLocationId, netherLocationId} of links) {
    partnerIds.set(overworldLocationId, netherLocationId);
    partnerIds.set(netherLocationId, overworldLocationId);
  }
  return partnerIds;
}

export function getPortalIds(link: PortalLink): string[] {
  return [link.overworldLocationId, link.netherLocationId];
}

/** Replaces the links of `portalIds`, and sets `updatedAt` at both ends of each removed or added link. */
function replaceLinks(
  database: Database,
  portalIds: string[],
  addedLinks: PortalLink[],
  updatedAt: string,
): Database {
  const removedLinks = database.portalLinks.filter(link =>
    getPortalIds(link).some(id => portalIds.includes(id)),
  );
  const updatedIds = new Set(
    [...removedLinks, ...addedLinks].flatMap(getPortalIds),
  );
  if (updatedIds.size === 0) {
    return database;
  }
  return {
    ...database,
    locations: database.locations.map(location =>
      updatedIds.has(location.id) ? {...location, updatedAt} : location,
    ),
    portalLinks: database.portalLinks
      .filter(link => !removedLinks.includes(link))
      .concat(addedLinks),
  };
}

/** Returns the same database when `locationId` has no link. */
export function unlinkPortal(
  database: Database,
  locationId: string,
  {timestamp}: ChangeContext,
): Database {
  return replaceLinks(database, [locationId], [], timestamp);
}

/** Links two stored portals that satisfy `canLinkPortals`, replacing their earlier links. */
export function linkPortals(
  database: Database,
  first: Location,
  second: Location,
  {timestamp, createId}: ChangeContext,
): Database {
  const {overworld, nether} = orderByDimension(first, second);
  const link: PortalLink = {
    id: createId(),
    worldId: overworld.worldId,
    overworldLocationId: overworld.id,
    netherLocationId: nether.id,
  };
  return replaceLinks(database, getPortalIds(link), [link], timestamp);
}
