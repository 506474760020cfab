import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';

import {BUTTON_HEIGHT, RADII} from '@/theme/metrics';
import type {ColorName} from '@/theme/themes';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'fill', foreground: 'text'},
  destructive: {background: 'error', foreground: 'onPrimary'},
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Shares the width of a `Row` with its siblings. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  isFlexible = false,
}: ButtonProps) {
  const {colors} = useTheme();
  const {background, foreground} = VARIANT_COLORS[variant];
  return (
    <Container
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      $background={background}
      $isFlexible={isFlexible}>
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} color={foreground} size={20} />}
      <AppText variant="headline" color={foreground} align="center">
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled(Touchable)<{
  $background: ColorName;
  $isFlexible: boolean;
}>`
  ${({$isFlexible}) => $isFlexible && 'flex-grow: 1; flex-shrink: 1;'}
  min-height: ${BUTTON_HEIGHT}px;
  padding: 8px 12px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border-radius: ${RADII.button}px;
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;
