import {GestureDetector} from 'react-native-gesture-handler';

import {AbsoluteFill} from '@/components/Stack';
import type {Cluster} from '@/domain/map/clusterLocations';
import {findNearestPoint} from '@/domain/map/findNearestPoint';
import {clusterContent, type MapContent} from '@/domain/map/mapContent';
import {getPointsPerBlock} from '@/domain/map/viewport';
import type {HorizontalPoint} from '@/models/coordinates';

import {AccessibleMarkers} from './AccessibleMarkers';
import {MapCanvas} from './MapCanvas';
import type {MapCamera} from '../useMapCamera';
import {useMapGestures} from '../useMapGestures';

/** In points from the center of a marker. */
const TAP_RADIUS = 32;

interface MapSurfaceProps {
  content: MapContent;
  camera: MapCamera;
  visibleClusters: Cluster[];
  /** Receives null for a tap beside every marker. */
  onPress: (cluster: Cluster | null) => void;
  onLongPress: (point: HorizontalPoint) => void;
}

/** The canvas with its touch and screen reader input. */
export function MapSurface({
  content,
  camera,
  visibleClusters,
  onPress,
  onLongPress,
}: MapSurfaceProps) {
  // visibleClusters is out of date for a tap that lands during a movement.
  function handleTap(point: HorizontalPoint) {
    const viewport = camera.viewport.get();
    const clusters = clusterContent(content, viewport);
    const maxDistance = TAP_RADIUS / getPointsPerBlock(viewport);
    onPress(findNearestPoint(clusters, point, maxDistance));
  }

  const gesture = useMapGestures(camera, {onTap: handleTap, onLongPress});
  return (
    <AbsoluteFill testID="map" onLayout={camera.handleLayout}>
      <GestureDetector gesture={gesture}>
        <AbsoluteFill collapsable={false}>
          <MapCanvas content={content} camera={camera} />
          <AccessibleMarkers
            clusters={visibleClusters}
            viewport={camera.restingViewport}
            player={content.player}
            onActivate={onPress}
          />
        </AbsoluteFill>
      </GestureDetector>
    </AbsoluteFill>
  );
}
