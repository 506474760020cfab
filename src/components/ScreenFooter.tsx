import type {PropsWithChildren} from 'react';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import styled from 'styled-components/native';

import {useBottomPadding} from '@/hooks/useBottomPadding';
import {SCREEN_PADDING} from '@/theme/metrics';

const SPACING = 8;

/** The main actions of a screen, above the home indicator or the keyboard. */
export function ScreenFooter({children}: PropsWithChildren) {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardStickyView offset={{opened: paddingBottom - SPACING}}>
      <Container style={{paddingBottom}}>{children}</Container>
    </KeyboardStickyView>
  );
}

const Container = styled.View`
  padding: ${SPACING}px ${SCREEN_PADDING}px;
  gap: ${SPACING}px;
  background-color: ${({theme}) => theme.colors.background};
`;
