import {foldText} from '@/domain/format/foldText';
import type {Location} from '@/models/location';

import type {TagCollections} from './locationTags';

/** Each location with the folded text of its name, biome, notes and tags. */
export type SearchIndex = {location: Location; text: string}[];

function joinLabelsByLocationId({tags, locationTags}: TagCollections) {
  const labelsByTagId = new Map(tags.map(tag => [tag.id, tag.label]));
  const labelsByLocationId = new Map<string, string>();
  locationTags.forEach(({locationId, tagId}) => {
    const labels = labelsByLocationId.get(locationId) ?? '';
    labelsByLocationId.set(locationId, `${labels} ${labelsByTagId.get(tagId)}`);
  });
  return labelsByLocationId;
}

export function buildSearchIndex(
  locations: Location[],
  tagCollections: TagCollections,
): SearchIndex {
  const labelsByLocationId = joinLabelsByLocationId(tagCollections);
  return locations.map(location => {
    const {id, name, biome, notes} = location;
    const labels = labelsByLocationId.get(id) ?? '';
    return {
      location,
      text: foldText(`${name} ${biome ?? ''} ${labels} ${notes}`),
    };
  });
}

/** Returns the locations that contain every word of query, in the order of searchIndex. */
export function searchLocations(
  searchIndex: SearchIndex,
  query: string,
): Location[] {
  let entries = searchIndex;
  for (const word of foldText(query).match(/\S+/g) ?? []) {
    entries = entries.filter(entry => entry.text.includes(word));
  }
  return entries.map(entry => entry.location);
}
