import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Row} from '@/components/Stack';
import {formatCount, formatInteger} from '@/domain/format/numbers';
import type {ActiveGuidance} from '@/domain/guidance/guidance';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import type {TextVariant} from '@/theme/typography';

/** Returns the largest variant at which distanceText fits beside the compass. */
function getCompactDistanceVariant(distanceText: string): TextVariant {
  if (distanceText.length <= '999'.length) {
    return 'distance';
  }
  return distanceText.length <= '999,999'.length ? 'largeTitle' : 'title';
}

interface CueReadoutProps {
  guidance: ActiveGuidance;
  isCompact: boolean;
}

/** The turn cue and the distance, or at a portal the instruction to go through it. */
export function CueReadout({guidance, isCompact}: CueReadoutProps) {
  const portalStep = guidance.isAtPortal
    ? guidance.steps[guidance.currentStepIndex]
    : undefined;
  const cueText = portalStep?.title ?? guidance.cueText;
  const distanceText = formatInteger(guidance.legDistance);
  const isLive = guidance.trackingStatus !== 'off';

  // A live cue changes twice a second, so the rate-limited spoken cues replace it.
  useAnnouncement(isLive ? undefined : cueText);

  return (
    <Container>
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'largeTitle'}
        align="center">
        {cueText}
      </AppText>
      {portalStep ? (
        <AppText variant="secondary" color="secondaryText" align="center">
          {portalStep.caption}
        </AppText>
      ) : (
        <DistanceRow
          accessible
          aria-label={formatCount(guidance.legDistance, 'block')}
          $wrap>
          <AppText
            variant={
              isCompact ? getCompactDistanceVariant(distanceText) : 'distance'
            }
            isTabular
            allowFontScaling={false}>
            {distanceText}
          </AppText>
          <AppText color="secondaryText">
            {guidance.legDistance === 1 ? 'block' : 'blocks'}
          </AppText>
        </DistanceRow>
      )}
    </Container>
  );
}

const DistanceRow = styled(Row)`
  column-gap: 6px;
  align-items: baseline;
  justify-content: center;
`;

const Container = styled.View`
  flex-shrink: 1;
  min-width: 52%;
`;
