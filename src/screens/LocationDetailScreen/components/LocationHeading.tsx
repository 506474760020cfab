import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {CategoryIcon} from '@/components/CategoryIcon';
import {DimensionBadge} from '@/components/DimensionBadge';
import {Column, JustifiedRow, Row} from '@/components/Stack';
import {CATEGORY_LABELS} from '@/models/category';
import type {Location} from '@/models/location';

import {useDistanceText} from '../useDistanceText';

export function LocationHeading({location}: {location: Location}) {
  const {name, category, dimension, biome} = location;
  const distanceText = useDistanceText(location);
  return (
    <Container $gap={12}>
      <CategoryIcon category={category} size={48} />
      <Column $fill $gap={2}>
        <JustifiedRow $gap={4} $wrap>
          <AppText role="heading" variant="title">
            {name}
          </AppText>
          <DimensionBadge dimension={dimension} />
        </JustifiedRow>
        <AppText variant="secondary" color="secondaryText">
          {[CATEGORY_LABELS[category], biome, distanceText]
            .filter(Boolean)
            .join(' · ')}
        </AppText>
      </Column>
    </Container>
  );
}

const Container = styled(Row)`
  align-items: flex-start;
`;
