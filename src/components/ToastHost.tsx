import {useAtom} from 'jotai';
import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import styled, {ThemeProvider} from 'styled-components/native';

import {TOAST_DURATION_MS, toastAtom} from '@/atoms/toast';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {BUTTON_HEIGHT, RADII, SCREEN_PADDING} from '@/theme/metrics';
import {darkTheme} from '@/theme/themes';

import {AppText} from './AppText';
import {Row} from './Stack';
import {TextButton} from './TextButton';

/** Displays the current toast above the main action of any screen. */
export function ToastHost() {
  const [toast, setToast] = useAtom(toastAtom);
  const bottom = useBottomPadding() + BUTTON_HEIGHT + 16;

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
  const {message, action} = toast;
  return (
    <ThemeProvider theme={darkTheme}>
      <Anchor style={{bottom}} pointerEvents={action ? 'auto' : 'none'}>
        <Container role="alert" $gap={12}>
          <Message variant="secondary">{message}</Message>
          {action && (
            <TextButton
              label={action.label}
              onPress={() => {
                setToast(null);
                action.onPress();
              }}
            />
          )}
        </Container>
      </Anchor>
    </ThemeProvider>
  );
}

const Anchor = styled(KeyboardStickyView)`
  position: absolute;
  left: ${SCREEN_PADDING}px;
  right: ${SCREEN_PADDING}px;
`;

const Container = styled(Row)`
  padding: 0 16px;
  border-radius: ${RADII.button}px;
  background-color: ${({theme}) => theme.colors.border};
`;

const Message = styled(AppText)`
  flex: 1;
  padding: 14px 0;
`;
