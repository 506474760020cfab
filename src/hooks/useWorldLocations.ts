import {useMemo} from 'react';

import {locationsAtom, locationTagsAtom, tagsAtom} from '@/atoms/database';

import {useFocusedAtomValue} from './useFocusedAtomValue';

/** Returns the locations and tags of one world. `locationTags` covers all worlds. */
export function useWorldLocations(worldId: string) {
  const allLocations = useFocusedAtomValue(locationsAtom);
  const allTags = useFocusedAtomValue(tagsAtom);
  const locationTags = useFocusedAtomValue(locationTagsAtom);
  return useMemo(
    () => ({
      locations: allLocations.filter(location => location.worldId === worldId),
      tags: allTags.filter(tag => tag.worldId === worldId),
      locationTags,
    }),
    [allLocations, allTags, locationTags, worldId],
  );
}
