import {foldText} from '@/domain/format/foldText';
import type {Tag} from '@/models/tag';

/** Returns the tags whose label contains query, in alphabetical order. */
export function searchTags(tags: Tag[], query: string): Tag[] {
  const foldedQuery = foldText(query.trim());
  return tags
    .map(tag => ({tag, key: foldText(tag.label)}))
    .filter(({key}) => key.includes(foldedQuery))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({tag}) => tag);
}
