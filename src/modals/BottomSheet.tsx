import {memo, useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';

import * as S from './BottomSheet.style';
import {SheetPanel, type SheetPanelProps} from './SheetPanel';

const ANIMATION_DURATION_MS = 220;

export interface SheetVisibilityProps {
  isVisible: boolean;
  onClose: () => void;
}

interface BottomSheetProps extends SheetPanelProps, SheetVisibilityProps {
  /** False leaves the screen behind the sheet undimmed and interactive. */
  hasBackdrop?: boolean;
}

/** Skips updates during the exit animation, so the last visible content slides out. */
const RetainedPanel = memo<BottomSheetProps>(
  SheetPanel,
  (_previousProps, nextProps) => !nextProps.isVisible,
);

/**
 * Must be a direct child of `ScreenLayout`, because it covers its parent.
 * It is not a native modal: while one of those is closing, iOS refuses to
 * present another sheet, a picker or the share sheet.
 */
export function BottomSheet(props: BottomSheetProps) {
  const {isVisible, onClose, hasBackdrop = true} = props;
  // react-native-animatable replaces a duration of 0 with its 1 s default.
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;

  // A passive effect would also dismiss the keyboard of the screen that the sheet opens.
  useLayoutEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      return () => Keyboard.dismiss();
    }
  }, [isVisible]);

  return (
    <S.Overlay
      accessibilityViewIsModal={isVisible && hasBackdrop}
      onAccessibilityEscape={onClose}
      aria-hidden={!isVisible}
      pointerEvents={isVisible ? 'box-none' : 'none'}>
      <Modal
        style={S.modalStyle}
        isVisible={isVisible}
        coverScreen={false}
        hasBackdrop={hasBackdrop}
        backdropOpacity={0.5}
        animationInTiming={durationMs}
        animationOutTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropTransitionOutTiming={durationMs}
        useNativeDriver
        customBackdrop={
          <S.Backdrop aria-hidden tabIndex={-1} onPress={onClose} />
        }
        onBackButtonPress={onClose}>
        <S.KeyboardContainer behavior="padding" pointerEvents="box-none">
          <RetainedPanel {...props} />
        </S.KeyboardContainer>
      </Modal>
    </S.Overlay>
  );
}
