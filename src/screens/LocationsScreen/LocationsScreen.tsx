import {useAtomValue} from 'jotai';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapIcon from 'lucide-react-native/icons/map';
import {useState} from 'react';

import {worldsAtom} from '@/atoms/database';
import {IconButton} from '@/components/IconButton';
import {PositionBanner} from '@/components/PositionBanner';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {usePlayerPosition} from '@/hooks/usePlayerPosition';
import {FilterSheets} from '@/modals/FilterSheets';
import {PositionEditorSheet} from '@/modals/PositionEditorSheet';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {AddButton} from './components/AddButton';
import {AddLocationSheet} from './components/AddLocationSheet';
import {ListControls} from './components/ListControls';
import {LocationList} from './components/LocationList';
import {LocationsMenuSheet} from './components/LocationsMenuSheet';
import {NoLocationsState} from './components/NoLocationsState';
import {SortSheet} from './components/SortSheet';
import {useLocationList} from './useLocationList';

type SheetName = 'add' | 'menu' | 'sort' | 'position';

export function LocationsScreen({navigation, route}: ScreenProps<'Locations'>) {
  const {worldId} = route.params;
  const worlds = useAtomValue(worldsAtom);
  const worldName = worlds.find(({id}) => id === worldId)?.name ?? '';
  const position = usePlayerPosition(worldId);
  const list = useLocationList(worldId, position);
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);

  function getSheetProps(sheetName: SheetName) {
    return {
      isVisible: visibleSheet === sheetName,
      onClose: () => setVisibleSheet(null),
    };
  }

  function openMap() {
    const initialFilter = list.filterControls.filter;
    navigation.navigate('Map', {worldId, initialFilter});
  }

  return (
    <ScreenLayout>
      <ScreenHeader title={worldName}>
        <IconButton icon={MapIcon} label="Map" onPress={openMap} />
        <IconButton
          icon={Ellipsis}
          label="Menu"
          onPress={() => setVisibleSheet('menu')}
        />
      </ScreenHeader>
      {list.totalCount === 0 ? (
        <NoLocationsState
          onImport={() => navigation.navigate('Import', {worldId})}
        />
      ) : (
        <>
          <ListControls
            list={list}
            onSortPress={() => setVisibleSheet('sort')}
          />
          <LocationList
            list={list}
            header={
              <PositionBanner
                position={position}
                onEdit={() => setVisibleSheet('position')}
              />
            }
          />
        </>
      )}
      <AddButton onPress={() => setVisibleSheet('add')} />
      <AddLocationSheet worldId={worldId} {...getSheetProps('add')} />
      <LocationsMenuSheet
        worldId={worldId}
        title={worldName}
        {...getSheetProps('menu')}
      />
      <SortSheet
        value={list.sortOrder}
        onChange={list.setSortOrder}
        hasPosition={position !== null}
        {...getSheetProps('sort')}
      />
      <FilterSheets {...list.filterControls} />
      <PositionEditorSheet worldId={worldId} {...getSheetProps('position')} />
    </ScreenLayout>
  );
}
