import type {ChangeContext, Database} from '@/models/database';
import type {Location} from '@/models/location';
import type {LocationTag, Tag} from '@/models/tag';

import {createTagResolver} from './createTagResolver';

export type TagCollections = Pick<Database, 'tags' | 'locationTags'>;

/** Returns the tags of one location, in the order in which they were added. */
export function getLocationTags(
  {tags, locationTags}: TagCollections,
  locationId: string,
): Tag[] {
  const tagsById = new Map(tags.map(tag => [tag.id, tag]));
  return locationTags
    .filter(locationTag => locationTag.locationId === locationId)
    .flatMap(({tagId}) => tagsById.get(tagId) ?? []);
}

/** Returns the tag labels of one world, most used first. */
export function listTagSuggestions(
  {tags, locationTags}: TagCollections,
  worldId: string,
): string[] {
  const useCounts = new Map<string, number>();
  for (const {tagId} of locationTags) {
    useCounts.set(tagId, (useCounts.get(tagId) ?? 0) + 1);
  }
  const getUseCount = (tag: Tag) => useCounts.get(tag.id) ?? 0;
  return tags
    .filter(tag => tag.worldId === worldId)
    .sort((first, second) => getUseCount(second) - getUseCount(first))
    .map(tag => tag.label);
}

function removeUnusedTags(
  tags: Tag[],
  candidateIds: string[],
  locationTags: LocationTag[],
): Tag[] {
  const unusedIds = new Set(candidateIds);
  locationTags.forEach(({tagId}) => unusedIds.delete(tagId));
  return unusedIds.size > 0 ? tags.filter(({id}) => !unusedIds.has(id)) : tags;
}

/** Replaces the tags of `location`. A tag that loses its last location is removed. */
export function setLocationTags(
  database: Database,
  {id: locationId, worldId}: Pick<Location, 'id' | 'worldId'>,
  labels: string[],
  {createId}: ChangeContext,
): Database {
  const resolver = createTagResolver(database.tags, worldId, createId);
  const tagIds = resolver.resolveTagIds(labels);
  const previousIds = getLocationTags(database, locationId).map(({id}) => id);
  if (tagIds.join() === previousIds.join()) {
    return database;
  }
  const locationTags = database.locationTags
    .filter(locationTag => locationTag.locationId !== locationId)
    .concat(tagIds.map(tagId => ({locationId, tagId})));
  const tags = removeUnusedTags(resolver.getTags(), previousIds, locationTags);
  return {...database, tags, locationTags};
}
