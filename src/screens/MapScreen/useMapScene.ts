import {useFonts} from '@shopify/react-native-skia';
import {useCallback, useEffect, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useTheme} from 'styled-components/native';

import {isLayoutStale} from '@/domain/map/isLayoutStale';
import type {MapContent} from '@/domain/map/mapContent';
import type {Dimension} from '@/models/dimension';
import {FONTS, MAX_FONT_SCALE} from '@/theme/typography';

import {buildScene, type MapScene} from './drawing/buildScene';
import {createMapAssets} from './drawing/createMapAssets';
import type {MapCamera} from './useMapCamera';

const FONT_SOURCES = {
  [FONTS.semiBold]: [
    require('pretendard/dist/public/static/Pretendard-SemiBold.otf'),
  ],
};

/** Returns null until the font has loaded. */
function useMapAssets(dimension: Dimension) {
  const theme = useTheme();
  const fontProvider = useFonts(FONT_SOURCES);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return useMemo(
    () =>
      fontProvider &&
      createMapAssets({theme, dimension, fontProvider, fontScale}),
    [theme, dimension, fontProvider, fontScale],
  );
}

/** Rebuilds the scene on the JS thread as the camera moves, without a React render. */
export function useMapScene(
  content: MapContent,
  {viewport, restingViewport}: MapCamera,
) {
  const assets = useMapAssets(content.dimension);
  const scene = useSharedValue<MapScene | null>(null);
  const isRebuildPending = useSharedValue(false);

  const rebuildScene = useCallback(() => {
    if (assets) {
      scene.set(buildScene(content, viewport.get(), assets));
    }
    isRebuildPending.set(false);
  }, [assets, content, scene, viewport, isRebuildPending]);

  useEffect(rebuildScene, [rebuildScene, restingViewport]);

  // At most one request is queued, so a fast gesture cannot flood the JS thread.
  useAnimatedReaction(
    () => viewport.get(),
    currentViewport => {
      const layoutViewport = scene.get()?.layoutViewport;
      if (
        layoutViewport &&
        !isRebuildPending.get() &&
        isLayoutStale(layoutViewport, currentViewport)
      ) {
        isRebuildPending.set(true);
        scheduleOnRN(rebuildScene);
      }
    },
  );

  return scene;
}
