import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Cluster} from '@/domain/map/clusterLocations';
import {clusterContent, type MapContent} from '@/domain/map/mapContent';
import {
  convertToScreen,
  isOnScreen,
  type Viewport,
} from '@/domain/map/viewport';

import {HEADER_HEIGHT} from './MapScreen.style';

/** Returns the clusters whose center is on the screen and below the header. */
export function useVisibleClusters(
  content: MapContent,
  viewport: Viewport,
): Cluster[] {
  const minY = useSafeAreaInsets().top + HEADER_HEIGHT;
  return useMemo(
    () =>
      clusterContent(content, viewport).filter(cluster => {
        const point = convertToScreen(viewport, cluster);
        return isOnScreen(viewport, point, 0) && point.y >= minY;
      }),
    [content, viewport, minY],
  );
}
