import type {LucideIcon} from 'lucide-react-native';
import styled, {useTheme} from 'styled-components/native';

import {MIN_TOUCH_SIZE} from '@/theme/metrics';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  iconColor?: string;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon: Glyph,
  iconColor,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps) {
  const {colors} = useTheme();
  const color = isSelected ? 'primary' : 'text';
  return (
    <TouchArea
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}>
      <Pill $isSelected={isSelected}>
        {Glyph && <Glyph color={iconColor ?? colors[color]} size={16} />}
        <Label color={color} numberOfLines={1}>
          {label}
        </Label>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={15} />}
      </Pill>
    </TouchArea>
  );
}

const TouchArea = styled(Touchable)`
  max-width: 100%;
  min-height: ${MIN_TOUCH_SIZE}px;
  justify-content: center;
`;

const Pill = styled.View<{$isSelected: boolean}>`
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: 36px;
  padding: 0 11px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 4px;
  border-radius: 999px;
  border-width: 1px;
  border-color: ${({theme, $isSelected}) => ($isSelected ? theme.colors.primary : theme.colors.border)};
  background-color: ${({theme, $isSelected}) => ($isSelected ? theme.colors.primaryContainer : theme.colors.surface)};
`;

const Label = styled(AppText)`
  font-size: 14px;
`;
