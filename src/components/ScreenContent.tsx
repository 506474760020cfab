import type {PropsWithChildren, Ref} from 'react';
import {StyleSheet} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import {useBottomPadding} from '@/hooks/useBottomPadding';
import {BUTTON_HEIGHT, SCREEN_PADDING} from '@/theme/metrics';

/** Clears the `ScreenFooter` above the keyboard and leaves room for a field error. */
const FOCUSED_FIELD_OFFSET = BUTTON_HEIGHT + 72;

interface ScreenContentProps extends PropsWithChildren {
  gap?: number;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** The scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScreenContent({children, gap = 16, ref}: ScreenContentProps) {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, {gap, paddingBottom}]}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_PADDING, paddingTop: 4},
});
