import type {LayoutChangeEvent} from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const MAX_TAP_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 60;
const IDENTITY = {x: 0, y: 0, scale: 1};

/**
 * Pinch, double tap and pan on the UI thread. While not zoomed in, a horizontal
 * swipe calls `onSwipe` with 1 for the next image or -1 for the previous one.
 */
export function useZoomGesture(onSwipe?: (step: number) => void) {
  const center = useSharedValue({x: 0, y: 0});
  const transform = useSharedValue(IDENTITY);
  const isSwiping = useSharedValue(false);

  /** Limits the translation so that the scaled frame covers the viewport. */
  function limitTransform(x: number, y: number, scale: number) {
    'worklet';
    const maxX = center.get().x * (scale - 1);
    const maxY = center.get().y * (scale - 1);
    return {x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale};
  }

  function zoomAboutPoint(pointX: number, pointY: number, factor: number) {
    'worklet';
    const {x, y, scale} = transform.get();
    const nextScale = clamp(scale * factor, 1, MAX_SCALE);
    const pivotX = pointX - center.get().x;
    const pivotY = pointY - center.get().y;
    return limitTransform(
      pivotX + ((x - pivotX) * nextScale) / scale,
      pivotY + ((y - pivotY) * nextScale) / scale,
      nextScale,
    );
  }

  const pinchGesture = usePinchGesture({
    onUpdate: ({focalX, focalY, scaleChange}) => {
      isSwiping.set(false);
      transform.set(zoomAboutPoint(focalX, focalY, scaleChange));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      const isZoomed = transform.get().scale > 1;
      transform.set(
        withTiming(
          isZoomed ? IDENTITY : zoomAboutPoint(x, y, DOUBLE_TAP_SCALE),
        ),
      );
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onActivate: () =>
      isSwiping.set(onSwipe !== undefined && transform.get().scale === 1),
    onUpdate: ({changeX, changeY}) => {
      const {x, y, scale} = transform.get();
      transform.set(
        isSwiping.get()
          ? {x: x + changeX, y, scale}
          : limitTransform(x + changeX, y + changeY, scale),
      );
    },
    onDeactivate: () => {
      if (!isSwiping.get()) {
        return;
      }
      const {x} = transform.get();
      if (onSwipe && Math.abs(x) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(x));
      }
      transform.set(withTiming(IDENTITY));
    },
  });

  return {
    gesture: useSimultaneousGestures(
      pinchGesture,
      doubleTapGesture,
      panGesture,
    ),
    zoomStyle: useAnimatedStyle(() => {
      const {x, y, scale} = transform.get();
      return {transform: [{translateX: x}, {translateY: y}, {scale}]};
    }),
    handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
      center.set({x: layout.width / 2, y: layout.height / 2});
    },
  };
}
