import {useState} from 'react';

import {clampToWorldBorder} from '@/domain/guidance/worldBorder';
import {canExpandCluster, type Cluster} from '@/domain/map/clusterLocations';
import {fitViewport} from '@/domain/map/fitViewport';
import {convertToScreen} from '@/domain/map/viewport';
import {DEFAULT_Y, type HorizontalPoint} from '@/models/coordinates';
import type {Location} from '@/models/location';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import type {MapCamera} from './useMapCamera';
import type {MapState} from './useMapState';

/** The location sheet can cover a marker within this many points of the bottom edge. */
const SHEET_CLEARANCE = 260;

export function useMapActions(map: MapState, camera: MapCamera) {
  const navigation = useAppNavigation();
  const [coincidentLocations, setCoincidentLocations] = useState<Location[]>(
    [],
  );

  function selectLocation(location: Location) {
    const viewport = camera.viewport.get();
    const {y} = convertToScreen(viewport, location);
    if (y > viewport.height - SHEET_CLEARANCE) {
      camera.animateViewport({...viewport, z: location.z});
    }
    map.setSelectedLocation(location);
  }

  function openCluster(cluster: Cluster | null) {
    if (cluster?.locations.length === 1) {
      selectLocation(cluster.locations[0]);
      return;
    }
    map.setSelectedLocation(null);
    if (cluster && canExpandCluster(cluster)) {
      camera.animateViewport(
        fitViewport(camera.restingViewport, cluster.locations),
      );
    } else if (cluster) {
      setCoincidentLocations(cluster.locations);
    }
  }

  function planLocation({x, z}: HorizontalPoint) {
    const reading = {
      x: clampToWorldBorder(x),
      y: DEFAULT_Y,
      z: clampToWorldBorder(z),
      dimension: map.content.dimension,
      facingDeg: null,
      biome: null,
    };
    map.setSelectedLocation(null);
    navigation.navigate('LocationForm', {
      worldId: map.worldId,
      prefill: {reading},
    });
  }

  return {
    openCluster,
    planLocation,
    clusterSheetProps: {
      locations: coincidentLocations,
      onSelect: selectLocation,
      onClose: () => setCoincidentLocations([]),
    },
  };
}
