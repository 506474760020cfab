import type {LucideIcon} from 'lucide-react-native';
import styled, {useTheme} from 'styled-components/native';

import {type Tone, TONES} from '@/theme/tones';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  /** Replaces the tone with a white icon on this color. */
  solidColor?: string;
  size?: number;
}

export function IconCircle({
  icon: Glyph,
  tone = 'primary',
  solidColor,
  size = 40,
}: IconCircleProps) {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <Circle aria-hidden $size={size} $color={solidColor ?? colors[background]}>
      <Glyph
        color={solidColor ? 'white' : colors[foreground]}
        size={size / 2}
      />
    </Circle>
  );
}

const Circle = styled.View<{$size: number; $color: string}>`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  border-radius: ${({$size}) => $size / 2}px;
  background-color: ${({$color}) => $color};
  align-items: center;
  justify-content: center;
`;
