import type {LucideIcon} from 'lucide-react-native';
import styled from 'styled-components/native';

import {MIN_TOUCH_SIZE, RADII} from '@/theme/metrics';

import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly {value: Value; label: string; icon?: LucideIcon}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <Track role="radiogroup" aria-label={label}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onSelectedSegment' : 'secondaryText';
        return (
          <Segment
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{top: TRACK_PADDING, bottom: TRACK_PADDING}}
            onPress={() => onChange(option.value)}
            $isSelected={isSelected}>
            {option.icon && <Icon icon={option.icon} color={color} size={16} />}
            <Label
              color={color}
              weight={isSelected ? 'semiBold' : 'medium'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {option.label}
            </Label>
          </Segment>
        );
      })}
    </Track>
  );
}

const Track = styled.View`
  padding: ${TRACK_PADDING}px;
  flex-direction: row;
  border-radius: ${RADII.field}px;
  background-color: ${({theme}) => theme.colors.fill};
`;

const Segment = styled(Touchable)<{$isSelected: boolean}>`
  flex: 1;
  min-height: ${MIN_TOUCH_SIZE - 2 * TRACK_PADDING}px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 4px;
  border-radius: ${RADII.field - TRACK_PADDING}px;
  background-color: ${({theme, $isSelected}) => ($isSelected ? theme.colors.selectedSegment : 'transparent')};
`;

const Label = styled(AppText)`
  font-size: 14px;
`;
