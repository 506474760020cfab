import {createLocationRecord} from '@/domain/locations/createLocationRecord';
import {createTagResolver} from '@/domain/locations/createTagResolver';
import type {ChangeContext, Database, DatabaseChanges} from '@/models/database';

import type {ValidRow} from './importPreview';

/** Adds `rows` to a world as new locations, reusing the world's tags. */
export function importLocations(
  database: Database,
  {worldId, rows}: {worldId: string; rows: ValidRow[]},
  {timestamp, createId}: ChangeContext,
): DatabaseChanges {
  const tagResolver = createTagResolver(database.tags, worldId, createId);
  const locations = database.locations.slice();
  const locationTags = database.locationTags.slice();
  for (const {name, x, y, z, dimension, biome, category, notes, tags} of rows) {
    const id = createId();
    const fields = {
      id,
      worldId,
      name,
      x,
      y,
      z,
      dimension,
      biome,
      category,
      notes,
    };
    locations.push(createLocationRecord(fields, timestamp));
    for (const tagId of tagResolver.resolveTagIds(tags)) {
      locationTags.push({locationId: id, tagId});
    }
  }
  return {locations, tags: tagResolver.getTags(), locationTags};
}
