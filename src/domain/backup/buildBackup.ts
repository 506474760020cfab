import {type Backup, BACKUP_FORMAT, BACKUP_VERSION} from '@/models/backup';
import type {Database} from '@/models/database';

/** Selects the records of `worldId`, or all records and the settings when it is null. */
export function buildBackup(
  database: Database,
  worldId: string | null,
  createdAt: string,
): Backup {
  const isFull = worldId === null;

  function isInScope(record: {worldId: string}) {
    return isFull || record.worldId === worldId;
  }
  const locations = database.locations.filter(isInScope);
  const locationIds = new Set(locations.map(location => location.id));

  function hasLocationInScope({locationId}: {locationId: string}) {
    return locationIds.has(locationId);
  }

  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    scope: isFull ? 'full' : 'world',
    createdAt,
    settings: isFull ? database.settings : undefined,
    worlds: database.worlds.filter(({id}) => isInScope({worldId: id})),
    locations,
    tags: database.tags.filter(isInScope),
    locationTags: database.locationTags.filter(hasLocationInScope),
    portalLinks: database.portalLinks.filter(isInScope),
    playerPositions: database.playerPositions.filter(isInScope),
    screenshots: database.screenshots.filter(hasLocationInScope),
  };
}
