import type {Tag} from '@/models/tag';

interface TagResolver {
  /** Returns the distinct tag ids of `labels`, creating the tags that the world lacks. Labels must be valid. */
  resolveTagIds(labels: string[]): string[];
  /** Returns the initial tags plus the created ones; the same array when none was created. */
  getTags(): Tag[];
}

/** Labels that are equal under this key name the same tag. */
export function getTagKey(label: string): string {
  return label.toLowerCase();
}

/** Indexes the tags of `worldId` once, so that each label resolves in constant time. */
export function createTagResolver(
  tags: Tag[],
  worldId: string,
  createId: () => string,
): TagResolver {
  const createdTags: Tag[] = [];
  const idsByKey = new Map(
    tags
      .filter(tag => tag.worldId === worldId)
      .map(tag => [getTagKey(tag.label), tag.id]),
  );

  function resolveTagId(label: string): string {
    const key = getTagKey(label);
    const existingId = idsByKey.get(key);
    if (existingId !== undefined) {
      return existingId;
    }
    const id = createId();
    idsByKey.set(key, id);
    createdTags.push({id, worldId, label});
    return id;
  }

  return {
    resolveTagIds: labels => [...new Set(labels.map(resolveTagId))],
    getTags: () => (createdTags.length > 0 ? tags.concat(createdTags) : tags),
  };
}
