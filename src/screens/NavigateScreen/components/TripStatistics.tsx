import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Column, Row} from '@/components/Stack';
import type {ActiveGuidance} from '@/domain/guidance/guidance';

function Statistic({value, label}: {value: string; label: string}) {
  return (
    <Column accessible aria-label={`${value} ${label}`}>
      <Value variant="headline" align="center" isTabular>
        {value}
      </Value>
      <AppText variant="caption" color="secondaryText" align="center">
        {label}
      </AppText>
    </Column>
  );
}

export function TripStatistics({guidance}: {guidance: ActiveGuidance}) {
  const {etaText, isEtaMeasured, facingToHoldText, heightText, isAtPortal} =
    guidance;
  return (
    <Container $gap={8} $wrap>
      <Statistic
        value={etaText}
        label={isEtaMeasured ? 'at your speed' : 'time left'}
      />
      {facingToHoldText !== null && !isAtPortal && (
        <Statistic value={facingToHoldText} label="facing to hold" />
      )}
      <Statistic value={heightText} label="height" />
    </Container>
  );
}

const Container = styled(Row)`
  justify-content: space-evenly;
`;

const Value = styled(AppText)`
  min-width: 80px;
  font-size: 18px;
`;
