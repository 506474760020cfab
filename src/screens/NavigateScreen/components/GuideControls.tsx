import Keyboard from 'lucide-react-native/icons/keyboard';
import Move from 'lucide-react-native/icons/move';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import {useState} from 'react';

import {Button} from '@/components/Button';
import {Row} from '@/components/Stack';
import {TravelModeControl} from '@/components/TravelModeControl';
import type {Guidance} from '@/domain/guidance/guidance';
import {nudgePosition} from '@/domain/guidance/nudgePosition';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import type {TravelMode} from '@/models/travelMode';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {CrossPortalButton} from './CrossPortalButton';
import {CurrentStepCard} from './CurrentStepCard';
import {NudgePad} from './NudgePad';
import type {DispatchTripAction} from '../hooks/useTrip';

export type GuideOverlay = 'position' | 'route' | 'aiming';

interface GuideControlsProps {
  worldId: string;
  guidance: Guidance;
  travelMode: TravelMode;
  dispatchAction: DispatchTripAction;
  onOpenOverlay: (overlay: GuideOverlay) => void;
}

export function GuideControls({
  worldId,
  guidance,
  travelMode,
  dispatchAction,
  onOpenOverlay,
}: GuideControlsProps) {
  const navigation = useAppNavigation();
  const isCompact = useIsCompactScreen();
  const [isNudging, setIsNudging] = useState(false);
  const {pose} = guidance;

  if (isNudging && pose) {
    return (
      <NudgePad
        onNudge={nudge =>
          dispatchAction({
            type: 'position-set',
            source: 'nudge',
            pose: nudgePosition(pose, nudge),
          })
        }
        onClose={() => setIsNudging(false)}
      />
    );
  }

  const isLive = guidance.trackingStatus !== 'off';
  const isAtPortal = guidance.kind === 'guiding' && guidance.isAtPortal;
  const liveAction = isLive
    ? {
        label: 'Stop live',
        icon: VideoOff,
        onPress: () => dispatchAction({type: 'live-stopped'}),
      }
    : {label: 'Go live', icon: Video, onPress: () => onOpenOverlay('aiming')};
  const scanAction = {
    label: 'Scan',
    icon: ScanLine,
    onPress: () => navigation.navigate('Scan', {worldId, purpose: 'position'}),
  };
  const manualAction = pose
    ? {label: 'Nudge', icon: Move, onPress: () => setIsNudging(true)}
    : {label: 'Type', icon: Keyboard, onPress: () => onOpenOverlay('position')};
  const primaryAction = isLive || isAtPortal ? null : liveAction;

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
        <TravelModeControl
          value={travelMode}
          onChange={selectedMode =>
            dispatchAction({
              type: 'travel-mode-changed',
              travelMode: selectedMode,
            })
          }
        />
      )}
      <Row $gap={8}>
        {[liveAction, scanAction, manualAction].map(action => (
          <Button
            key={action.label}
            {...action}
            icon={isCompact ? undefined : action.icon}
            variant={action === primaryAction ? 'primary' : 'secondary'}
            isFlexible
          />
        ))}
      </Row>
    </>
  );
}
