import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {SHADOWS} from '@/theme/shadows';

import * as S from './BottomSheet.style';

const DISMISS_DRAG_DISTANCE = 80;

export interface SheetPanelProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  subtitle?: string;
  /** An icon before the title. */
  leading?: ReactNode;
  onLayout?: ViewProps['onLayout'];
  /** Fixed content between the title and the scrolling body. */
  header?: ReactNode;
  /** Fixed actions below the scrolling body. */
  footer?: ReactNode;
  /** Keeps a constant height while a search changes the length of the body. */
  isFullHeight?: boolean;
}

/** The visible part of a `BottomSheet`. Dragging its title down closes it. */
export function SheetPanel({
  title,
  onClose,
  subtitle,
  leading,
  onLayout,
  header,
  footer,
  isFullHeight,
  children,
}: SheetPanelProps) {
  useAnnouncement(title);
  const marginTop = useSafeAreaInsets().top + 8;
  const paddingBottom = useBottomPadding();
  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{translateY: dragDistance.get()}],
  }));
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => dragDistance.set(Math.max(0, event.translationY)),
    onDeactivate: () => {
      if (dragDistance.get() > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withTiming(0));
    },
  });

  return (
    <S.Panel
      role="dialog"
      aria-label={title}
      onLayout={onLayout}
      $isFullHeight={isFullHeight}
      style={[SHADOWS.sheet, {marginTop, paddingBottom}, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <S.Handle />
          <S.TitleRow $gap={12}>
            {leading}
            <S.Heading>
              <AppText role="heading" variant="title" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="caption" color="secondaryText">
                  {subtitle}
                </AppText>
              )}
            </S.Heading>
            <IconButton
              icon={X}
              label="Dismiss"
              color="secondaryText"
              onPress={onClose}
            />
          </S.TitleRow>
        </View>
      </GestureDetector>
      {header}
      <S.Body>{children}</S.Body>
      {footer}
    </S.Panel>
  );
}
