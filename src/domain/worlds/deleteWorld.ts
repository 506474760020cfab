import {removeLocations} from '@/domain/locations/removeLocations';
import type {Database} from '@/models/database';

/** Removes the world and all of its records. */
export function deleteWorld(database: Database, worldId: string) {
  const locationIds = database.locations
    .filter(location => location.worldId === worldId)
    .map(location => location.id);
  return {
    ...removeLocations(database, new Set(locationIds)),
    worlds: database.worlds.filter(world => world.id !== worldId),
    tags: database.tags.filter(tag => tag.worldId !== worldId),
    playerPositions: database.playerPositions.filter(
      position => position.worldId !== worldId,
    ),
  };
}

/** Counts the records that `deleteWorld` would remove. */
export function countWorldContents(database: Database, worldId: string) {
  const remaining = deleteWorld(database, worldId);
  return {
    locationCount: database.locations.length - remaining.locations.length,
    portalLinkCount: database.portalLinks.length - remaining.portalLinks.length,
    screenshotCount: database.screenshots.length - remaining.screenshots.length,
  };
}
