import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';

import {Chip} from '@/components/Chip';
import {FilterChips} from '@/components/FilterChips';
import {FilterSummary} from '@/components/FilterSummary';
import {SearchField} from '@/components/SearchField';
import {EMPTY_FILTER, isFilterActive} from '@/domain/locations/filterLocations';
import {SORT_ORDER_LABELS} from '@/domain/locations/sortLocations';

import * as S from '../LocationsScreen.style';
import type {LocationListState} from '../useLocationList';

interface ListControlsProps {
  list: LocationListState;
  onSortPress: () => void;
}

export function ListControls({list, onSortPress}: ListControlsProps) {
  const {filterControls} = list;
  const sortLabel = SORT_ORDER_LABELS[list.sortOrder];
  return (
    <>
      <S.SearchContainer>
        <SearchField
          placeholder="Search names, tags and notes"
          value={list.query}
          onChangeText={list.setQuery}
          onFocus={() => list.setIsSearchFocused(true)}
          onBlur={() => list.setIsSearchFocused(false)}
        />
      </S.SearchContainer>
      <FilterChips {...filterControls}>
        <Chip
          label={sortLabel}
          accessibilityLabel={`Sort: ${sortLabel}`}
          icon={ArrowDownUp}
          onPress={onSortPress}
        />
      </FilterChips>
      {isFilterActive(filterControls.filter) && (
        <FilterSummary
          matchCount={list.matchingLocations.length}
          totalCount={list.totalCount}
          onClear={() => filterControls.updateFilter(EMPTY_FILTER)}
        />
      )}
    </>
  );
}
