import type {BackupDocument, WorldRecords} from '@/models/backup';

import {BackupError} from './BackupError';
import {indexById} from './indexById';
import {isValidPortalLink} from './isValidPortalLink';

type Collections = Pick<BackupDocument, keyof WorldRecords>;

function validateCollection<Name extends keyof Collections>(
  collections: Collections,
  name: Name,
  getUniqueKeys: (record: Collections[Name][number]) => string[],
  hasValidReferences: (record: Collections[Name][number]) => boolean,
): void {
  const usedKeys = new Set<string>();
  collections[name].forEach((record, index) => {
    if (!hasValidReferences(record)) {
      throw new BackupError({kind: 'invalidReference', path: [name, index]});
    }
    for (const key of getUniqueKeys(record)) {
      if (usedKeys.has(key)) {
        throw new BackupError({kind: 'duplicate', path: [name, index]});
      }
      usedKeys.add(key);
    }
  });
}

function getIdKeys({id}: {id: string}): string[] {
  return [id];
}

/** Throws a `BackupError` for the first duplicate key or invalid reference. */
export function validateReferences(collections: Collections): void {
  const worldsById = indexById(collections.worlds);
  const locationsById = indexById(collections.locations);
  const tagsById = indexById(collections.tags);

  function hasWorld({worldId}: {worldId: string}) {
    return worldsById.has(worldId);
  }

  validateCollection(collections, 'worlds', getIdKeys, () => true);
  validateCollection(collections, 'locations', getIdKeys, hasWorld);
  validateCollection(collections, 'tags', getIdKeys, hasWorld);
  validateCollection(collections, 'screenshots', getIdKeys, ({locationId}) =>
    locationsById.has(locationId),
  );
  validateCollection(
    collections,
    'playerPositions',
    ({worldId}) => [worldId],
    hasWorld,
  );
  validateCollection(
    collections,
    'locationTags',
    ({locationId, tagId}) => [`${locationId}/${tagId}`],
    ({locationId, tagId}) =>
      tagsById.has(tagId) &&
      tagsById.get(tagId)?.worldId === locationsById.get(locationId)?.worldId,
  );
  validateCollection(
    collections,
    'portalLinks',
    link => [
      link.id,
      `portal/${link.overworldLocationId}`,
      `portal/${link.netherLocationId}`,
    ],
    link => isValidPortalLink(link, locationsById),
  );
}
