import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import {formatCoordinates} from '@/domain/format/numbers';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {DIMENSION_LABELS} from '@/models/dimension';
import type {PlayerPosition} from '@/models/playerPosition';

import {Notice} from './Notice';
import {TextButton} from './TextButton';

interface PositionBannerProps {
  position: PlayerPosition | null;
  onEdit: () => void;
}

export function PositionBanner({position, onEdit}: PositionBannerProps) {
  const separator = useIsCompactScreen() ? '\n' : ' · ';
  return (
    <Notice
      icon={position ? LocateFixed : Locate}
      message={
        position
          ? `You: ${formatCoordinates(position)}${separator}${DIMENSION_LABELS[position.dimension]}`
          : 'Add your position to see distances'
      }
      trailing={
        <TextButton
          label={position ? 'Update' : 'Set'}
          accessibilityLabel={
            position ? 'Update position' : 'Set your position'
          }
          onPress={onEdit}
        />
      }
    />
  );
}
