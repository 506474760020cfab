import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import {IconButton} from '@/components/IconButton';
import {ListCard} from '@/components/ListCard';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {SegmentedControl} from '@/components/SegmentedControl';
import {Column, Row} from '@/components/Stack';
import {MAX_ARRIVAL_RADIUS, MIN_ARRIVAL_RADIUS} from '@/models/settings';

import * as S from '../SettingsScreen.style';

const RADIUS_PRESETS = [MIN_ARRIVAL_RADIUS, 8, 16, 32, MAX_ARRIVAL_RADIUS].map(
  value => ({value, label: String(value)}),
);

interface ArrivalRadiusProps {
  arrivalRadius: number;
  onChange: (arrivalRadius: number) => void;
}

function RadiusStepper({arrivalRadius, onChange}: ArrivalRadiusProps) {
  return (
    <Row>
      <IconButton
        icon={Minus}
        label="Decrease arrival radius"
        background="fill"
        isDisabled={arrivalRadius <= MIN_ARRIVAL_RADIUS}
        onPress={() => onChange(arrivalRadius - 1)}
      />
      <S.RadiusValue
        aria-live="polite"
        variant="headline"
        align="center"
        isTabular>
        {arrivalRadius}
      </S.RadiusValue>
      <IconButton
        icon={Plus}
        label="Increase arrival radius"
        background="fill"
        isDisabled={arrivalRadius >= MAX_ARRIVAL_RADIUS}
        onPress={() => onChange(arrivalRadius + 1)}
      />
    </Row>
  );
}

export function DistanceSection({arrivalRadius, onChange}: ArrivalRadiusProps) {
  return (
    <Section label="Distance">
      <ListCard>
        <Column>
          <ListRow
            title="Arrival radius"
            subtitle={`Within ${arrivalRadius} blocks`}
            trailing={
              <RadiusStepper
                arrivalRadius={arrivalRadius}
                onChange={onChange}
              />
            }
          />
          <S.RowDetail>
            <SegmentedControl
              label="Arrival radius in blocks"
              options={RADIUS_PRESETS}
              value={arrivalRadius}
              onChange={onChange}
            />
          </S.RowDetail>
        </Column>
        <ListRow title="Distance unit" value="Blocks" />
      </ListCard>
    </Section>
  );
}
