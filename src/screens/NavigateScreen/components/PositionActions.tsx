import Keyboard from 'lucide-react-native/icons/keyboard';
import Move from 'lucide-react-native/icons/move';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import {memo} from 'react';

import {Button} from '@/components/Button';
import {Row} from '@/components/Stack';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import type {DispatchTripAction} from '../hooks/useTrip';

export type GuideOverlay = 'position' | 'route' | 'aiming';

interface PositionActionsProps {
  worldId: string;
  isLive: boolean;
  isAtPortal: boolean;
  hasPosition: boolean;
  dispatchAction: DispatchTripAction;
  onOpenOverlay: (overlay: GuideOverlay) => void;
  onOpenNudgePad: () => void;
}

/** The three ways to update the position. */
export const PositionActions = memo(
  ({
    worldId,
    isLive,
    isAtPortal,
    hasPosition,
    dispatchAction,
    onOpenOverlay,
    onOpenNudgePad,
  }: PositionActionsProps) => {
    const navigation = useAppNavigation();
    const isCompact = useIsCompactScreen();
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
      onPress: () =>
        navigation.navigate('Scan', {worldId, purpose: 'position'}),
    };
    const manualAction = hasPosition
      ? {label: 'Nudge', icon: Move, onPress: onOpenNudgePad}
      : {
          label: 'Type',
          icon: Keyboard,
          onPress: () => onOpenOverlay('position'),
        };
    const primaryAction = isLive || isAtPortal ? null : liveAction;

    return (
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
    );
  },
);
