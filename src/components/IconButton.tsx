import type {LucideIcon} from 'lucide-react-native';
import styled from 'styled-components/native';

import {MIN_TOUCH_SIZE} from '@/theme/metrics';
import type {ColorName} from '@/theme/themes';

import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  isDisabled,
}: IconButtonProps) {
  return (
    <Container
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      $background={background}>
      <Icon icon={icon} color={color} size={24} />
    </Container>
  );
}

const Container = styled(Touchable)<{$background?: ColorName}>`
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
  border-radius: ${MIN_TOUCH_SIZE / 2}px;
  background-color: ${({theme, $background}) => ($background ? theme.colors[$background] : 'transparent')};
`;
