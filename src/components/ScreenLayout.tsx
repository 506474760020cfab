import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';

/** The root of every screen: background, top safe area and status bar style. */
export function ScreenLayout({children}: PropsWithChildren) {
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ScreenBackground style={{paddingTop: insets.top}}>
      {isFocused && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      {children}
    </ScreenBackground>
  );
}

export const ScreenBackground = styled.View`
  flex: 1;
  background-color: ${({theme}) => theme.colors.background};
`;
