import {getTagKey} from '@/domain/locations/createTagResolver';
import type {WorldRecords} from '@/models/backup';
import type {Tag} from '@/models/tag';

import type {MergeContext} from './MergeContext';

function getLabelKey({worldId, label}: Tag): string {
  return `${worldId}/${getTagKey(label)}`;
}

/** Unifies tags by label. `mergedTagIds` maps the id of each backup tag to its id in `tags`. */
function unifyTags({device, backup, createId}: MergeContext) {
  const tags = [...device.tags];
  const deviceTagIds = new Set(tags.map(tag => tag.id));
  const idsByLabel = new Map(tags.map(tag => [getLabelKey(tag), tag.id]));
  const mergedTagIds = new Map<string, string>();
  for (const tag of backup.tags) {
    let id = idsByLabel.get(getLabelKey(tag));
    if (id === undefined) {
      id = deviceTagIds.has(tag.id) ? createId() : tag.id;
      idsByLabel.set(getLabelKey(tag), id);
      tags.push({...tag, id});
    }
    mergedTagIds.set(tag.id, id);
  }
  return {tags, mergedTagIds};
}

function listUnusedTagIds({tags, locationTags}: WorldRecords): string[] {
  const usedIds = new Set(locationTags.map(({tagId}) => tagId));
  return tags.map(tag => tag.id).filter(id => !usedIds.has(id));
}

/** A tag that only losing locations used is dropped. */
export function mergeTags(context: MergeContext) {
  const {device, backup, winnerIds} = context;
  const {tags, mergedTagIds} = unifyTags(context);
  const locationTags = device.locationTags.filter(
    ({locationId}) => !winnerIds.has(locationId),
  );
  // Two backup tags that differ only in case become one tag.
  const addedKeys = new Set<string>();
  for (const {locationId, tagId: backupTagId} of backup.locationTags) {
    const tagId = mergedTagIds.get(backupTagId);
    const key = `${locationId}/${tagId}`;
    if (tagId && winnerIds.has(locationId) && !addedKeys.has(key)) {
      addedKeys.add(key);
      locationTags.push({locationId, tagId});
    }
  }
  const retainedIds = new Set([
    ...locationTags.map(({tagId}) => tagId),
    ...listUnusedTagIds(device),
    ...listUnusedTagIds(backup).map(id => mergedTagIds.get(id)),
  ]);
  return {tags: tags.filter(tag => retainedIds.has(tag.id)), locationTags};
}
