import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import {useState} from 'react';

import {FilterChips} from '@/components/FilterChips';
import {IconButton} from '@/components/IconButton';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ScreenLayout} from '@/components/ScreenLayout';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {FilterSheets} from '@/modals/FilterSheets';
import {PositionEditorSheet} from '@/modals/PositionEditorSheet';
import type {ScreenProps} from '@/navigation/ScreenParams';

import {ClusterSheet} from './components/ClusterSheet';
import {LocationSheet} from './components/LocationSheet';
import {MapFilterSummary} from './components/MapFilterSummary';
import {MapPrompts} from './components/MapPrompts';
import {MapSurface} from './components/MapSurface';
import {ViewportStatus} from './components/ViewportStatus';
import {ZoomControls} from './components/ZoomControls';
import * as S from './MapScreen.style';
import {useMapActions} from './useMapActions';
import {useMapCamera} from './useMapCamera';
import {useMapState} from './useMapState';
import {useVisibleClusters} from './useVisibleClusters';

const SHEET_GAP = 12;

export function MapScreen({route}: ScreenProps<'Map'>) {
  const map = useMapState(route.params);
  const {content, filterControls} = map;
  const camera = useMapCamera(map);
  const actions = useMapActions(map, camera);
  const visibleClusters = useVisibleClusters(content, camera.restingViewport);
  const [isEditingPosition, setIsEditingPosition] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  const bottomPadding = useBottomPadding();
  const hasSelection = content.selectedLocation !== null;
  const paddingBottom = hasSelection ? sheetHeight + SHEET_GAP : bottomPadding;

  return (
    <ScreenLayout>
      <MapSurface
        content={content}
        camera={camera}
        visibleClusters={visibleClusters}
        onPress={actions.openCluster}
        onLongPress={actions.planLocation}
      />
      <ScreenHeader title="Map">
        <IconButton
          icon={MapPinPlus}
          label="New location at map center"
          onPress={() => actions.planLocation(camera.viewport.get())}
        />
      </ScreenHeader>
      <FilterChips {...filterControls} />
      <S.TopControls>
        <MapFilterSummary map={map} />
        <ZoomControls camera={camera} />
      </S.TopControls>
      <S.BottomControls style={{paddingBottom}}>
        <ViewportStatus camera={camera} dimension={content.dimension} />
        {!hasSelection && (
          <MapPrompts
            map={map}
            camera={camera}
            hasVisibleMarkers={visibleClusters.length > 0}
            onEditPosition={() => setIsEditingPosition(true)}
          />
        )}
      </S.BottomControls>
      <LocationSheet
        location={content.selectedLocation}
        player={content.player}
        onClose={() => map.setSelectedLocation(null)}
        onHeightChange={setSheetHeight}
      />
      <ClusterSheet {...actions.clusterSheetProps} />
      <FilterSheets {...filterControls} isDimensionRequired />
      <PositionEditorSheet
        worldId={map.worldId}
        isVisible={isEditingPosition}
        onClose={() => setIsEditingPosition(false)}
      />
    </ScreenLayout>
  );
}
