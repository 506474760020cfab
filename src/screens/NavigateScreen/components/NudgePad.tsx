import type {LucideIcon} from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {Fragment, memo, useState} from 'react';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {SectionLabel} from '@/components/Section';
import {SegmentedControl} from '@/components/SegmentedControl';
import {Column, Row} from '@/components/Stack';
import {TextButton} from '@/components/TextButton';
import {Touchable} from '@/components/Touchable';
import type {Nudge} from '@/domain/guidance/nudgePosition';
import {AXES} from '@/models/coordinates';
import {MIN_TOUCH_SIZE, RADII} from '@/theme/metrics';

const STEP_DISTANCES = [1, 10, 100] as const;
const STEP_OPTIONS = STEP_DISTANCES.map(value => ({
  value,
  label: String(value),
}));
const TURN_DEG_BY_STEP = {1: 5, 10: 15, 100: 90};

interface NudgeKeyProps {
  label: string;
  accessibilityLabel: string;
  icon?: LucideIcon;
  onPress: () => void;
}

function NudgeKey({label, accessibilityLabel, icon, onPress}: NudgeKeyProps) {
  return (
    <Key aria-label={accessibilityLabel} onPress={onPress}>
      {icon && <Icon icon={icon} size={20} />}
      <AppText
        variant={icon ? 'caption' : 'body'}
        weight="semiBold"
        align="center">
        {label}
      </AppText>
    </Key>
  );
}

interface NudgePadProps {
  onNudge: (nudge: Nudge) => void;
  onClose: () => void;
}

export const NudgePad = memo(({onNudge, onClose}: NudgePadProps) => {
  const [distance, setDistance] = useState<(typeof STEP_DISTANCES)[number]>(10);
  const angleDeg = TURN_DEG_BY_STEP[distance];
  return (
    <Column $gap={4}>
      <Row $gap={4}>
        <NudgeKey
          icon={RotateCcw}
          label={`Left ${angleDeg}°`}
          accessibilityLabel={`Turn left ${angleDeg} degrees`}
          onPress={() => onNudge({kind: 'turn', angleDeg: -angleDeg})}
        />
        <NudgeKey
          icon={ArrowUp}
          label="Forward"
          accessibilityLabel={`Forward ${distance}`}
          onPress={() => onNudge({kind: 'forward', distance})}
        />
        <NudgeKey
          icon={ArrowDown}
          label="Back"
          accessibilityLabel={`Back ${distance}`}
          onPress={() => onNudge({kind: 'forward', distance: -distance})}
        />
        <NudgeKey
          icon={RotateCw}
          label={`Right ${angleDeg}°`}
          accessibilityLabel={`Turn right ${angleDeg} degrees`}
          onPress={() => onNudge({kind: 'turn', angleDeg})}
        />
      </Row>
      <Row $gap={4}>
        {AXES.map(axis => {
          const axisLabel = axis.toUpperCase();
          return (
            <Fragment key={axis}>
              <NudgeKey
                label={`${axisLabel} −`}
                accessibilityLabel={`${axisLabel} down ${distance}`}
                onPress={() =>
                  onNudge({kind: 'axis', axis, distance: -distance})
                }
              />
              <NudgeKey
                label={`${axisLabel} +`}
                accessibilityLabel={`${axisLabel} up ${distance}`}
                onPress={() => onNudge({kind: 'axis', axis, distance})}
              />
            </Fragment>
          );
        })}
      </Row>
      <StepRow $gap={12}>
        <SectionLabel>Blocks</SectionLabel>
        <Column $fill>
          <SegmentedControl
            label="Blocks per tap"
            options={STEP_OPTIONS}
            value={distance}
            onChange={setDistance}
          />
        </Column>
        <TextButton label="Done" onPress={onClose} />
      </StepRow>
    </Column>
  );
});

const Key = styled(Touchable)`
  flex: 1;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 9px 0;
  align-items: center;
  justify-content: center;
  gap: 2px;
  border-radius: ${RADII.field}px;
  background-color: ${({theme}) => theme.colors.fill};
`;

const StepRow = styled(Row)`
  padding: 4px 4px 0;
`;
