import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {CategoryIcon} from '@/components/CategoryIcon';
import {DimensionBadge} from '@/components/DimensionBadge';
import {Column, Row} from '@/components/Stack';
import {CATEGORY_LABELS} from '@/models/category';
import type {Location} from '@/models/location';

import {useDistanceText} from '../useDistanceText';

export function LocationHeading({location}: {location: Location}) {
  const {name, category, dimension, biome} = location;
  const distanceText = useDistanceText(location);
  return (
    <Row $gap={12}>
      <CategoryIcon category={category} size={48} />
      <Column $fill $gap={1}>
        <TitleRow $wrap>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <DimensionBadge dimension={dimension} />
        </TitleRow>
        <AppText variant="secondary" color="secondaryText">
          {[CATEGORY_LABELS[category], biome, distanceText]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </Column>
    </Row>
  );
}

const TitleRow = styled(Row)`
  gap: 2px;
  column-gap: 8px;
  justify-content: space-between;
`;
