import {useMemo, useState} from 'react';

import {
  EMPTY_FILTER,
  filterLocations,
} from '@/domain/locations/filterLocations';
import {
  buildSearchIndex,
  searchLocations,
} from '@/domain/locations/searchLocations';
import {sortLocations, type SortOrder} from '@/domain/locations/sortLocations';
import {useDistanceCalculator} from '@/hooks/useDistanceCalculator';
import {useLocationFilter} from '@/hooks/useLocationFilter';
import {useWorldLocations} from '@/hooks/useWorldLocations';
import type {PlayerPosition} from '@/models/playerPosition';

/** Sorts, filters and then searches, so that a keystroke repeats only the last step. */
export function useLocationList(
  worldId: string,
  position: PlayerPosition | null,
) {
  const {locations, tags, locationTags} = useWorldLocations(worldId);
  const calculateDistance = useDistanceCalculator(locations, position);
  const [sortOrder, setSortOrder] = useState<SortOrder>('recent');
  const filterControls = useLocationFilter(tags, EMPTY_FILTER);
  const [query, setQuery] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  // The index is built while the keyboard opens: after the list appears, before the first keystroke.
  const isSearching = isSearchFocused || query !== '';

  const sortedLocations = useMemo(
    () => sortLocations(locations, sortOrder, calculateDistance),
    [locations, sortOrder, calculateDistance],
  );
  const filteredLocations = useMemo(
    () => filterLocations(sortedLocations, filterControls.filter, locationTags),
    [sortedLocations, filterControls.filter, locationTags],
  );
  const searchIndex = useMemo(
    () =>
      isSearching
        ? buildSearchIndex(filteredLocations, {tags, locationTags})
        : null,
    [isSearching, filteredLocations, tags, locationTags],
  );
  const matchingLocations = useMemo(
    () =>
      searchIndex ? searchLocations(searchIndex, query) : filteredLocations,
    [searchIndex, query, filteredLocations],
  );

  return {
    totalCount: locations.length,
    matchingLocations,
    calculateDistance,
    sortOrder,
    setSortOrder,
    query,
    setQuery,
    setIsSearchFocused,
    filterControls,
  };
}

export type LocationListState = ReturnType<typeof useLocationList>;
