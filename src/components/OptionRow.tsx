import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type {ReactNode} from 'react';

import {Icon} from './Icon';
import {ListRow} from './ListRow';

const SELECTED_ICONS = {radio: CircleCheck, checkbox: SquareCheck};
const UNSELECTED_ICONS = {radio: Circle, checkbox: Square};

interface OptionRowProps {
  title: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
}

export function OptionRow({
  isSelected,
  role = 'radio',
  ...rowProps
}: OptionRowProps) {
  const indicator = isSelected ? (
    <Icon icon={SELECTED_ICONS[role]} color="primary" />
  ) : (
    <Icon icon={UNSELECTED_ICONS[role]} color="secondaryText" />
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
