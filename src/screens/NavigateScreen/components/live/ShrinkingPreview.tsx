import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import type {CameraFraming} from '@/services/Camera';
import {SCREEN_PADDING} from '@/theme/metrics';

import {CAMERA_THUMBNAIL_SIZE, CARD_PADDING} from '../../NavigateScreen.style';

const {width: THUMBNAIL_WIDTH, height: THUMBNAIL_HEIGHT} =
  CAMERA_THUMBNAIL_SIZE;
const THUMBNAIL_LEFT = SCREEN_PADDING + CARD_PADDING;
const THUMBNAIL_RADIUS = 10;

interface ShrinkingPreviewProps extends PropsWithChildren {
  framing: CameraFraming;
  isThumbnail: boolean;
  thumbnailCenterY: number;
}

/**
 * Shows the camera preview full screen, or its framing box as a thumbnail in
 * the position card. The preview is scaled and clipped, because remounting it
 * would reset the player's zoom and focus.
 */
export function ShrinkingPreview({
  framing: {box, previewWidth, previewHeight},
  isThumbnail,
  thumbnailCenterY,
  children,
}: ShrinkingPreviewProps) {
  const progress = useDerivedValue(() => withTiming(isThumbnail ? 1 : 0));
  const thumbnailScale = THUMBNAIL_WIDTH / box.width;
  const offsetX = -box.x * thumbnailScale;
  const offsetY =
    THUMBNAIL_HEIGHT / 2 - (box.y + box.height / 2) * thumbnailScale;

  const clipStyle = useAnimatedStyle(() => ({
    left: THUMBNAIL_LEFT * progress.get(),
    top: (thumbnailCenterY - THUMBNAIL_HEIGHT / 2) * progress.get(),
    width: interpolate(progress.get(), [0, 1], [previewWidth, THUMBNAIL_WIDTH]),
    height: interpolate(
      progress.get(),
      [0, 1],
      [previewHeight, THUMBNAIL_HEIGHT],
    ),
    borderRadius: THUMBNAIL_RADIUS * progress.get(),
  }));
  const previewStyle = useAnimatedStyle(() => ({
    width: previewWidth,
    height: previewHeight,
    transform: [
      {translateX: offsetX * progress.get()},
      {translateY: offsetY * progress.get()},
      {scale: interpolate(progress.get(), [0, 1], [1, thumbnailScale])},
    ],
  }));

  return (
    <Animated.View style={[styles.clip, clipStyle]}>
      <Animated.View style={[styles.preview, previewStyle]}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: {position: 'absolute', overflow: 'hidden'},
  preview: {transformOrigin: 'left top'},
});
