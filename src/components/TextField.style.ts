import styled, {type DefaultTheme} from 'styled-components/native';

import {RADII} from '@/theme/metrics';
import {FONTS, MAX_FONT_SCALE} from '@/theme/typography';

interface FrameProps {
  $isFocused: boolean;
  $hasError: boolean;
}

function getBorderColor({
  theme,
  $isFocused,
  $hasError,
}: FrameProps & {theme: DefaultTheme}) {
  if ($hasError) {
    return theme.colors.error;
  }
  return $isFocused ? theme.colors.primary : theme.colors.strongBorder;
}

export const Frame = styled.View<FrameProps>`
  flex-direction: row;
  align-items: center;
  border-radius: ${RADII.field}px;
  border-width: 1.5px;
  border-color: ${getBorderColor};
  background-color: ${({theme}) => theme.colors.surface};
`;

export const Input = styled.TextInput.attrs(({theme}) => ({
  placeholderTextColor: theme.colors.secondaryText,
  keyboardAppearance: theme.isDark ? 'dark' : 'light',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
}))`
  flex: 1;
  min-width: 0;
  min-height: ${({multiline}) => (multiline ? 96 : 49)}px;
  padding: 12px 14px;
  font-family: ${FONTS.medium};
  font-size: 16px;
  color: ${({theme}) => theme.colors.text};
`;
