import type {WorldRecords} from '@/models/backup';

/** Gives each record a new id, and updates every reference to it. */
export function reassignIds(
  records: WorldRecords,
  createId: () => string,
): WorldRecords {
  const newIds = new Map<string, string>();

  function getNewId(id: string): string {
    const newId = newIds.get(id) ?? createId();
    newIds.set(id, newId);
    return newId;
  }

  function moveToNewWorld<Entity extends {id: string; worldId: string}>(
    record: Entity,
  ): Entity {
    return {
      ...record,
      id: getNewId(record.id),
      worldId: getNewId(record.worldId),
    };
  }

  return {
    worlds: records.worlds.map(world => ({...world, id: getNewId(world.id)})),
    locations: records.locations.map(moveToNewWorld),
    tags: records.tags.map(moveToNewWorld),
    locationTags: records.locationTags.map(({locationId, tagId}) => ({
      locationId: getNewId(locationId),
      tagId: getNewId(tagId),
    })),
    screenshots: records.screenshots.map(screenshot => ({
      ...screenshot,
      id: getNewId(screenshot.id),
      locationId: getNewId(screenshot.locationId),
    })),
    portalLinks: records.portalLinks.map(link => ({
      ...moveToNewWorld(link),
      overworldLocationId: getNewId(link.overworldLocationId),
      netherLocationId: getNewId(link.netherLocationId),
    })),
    playerPositions: records.playerPositions.map(position => ({
      ...position,
      worldId: getNewId(position.worldId),
    })),
  };
}
