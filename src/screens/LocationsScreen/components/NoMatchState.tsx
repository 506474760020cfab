import SearchX from 'lucide-react-native/icons/search-x';

import {StatusView} from '@/components/StatusView';
import {TextButton} from '@/components/TextButton';
import {EMPTY_FILTER} from '@/domain/locations/filterLocations';

import type {LocationListState} from '../useLocationList';

export function NoMatchState({list}: {list: LocationListState}) {
  function showAllLocations() {
    list.setQuery('');
    list.filterControls.updateFilter(EMPTY_FILTER);
  }

  return (
    <StatusView
      icon={SearchX}
      tone="neutral"
      title="No locations match"
      message="Try another word or fewer filters.">
      <TextButton label="Show all locations" onPress={showAllLocations} />
    </StatusView>
  );
}
