import styled from 'styled-components/native';

import {formatSpacedCoordinates} from '@/domain/format/numbers';
import type {LocationFields} from '@/models/location';

import {AppText} from './AppText';
import {CategoryIcon} from './CategoryIcon';
import {DimensionBadge} from './DimensionBadge';
import {Column, JustifiedRow, Row} from './Stack';

interface LocationSummaryProps {
  location: Omit<LocationFields, 'biome' | 'notes'>;
  /** Short text below the dimension badge, such as a distance. */
  caption?: string;
}

/** The content of a location row. It has vertical padding only. */
export function LocationSummary({location, caption}: LocationSummaryProps) {
  const {name, category, dimension} = location;
  return (
    <Container $gap={12}>
      <CategoryIcon category={category} />
      <Column $fill $gap={1}>
        <JustifiedRow>
          <Column $fill>
            <AppText weight="semiBold" numberOfLines={2}>
              {name}
            </AppText>
          </Column>
          <DimensionBadge dimension={dimension} />
        </JustifiedRow>
        <JustifiedRow $wrap>
          <AppText variant="caption" color="secondaryText" isTabular>
            {formatSpacedCoordinates(location)}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="secondaryText">
              {caption}
            </AppText>
          )}
        </JustifiedRow>
      </Column>
    </Container>
  );
}

const Container = styled(Row)`
  padding: 12px 0;
`;
