import {useCallback, useState} from 'react';

import {TravelModeControl} from '@/components/TravelModeControl';
import type {Guidance} from '@/domain/guidance/guidance';
import type {Nudge} from '@/domain/guidance/nudgePosition';
import type {TravelMode} from '@/models/travelMode';

import {CrossPortalButton} from './CrossPortalButton';
import {CurrentStepCard} from './CurrentStepCard';
import {NudgePad} from './NudgePad';
import {type GuideOverlay, PositionActions} from './PositionActions';
import type {DispatchTripAction} from '../hooks/useTrip';

interface GuideControlsProps {
  worldId: string;
  guidance: Guidance;
  travelMode: TravelMode;
  dispatchAction: DispatchTripAction;
  onOpenOverlay: (overlay: GuideOverlay) => void;
}

/** The callbacks are memoized so that a position update does not re-render the buttons. */
export function GuideControls({
  guidance,
  travelMode,
  ...actionProps
}: GuideControlsProps) {
  const {dispatchAction, onOpenOverlay} = actionProps;
  const [isNudging, setIsNudging] = useState(false);
  const openNudgePad = useCallback(() => setIsNudging(true), []);
  const changeTravelMode = useCallback(
    (selectedMode: TravelMode) =>
      dispatchAction({type: 'travel-mode-changed', travelMode: selectedMode}),
    [dispatchAction],
  );
  const closeNudgePad = useCallback(() => setIsNudging(false), []);
  const applyNudge = useCallback(
    (nudge: Nudge) => dispatchAction({type: 'nudged', nudge}),
    [dispatchAction],
  );

  if (isNudging) {
    return <NudgePad onNudge={applyNudge} onClose={closeNudgePad} />;
  }

  const isAtPortal = guidance.kind === 'guiding' && guidance.isAtPortal;
  return (
    <>
      {guidance.kind === 'guiding' && (
        <CurrentStepCard
          guidance={guidance}
          onPress={() => onOpenOverlay('route')}
        />
      )}
      {isAtPortal ? (
        <CrossPortalButton
          guidance={guidance}
          variant="primary"
          onPress={() => dispatchAction({type: 'portal-crossed'})}
        />
      ) : (
        <TravelModeControl value={travelMode} onChange={changeTravelMode} />
      )}
      <PositionActions
        {...actionProps}
        isLive={guidance.trackingStatus !== 'off'}
        isAtPortal={isAtPortal}
        hasPosition={guidance.pose !== null}
        onOpenNudgePad={openNudgePad}
      />
    </>
  );
}
