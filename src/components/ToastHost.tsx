import {useAtom, useSetAtom, type WritableAtom} from 'jotai';
import {type PropsWithChildren, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import styled, {ThemeProvider} from 'styled-components/native';

import {undoDeletionsAtom, undoToastAtom} from '@/atoms/deleteLocation';
import {type Toast, TOAST_DURATION_MS, toastAtom} from '@/atoms/toast';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {BUTTON_HEIGHT, RADII, SCREEN_PADDING} from '@/theme/metrics';
import {darkTheme} from '@/theme/themes';

import {AppText} from './AppText';
import {Row} from './Stack';
import {TextButton} from './TextButton';

/** Displays the toasts above the main action of any screen. Undo is lowest, so that it never moves. */
export function ToastHost() {
  const undoDeletions = useSetAtom(undoDeletionsAtom);
  const bottom = useBottomPadding() + BUTTON_HEIGHT + 16;
  return (
    <ThemeProvider theme={darkTheme}>
      <Anchor style={{bottom}} pointerEvents="box-none">
        <TimedToast atom={toastAtom} />
        <TimedToast atom={undoToastAtom}>
          <TextButton label="Undo" onPress={undoDeletions} />
        </TimedToast>
      </Anchor>
    </ThemeProvider>
  );
}

interface TimedToastProps extends PropsWithChildren {
  atom: WritableAtom<Toast | null, [null], void>;
}

/** Displays the toast of `atom`, and clears it after `TOAST_DURATION_MS`. */
function TimedToast({atom, children}: TimedToastProps) {
  const [toast, setToast] = useAtom(atom);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, setToast]);

  if (toast === null) {
    return null;
  }
  return (
    <Container
      role="alert"
      $gap={12}
      pointerEvents={children ? 'auto' : 'none'}>
      <Message variant="secondary">{toast.message}</Message>
      {children}
    </Container>
  );
}

const Anchor = styled(KeyboardStickyView)`
  position: absolute;
  left: ${SCREEN_PADDING}px;
  right: ${SCREEN_PADDING}px;
  gap: 8px;
`;

const Container = styled(Row)`
  padding: 0 16px;
  border: 1px solid ${({theme}) => theme.colors.strongBorder};
  border-radius: ${RADII.button}px;
  background-color: ${({theme}) => theme.colors.border};
`;

const Message = styled(AppText)`
  flex: 1;
  padding: 14px 0;
`;
