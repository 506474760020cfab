import {memo, useCallback, useState} from 'react';
import {ThemeProvider} from 'styled-components/native';

import {ScreenLayout} from '@/components/ScreenLayout';
import {getGuidance} from '@/domain/guidance/getGuidance';
import type {Guidance} from '@/domain/guidance/guidance';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {PositionEditorSheet} from '@/modals/PositionEditorSheet';
import type {Location} from '@/models/location';
import {GUIDE_THEMES, type GuideThemeName} from '@/theme/guideThemes';
import {darkTheme} from '@/theme/themes';

import {useActiveTripPersistence} from '../hooks/useActiveTripPersistence';
import {usePositionSync} from '../hooks/usePositionSync';
import {useTrip} from '../hooks/useTrip';
import * as S from '../NavigateScreen.style';
import {ArrivalActions} from './ArrivalActions';
import {DirectionsPanel} from './DirectionsPanel';
import {GuideControls} from './GuideControls';
import {GuideHeader} from './GuideHeader';
import {IdleDimmer} from './IdleDimmer';
import {LiveTracking} from './live/LiveTracking';
import type {GuideOverlay} from './PositionActions';
import {PositionCard} from './PositionCard';
import {RouteSheet} from './RouteSheet';
import {StatusPanel} from './StatusPanel';

const MemoizedPositionEditorSheet = memo(PositionEditorSheet);

function getThemeName(guidance: Guidance, isLowPower: boolean): GuideThemeName {
  if (guidance.kind === 'arrived') {
    return 'arrived';
  }
  return isLowPower ? 'lowPower' : (guidance.pose?.dimension ?? 'overworld');
}

export function Guide({
  target,
  isLowPower,
}: {
  target: Location;
  isLowPower: boolean;
}) {
  const {worldId} = target;
  const {trip, dispatchAction} = useTrip(target);
  usePositionSync(worldId, trip, dispatchAction);
  useActiveTripPersistence(trip);
  const paddingBottom = useBottomPadding();
  const [overlay, setOverlay] = useState<GuideOverlay | null>(null);
  const [cardCenterY, setCardCenterY] = useState(0);
  const closeOverlay = useCallback(() => setOverlay(null), []);
  const guidance = getGuidance(trip);
  const theme = GUIDE_THEMES[getThemeName(guidance, isLowPower)];
  const isAiming = overlay === 'aiming' && !trip.hasArrived;

  return (
    <ThemeProvider theme={theme}>
      <IdleDimmer
        isEnabled={isLowPower && !trip.hasArrived && overlay === null}>
        <ScreenLayout>
          <GuideHeader title={target.name} />
          <S.Section
            onLayout={({nativeEvent: {layout}}) =>
              setCardCenterY(layout.y + layout.height / 2)
            }>
            <PositionCard
              guidance={guidance}
              isLowPower={isLowPower}
              onEdit={() => setOverlay('position')}
              onAimCamera={() => setOverlay('aiming')}
            />
          </S.Section>
          {guidance.kind === 'guiding' ? (
            <DirectionsPanel
              guidance={guidance}
              theme={theme}
              isAnimated={!isLowPower}
            />
          ) : (
            <StatusPanel guidance={guidance} theme={theme} />
          )}
          <S.Section style={{paddingBottom}}>
            {trip.hasArrived ? (
              <ArrivalActions locationId={target.id} />
            ) : (
              <GuideControls
                worldId={worldId}
                guidance={guidance}
                travelMode={trip.travelMode}
                dispatchAction={dispatchAction}
                onOpenOverlay={setOverlay}
              />
            )}
          </S.Section>
          <ThemeProvider theme={darkTheme}>
            {(isAiming || guidance.trackingStatus !== 'off') && (
              <LiveTracking
                trip={trip}
                isAiming={isAiming}
                isLowPower={isLowPower}
                thumbnailCenterY={cardCenterY}
                dispatchAction={dispatchAction}
                onCloseAiming={closeOverlay}
                onManualEntry={() => setOverlay('position')}
              />
            )}
            {guidance.kind === 'guiding' && (
              <RouteSheet
                target={target}
                guidance={guidance}
                dispatchAction={dispatchAction}
                isVisible={overlay === 'route'}
                onClose={closeOverlay}
              />
            )}
            <MemoizedPositionEditorSheet
              worldId={worldId}
              isVisible={overlay === 'position'}
              onClose={closeOverlay}
            />
          </ThemeProvider>
        </ScreenLayout>
      </IdleDimmer>
    </ThemeProvider>
  );
}
