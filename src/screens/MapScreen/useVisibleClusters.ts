import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {type Cluster, clusterLocations} from '@/domain/map/clusterLocations';
import {
  convertToScreen,
  isOnScreen,
  type Viewport,
} from '@/domain/map/viewport';
import type {Location} from '@/models/location';

import {HEADER_HEIGHT} from './MapScreen.style';

/** Returns the clusters whose center is on the screen and below the header. */
export function useVisibleClusters(
  locations: Location[],
  viewport: Viewport,
): Cluster[] {
  const minY = useSafeAreaInsets().top + HEADER_HEIGHT;
  return useMemo(
    () =>
      clusterLocations(locations, viewport).filter(cluster => {
        const point = convertToScreen(viewport, cluster);
        return isOnScreen(viewport, point, 0) && point.y >= minY;
      }),
    [locations, viewport, minY],
  );
}
