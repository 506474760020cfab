import {match} from 'ts-pattern';

import {appendSuffix} from '@/domain/format/appendSuffix';
import {convertThroughPortal} from '@/domain/guidance/netherScale';
import {clampToWorldBorder} from '@/domain/guidance/worldBorder';
import type {WorldPoint} from '@/models/coordinates';
import type {ChangeContext, Database, DatabaseChanges} from '@/models/database';
import {DIMENSION_LABELS} from '@/models/dimension';
import {type Location, MAX_LOCATION_NAME_LENGTH} from '@/models/location';

import {createLocationRecord} from './createLocationRecord';
import {getChangedCollections} from './getChangedCollections';
import {findLocation} from './getLocationDetails';
import {
  canLinkPortals,
  indexPartnerIds,
  isLinkablePortal,
  linkPortals,
  unlinkPortal,
} from './portalLinks';

/** `new` creates a portal at `getPartnerPoint`. */
export type PartnerSelection =
  {type: 'none'} | {type: 'new'} | {type: 'existing'; location: Location};

export function createPartnerSelection(
  partner: Location | null,
): PartnerSelection {
  return partner ? {type: 'existing', location: partner} : {type: 'none'};
}

/** Returns the converted coordinates of an Overworld or Nether point, limited to the world border. */
export function getPartnerPoint(point: WorldPoint): WorldPoint {
  const {x, y, z, dimension} = convertThroughPortal(point);
  return {x: clampToWorldBorder(x), y, z: clampToWorldBorder(z), dimension};
}

function linkNewPartner(
  database: Database,
  portal: Location,
  context: ChangeContext,
): Database {
  const point = getPartnerPoint(portal);
  const nameSuffix = ` (${DIMENSION_LABELS[point.dimension]})`;
  const partner = createLocationRecord(
    {
      id: context.createId(),
      worldId: portal.worldId,
      name: appendSuffix(portal.name, nameSuffix, MAX_LOCATION_NAME_LENGTH),
      ...point,
      biome: null,
      category: 'portal',
      notes: '',
    },
    context.timestamp,
  );
  const locations = database.locations.concat(partner);
  return linkPortals({...database, locations}, portal, partner, context);
}

function linkExistingPartner(
  database: Database,
  portal: Location,
  partnerId: string,
  context: ChangeContext,
): Database {
  const partner = findLocation(database.locations, partnerId);
  if (partner?.worldId !== portal.worldId || !canLinkPortals(portal, partner)) {
    return unlinkPortal(database, portal.id, context);
  }
  return indexPartnerIds(database.portalLinks).get(portal.id) === partnerId
    ? database
    : linkPortals(database, portal, partner, context);
}

/** Applies a selection. A location that cannot link to the selected partner is left unlinked. */
export function setPortalPartner(
  database: Database,
  {locationId, partner}: {locationId: string; partner: PartnerSelection},
  context: ChangeContext,
): DatabaseChanges {
  const portal = findLocation(database.locations, locationId);
  if (portal === null) {
    return {};
  }
  const nextDatabase = match(partner)
    .with({type: 'existing'}, ({location}) =>
      linkExistingPartner(database, portal, location.id, context),
    )
    .with(
      {type: 'new'},
      () => isLinkablePortal(portal),
      () => linkNewPartner(database, portal, context),
    )
    .otherwise(() => unlinkPortal(database, locationId, context));
  return getChangedCollections(database, nextDatabase);
}
