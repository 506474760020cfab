import styled from 'styled-components/native';

import {formatCount, formatInteger} from '@/domain/format/numbers';
import {SCREEN_PADDING} from '@/theme/metrics';

import {AppText} from './AppText';
import {JustifiedRow} from './Stack';
import {TextButton} from './TextButton';

interface FilterSummaryProps {
  matchCount: number;
  totalCount: number;
  onClear: () => void;
}

export function FilterSummary({
  matchCount,
  totalCount,
  onClear,
}: FilterSummaryProps) {
  return (
    <Container>
      <AppText aria-live="polite" variant="secondary" color="secondaryText">
        {formatInteger(matchCount)} of {formatCount(totalCount, 'location')}
      </AppText>
      <TextButton
        label="Clear"
        accessibilityLabel="Clear filters"
        onPress={onClear}
      />
    </Container>
  );
}

const Container = styled(JustifiedRow)`
  gap: 8px;
  padding: 0 ${SCREEN_PADDING + 4}px;
`;
