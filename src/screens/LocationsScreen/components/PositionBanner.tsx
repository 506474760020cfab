import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';

import {Notice} from '@/components/Notice';
import {TextButton} from '@/components/TextButton';
import {formatCoordinates} from '@/domain/format/numbers';
import {DIMENSION_LABELS} from '@/models/dimension';
import type {PlayerPosition} from '@/models/playerPosition';

import * as S from '../LocationsScreen.style';

interface PositionBannerProps {
  position: PlayerPosition | null;
  onEdit: () => void;
}

export function PositionBanner({position, onEdit}: PositionBannerProps) {
  const actionLabel = position ? 'Update' : 'Set';
  return (
    <S.PositionContainer>
      <Notice
        icon={position ? LocateFixed : Locate}
        message={
          position
            ? `You: ${formatCoordinates(position)} · ${DIMENSION_LABELS[position.dimension]}`
            : 'Add your position to see distances'
        }
        trailing={
          <TextButton
            label={actionLabel}
            accessibilityLabel={`${actionLabel} position`}
            onPress={onEdit}
          />
        }
      />
    </S.PositionContainer>
  );
}
