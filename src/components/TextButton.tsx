import type {LucideIcon} from 'lucide-react-native';
import styled from 'styled-components/native';

import {MIN_TOUCH_SIZE} from '@/theme/metrics';
import type {ColorName} from '@/theme/themes';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorName;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  accessibilityLabel = label,
}: TextButtonProps) {
  return (
    <Container aria-label={accessibilityLabel} onPress={() => onPress()}>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText variant="secondary" weight="semiBold" color={color}>
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled(Touchable)`
  min-width: ${MIN_TOUCH_SIZE}px;
  min-height: ${MIN_TOUCH_SIZE}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
`;
