import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme} from 'styled-components/native';

import type {ColorName} from '@/theme/themes';
import {
  FONTS,
  type FontWeight,
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses equal-width digits. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const {colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.shrinkable,
        TEXT_VARIANTS[variant],
        {color: colors[color], textAlign: align},
        weight && {fontFamily: FONTS[weight]},
        isTabular && styles.tabular,
        style,
        // iOS cannot shrink a fixed line height, and falls back to a 4 pt font.
        textProps.adjustsFontSizeToFit && {lineHeight: undefined},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  shrinkable: {flexShrink: 1},
  tabular: {fontVariant: ['tabular-nums']},
});
