import {foldText} from '@/domain/format/foldText';
import type {Tag} from '@/models/tag';

/** Returns a copy in alphabetical order, ignoring case and accents. */
export function sortTags(tags: Tag[]): Tag[] {
  return tags
    .map(tag => ({tag, key: foldText(tag.label)}))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(entry => entry.tag);
}
