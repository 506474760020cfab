import {useMemo, useState} from 'react';

import type {LocationFilter} from '@/domain/locations/filterLocations';
import type {Tag} from '@/models/tag';

/** The state that `FilterChips` and `FilterSheets` share. */
export interface FilterControls {
  filter: LocationFilter;
  updateFilter: (changes: Partial<LocationFilter>) => void;
  /** The tags of the world. */
  tags: Tag[];
  /** The property whose sheet is open. */
  editedProperty: keyof LocationFilter | null;
  setEditedProperty: (property: keyof LocationFilter | null) => void;
}

export function useLocationFilter(
  tags: Tag[],
  initialFilter: LocationFilter,
): FilterControls {
  const [selection, setSelection] = useState(initialFilter);
  const [editedProperty, setEditedProperty] =
    useState<FilterControls['editedProperty']>(null);
  // A selected tag is deleted together with its last location.
  const filter = useMemo(
    () => ({
      ...selection,
      tagIds: selection.tagIds.filter(id => tags.some(tag => tag.id === id)),
    }),
    [selection, tags],
  );

  function updateFilter(changes: Partial<LocationFilter>) {
    setSelection({...filter, ...changes});
  }

  return {filter, updateFilter, tags, editedProperty, setEditedProperty};
}
