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

function markLocationsUpdated(
  locations: Location[],
  {overworldLocationId, netherLocationId}: PortalLink,
  updatedAt: string,
): Location[] {
  return locations.map(location =>
    location.id === overworldLocationId || location.id === netherLocationId
      ? {...location, updatedAt}
      : location,
  );
}

/** Removes the link of `locationId`, if it has one, and updates `updatedAt` at both ends. */
export function unlinkPortal(
  database: Database,
  locationId: string,
  {timestamp}: ChangeContext,
): Database {
  const link = database.portalLinks.find(
    ({overworldLocationId, netherLocationId}) =>
      overworldLocationId === locationId || netherLocationId === locationId,
  );
  if (link === undefined) {
    return database;
  }
  return {
    ...database,
    locations: markLocationsUpdated(database.locations, link, timestamp),
    portalLinks: database.portalLinks.filter(({id}) => id !== link.id),
  };
}

/** Links two stored portals that satisfy `canLinkPortals`, replacing their earlier links. */
export function linkPortals(
  database: Database,
  first: Location,
  second: Location,
  context: ChangeContext,
): Database {
  const {overworld, nether} = orderByDimension(first, second);
  const link: PortalLink = {
    id: context.createId(),
    worldId: overworld.worldId,
    overworldLocationId: overworld.id,
    netherLocationId: nether.id,
  };
  const {locations, portalLinks} = unlinkPortal(
    unlinkPortal(database, overworld.id, context),
    nether.id,
    context,
  );
  return {
    ...database,
    locations: markLocationsUpdated(locations, link, context.timestamp),
    portalLinks: portalLinks.concat(link),
  };
}
