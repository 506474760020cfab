import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {useTheme} from 'styled-components/native';

import type {ColorName} from '@/theme/themes';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** A decorative icon in a theme color. */
export function Icon({icon: Glyph, color = 'text', size = 22}: IconProps) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
