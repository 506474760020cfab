import {FilterSummary} from '@/components/FilterSummary';
import {isFilterActive} from '@/domain/locations/filterLocations';

import * as S from '../MapScreen.style';
import type {MapState} from '../useMapState';

/** The map always shows one dimension, so only the other filters can be cleared. */
export function MapFilterSummary({map}: {map: MapState}) {
  const {filter, updateFilter} = map.filterControls;
  if (!isFilterActive({...filter, dimension: null})) {
    return null;
  }
  return (
    <S.SummaryCard>
      <FilterSummary
        matchCount={map.content.locations.length}
        totalCount={map.unfilteredCount}
        onClear={() => updateFilter({categories: [], tagIds: []})}
      />
    </S.SummaryCard>
  );
}
