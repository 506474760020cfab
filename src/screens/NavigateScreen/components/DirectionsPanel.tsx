import {AppText} from '@/components/AppText';
import {Column, Row} from '@/components/Stack';
import type {ActiveGuidance} from '@/domain/guidance/guidance';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {CATEGORY_STYLES} from '@/theme/categoryStyles';
import type {GuideTheme} from '@/theme/guideThemes';

import {Compass} from './compass/Compass';
import {CueReadout} from './CueReadout';
import {GuideBody} from './GuideBody';
import {SquareArea} from './SquareArea';
import {StatusEmblem} from './StatusEmblem';
import {TripStatistics} from './TripStatistics';

interface DirectionsPanelProps {
  guidance: ActiveGuidance;
  theme: GuideTheme;
  isAnimated: boolean;
}

function getPositionWarning({
  trackingStatus,
  isPoseStale,
}: ActiveGuidance): string | null {
  if (trackingStatus === 'lost') {
    return 'Tracking lost. Check the camera’s aim.';
  }
  return isPoseStale
    ? 'This position is old. Update it if you’ve moved.'
    : null;
}

export function DirectionsPanel({
  guidance,
  theme,
  isAnimated,
}: DirectionsPanelProps) {
  const isCompact = useIsCompactScreen();
  const CompassLayout = isCompact ? Row : Column;
  const positionWarning = getPositionWarning(guidance);
  const {
    arrowDeg,
    headingDeg,
    isAtPortal,
    facingHint,
    directionName,
    axisText,
  } = guidance;
  return (
    <GuideBody>
      <CompassLayout $fill $gap={8}>
        <SquareArea>
          {isAtPortal ? (
            <StatusEmblem
              icon={CATEGORY_STYLES.portal.icon}
              iconColor="white"
              discColor={CATEGORY_STYLES.portal.color}
            />
          ) : (
            <Compass
              arrowDeg={arrowDeg}
              headingDeg={headingDeg}
              arrowColor={theme.arrowColor}
              isAnimated={isAnimated}
              isStale={positionWarning !== null}
            />
          )}
        </SquareArea>
        <CueReadout guidance={guidance} isCompact={isCompact} />
      </CompassLayout>
      <TripStatistics guidance={guidance} />
      <Column $gap={2}>
        {!isAtPortal && (
          <AppText
            variant={isCompact ? 'caption' : 'secondary'}
            color="secondaryText"
            align="center">
            {`${directionName} · ${axisText}`}
          </AppText>
        )}
        {!isAtPortal && facingHint !== null && (
          <AppText variant="caption" color="secondaryText" align="center">
            {positionWarning ? 'North is up.' : `North is up. ${facingHint}.`}
          </AppText>
        )}
        {positionWarning !== null && (
          <AppText
            role="alert"
            variant="caption"
            color="warning"
            align="center">
            {positionWarning}
          </AppText>
        )}
      </Column>
    </GuideBody>
  );
}
