import {useEffect, useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {getInitialViewport} from '@/domain/map/getInitialViewport';
import type {ScreenSize, Viewport} from '@/domain/map/viewport';

import type {MapState} from './useMapState';

export const CAMERA_ANIMATION_MS = 400;
const TIMING = {
  duration: CAMERA_ANIMATION_MS,
  easing: Easing.out(Easing.cubic),
};

/**
 * `viewport` changes on the UI thread in every frame. `restingViewport` is
 * React's copy of it, which changes only when a movement ends.
 */
export function useMapCamera({
  content: {dimension, routeLegs},
  position,
}: MapState) {
  // The map fills the app's frame, so that is its size until the first layout.
  const [{width, height}, setSize] = useState<ScreenSize>(useSafeAreaFrame());
  const initialViewport = useMemo(
    () => getInitialViewport({width, height}, {dimension, position, routeLegs}),
    [width, height, dimension, position, routeLegs],
  );
  const viewport = useSharedValue(initialViewport);
  const [restingViewport, setRestingViewport] = useState(initialViewport);

  useEffect(() => {
    viewport.set(initialViewport);
    setRestingViewport(initialViewport);
  }, [viewport, initialViewport]);

  // A screen that is hidden under another can report an empty layout.
  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (layout.width > 0) {
      setSize(layout);
    }
  }

  function finishMovement() {
    'worklet';
    scheduleOnRN(setRestingViewport, viewport.get());
  }

  /** Under Reduce Motion, withTiming jumps to targetViewport. */
  function animateViewport(targetViewport: Viewport) {
    'worklet';
    viewport.set(withTiming(targetViewport, TIMING, finishMovement));
  }

  /** Keeps the zoom, unless there is a route to frame. */
  function recenterViewport() {
    const {span} = routeLegs.length > 0 ? initialViewport : viewport.get();
    animateViewport({...initialViewport, span});
  }

  return {
    viewport,
    restingViewport,
    handleLayout,
    finishMovement,
    animateViewport,
    recenterViewport,
  };
}

export type MapCamera = ReturnType<typeof useMapCamera>;
