import type {ChangeContext, Database, DatabaseChanges} from '@/models/database';

import {getTagKey} from './createTagResolver';
import type {LocationDeletion} from './deleteLocation';
import {getChangedCollections} from './getChangedCollections';
import {findLocation} from './getLocationDetails';
import {setLocationTags} from './locationTags';
import {canLinkPortals, indexPartnerIds, linkPortals} from './portalLinks';

/** A removed tag keeps its id, unless its label has been created again since. */
function restoreTags(
  database: Database,
  {location, tags}: LocationDeletion,
  context: ChangeContext,
): Database {
  const existingKeys = new Set(
    database.tags
      .filter(tag => tag.worldId === location.worldId)
      .map(tag => getTagKey(tag.label)),
  );
  const removedTags = tags.filter(
    tag => !existingKeys.has(getTagKey(tag.label)),
  );
  return setLocationTags(
    {...database, tags: database.tags.concat(removedTags)},
    location,
    tags.map(tag => tag.label),
    context,
  );
}

/** The link stays removed when the partner has since been deleted, made unlinkable or linked again. */
function restoreLink(
  database: Database,
  deletion: LocationDeletion,
  context: ChangeContext,
): Database {
  const partner = findLocation(database.locations, deletion.partner?.id);
  const canRestore =
    partner !== null &&
    canLinkPortals(deletion.location, partner) &&
    !indexPartnerIds(database.portalLinks).has(partner.id);
  return canRestore
    ? linkPortals(database, deletion.location, partner, context)
    : database;
}

function restoreLocation(
  database: Database,
  deletion: LocationDeletion,
  context: ChangeContext,
): Database {
  const {location, index, partner} = deletion;
  const hasWorld = database.worlds.some(({id}) => id === location.worldId);
  if (!hasWorld || findLocation(database.locations, location.id)) {
    return database;
  }
  // A former link is either created again or lost. Both count as an update.
  const updatedAt = partner ? context.timestamp : location.updatedAt;
  const locations = database.locations.slice();
  locations.splice(index, 0, {...location, updatedAt});
  const inserted: Database = {
    ...database,
    locations,
    screenshots: database.screenshots.concat(deletion.screenshots),
    activeTrip: database.activeTrip ?? deletion.activeTrip,
  };
  const tagged = restoreTags(inserted, deletion, context);
  return restoreLink(tagged, deletion, context);
}

/** Undoes `deletions`, given oldest first, in reverse order, so that both ends of a link exist before it does. */
export function restoreLocations(
  database: Database,
  deletions: LocationDeletion[],
  context: ChangeContext,
): DatabaseChanges {
  const restored = deletions.reduceRight(
    (current, deletion) => restoreLocation(current, deletion, context),
    database,
  );
  return getChangedCollections(database, restored);
}
