import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {useReducedMotion} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {
  convertToWorld,
  panViewport,
  ZOOM_STEP_FACTOR,
  zoomAboutPoint,
} from '@/domain/map/viewport';
import type {HorizontalPoint} from '@/models/coordinates';

import {CAMERA_ANIMATION_MS, type MapCamera} from './useMapCamera';

/** A cubic ease-out starts at three times its mean speed, which then equals the release velocity. */
const INERTIA_SECONDS = CAMERA_ANIMATION_MS / 1000 / 3;
const MAX_TAP_DISTANCE = 10;
const MAX_DOUBLE_TAP_DISTANCE = 30;

interface MapGestureHandlers {
  onTap: (point: HorizontalPoint) => void;
  onLongPress: (point: HorizontalPoint) => void;
}

export function useMapGestures(
  {viewport, animateViewport, finishMovement}: MapCamera,
  {onTap, onLongPress}: MapGestureHandlers,
) {
  const inertiaSeconds = useReducedMotion() ? 0 : INERTIA_SECONDS;
  const pan = usePanGesture({
    testID: 'map-pan',
    averageTouches: true,
    onUpdate: ({changeX, changeY}) =>
      viewport.set(panViewport(viewport.get(), {x: changeX, y: changeY})),
    onDeactivate: ({velocityX, velocityY}) =>
      animateViewport(
        panViewport(viewport.get(), {
          x: velocityX * inertiaSeconds,
          y: velocityY * inertiaSeconds,
        }),
      ),
  });
  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate: ({scaleChange, focalX, focalY}) =>
      viewport.set(
        zoomAboutPoint(viewport.get(), scaleChange, {x: focalX, y: focalY}),
      ),
    onDeactivate: finishMovement,
  });
  const tap = useTapGesture({
    testID: 'map-tap',
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event =>
      scheduleOnRN(onTap, convertToWorld(viewport.get(), event)),
  });
  const doubleTap = useTapGesture({
    testID: 'map-double-tap',
    numberOfTaps: 2,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: event =>
      animateViewport(zoomAboutPoint(viewport.get(), ZOOM_STEP_FACTOR, event)),
  });
  const longPress = useLongPressGesture({
    testID: 'map-long-press',
    onActivate: event =>
      scheduleOnRN(onLongPress, convertToWorld(viewport.get(), event)),
  });
  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    longPress,
    // A single tap does not wait for the double tap to fail.
    useSimultaneousGestures(tap, doubleTap),
  );
}
