import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import styled from 'styled-components/native';

import {Icon} from './Icon';
import {ListRow} from './ListRow';

const INDICATOR_RADII = {radio: 11, checkbox: 6};

interface OptionRowProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  subtitle?: string;
  leading?: ReactNode;
}

export function OptionRow({
  isSelected,
  role = 'radio',
  ...rowProps
}: OptionRowProps) {
  const indicator = (
    <Indicator $isSelected={isSelected} $radius={INDICATOR_RADII[role]}>
      {isSelected && <Icon icon={Check} color="onPrimary" size={16} />}
    </Indicator>
  );
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      trailing={indicator}
    />
  );
}

const Indicator = styled.View<{$isSelected: boolean; $radius: number}>`
  width: 22px;
  height: 22px;
  align-items: center;
  justify-content: center;
  border-radius: ${({$radius}) => $radius}px;
  border-width: ${({$isSelected}) => ($isSelected ? 0 : 1.5)}px;
  border-color: ${({theme}) => theme.colors.secondaryText};
  background-color: ${({theme, $isSelected}) => ($isSelected ? theme.colors.primary : 'transparent')};
`;
