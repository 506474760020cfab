import {Chip} from '@/components/Chip';
import {FieldError} from '@/components/FieldError';
import {Section} from '@/components/Section';
import {SegmentedControl} from '@/components/SegmentedControl';
import {SignedNumberInput} from '@/components/SignedNumberInput';
import {Column, Row} from '@/components/Stack';
import {
  COMPASS_DIRECTIONS,
  getCompassDirection,
} from '@/domain/guidance/compassDirections';
import {formatYaw} from '@/domain/guidance/text/directionText';

import {facingTextSchema} from './positionFormSchema';

const DIRECTION_OPTIONS = COMPASS_DIRECTIONS.map(({abbreviation, yawDeg}) => ({
  label: abbreviation,
  value: formatYaw(yawDeg),
}));

interface FacingFieldProps {
  value: string;
  errorMessage: string | undefined;
  onChange: (text: string) => void;
}

export function FacingField({value, errorMessage, onChange}: FacingFieldProps) {
  const facingDeg = facingTextSchema.safeParse(value).data ?? null;
  const nearestDirection =
    facingDeg === null ? '' : formatYaw(getCompassDirection(facingDeg).yawDeg);
  return (
    <Section label="Facing">
      <SegmentedControl
        label="Compass direction"
        options={DIRECTION_OPTIONS}
        value={nearestDirection}
        onChange={onChange}
      />
      <Row $gap={8}>
        <Column $fill>
          <SignedNumberInput
            label="F3 number"
            value={value}
            hasError={errorMessage !== undefined}
            onChangeText={onChange}
          />
        </Column>
        <Chip
          role="radio"
          label="Unknown"
          isSelected={value === ''}
          onPress={() => onChange('')}
        />
      </Row>
      <FieldError message={errorMessage} />
    </Section>
  );
}
