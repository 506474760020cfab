import {useSetAtom} from 'jotai';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash from 'lucide-react-native/icons/trash';
import {memo} from 'react';

import {deleteLocationAtom} from '@/atoms/deleteLocation';
import {CardSegment} from '@/components/Card';
import {LocationSummary} from '@/components/LocationSummary';
import {Touchable} from '@/components/Touchable';
import {formatLocationDistance} from '@/domain/format/formatLocationDistance';
import {formatCoordinates} from '@/domain/format/numbers';
import type {DistanceCalculator} from '@/domain/guidance/createDistanceCalculator';
import {CATEGORY_LABELS} from '@/models/category';
import {DIMENSION_LABELS} from '@/models/dimension';
import type {Location} from '@/models/location';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {type SwipeAction, SwipeableRow} from './SwipeableRow';
import * as S from '../LocationsScreen.style';

interface LocationRowProps {
  location: Location;
  calculateDistance: DistanceCalculator | null;
  isFirst: boolean;
  isLast: boolean;
  isSwiped: boolean;
  onSwipedIdChange: (locationId: string | null) => void;
}

function formatHint(location: Location, distanceText: string | undefined) {
  return [
    CATEGORY_LABELS[location.category],
    DIMENSION_LABELS[location.dimension],
    formatCoordinates(location),
    distanceText,
  ]
    .filter(Boolean)
    .join(', ');
}

export const LocationRow = memo(
  ({
    location,
    calculateDistance,
    isFirst,
    isLast,
    ...swipeProps
  }: LocationRowProps) => {
    const navigation = useAppNavigation();
    const deleteLocation = useSetAtom(deleteLocationAtom);
    const params = {locationId: location.id};
    const openDetail = () => navigation.navigate('LocationDetail', params);
    const distance = calculateDistance?.(location);
    const distanceText = distance
      ? formatLocationDistance(distance)
      : undefined;
    const actions: SwipeAction[] = [
      {
        label: 'Navigate',
        icon: Navigation,
        background: 'primary',
        onPress: () => navigation.navigate('Navigate', params),
      },
      {
        label: 'Delete',
        icon: Trash,
        background: 'error',
        onPress: () => deleteLocation(location.id),
      },
    ];

    return (
      <CardSegment $isFirst={isFirst} $isLast={isLast}>
        <SwipeableRow itemId={location.id} actions={actions} {...swipeProps}>
          <S.RowContent>
            {!isFirst && <S.RowDivider />}
            <Touchable
              aria-label={location.name}
              accessibilityHint={formatHint(location, distanceText)}
              accessibilityActions={actions.map(({label}) => ({
                name: label,
                label,
              }))}
              onAccessibilityAction={({nativeEvent: {actionName}}) =>
                actions.find(({label}) => label === actionName)?.onPress()
              }
              onPress={swipeProps.isSwiped ? undefined : openDetail}>
              <LocationSummary location={location} caption={distanceText} />
            </Touchable>
          </S.RowContent>
        </SwipeableRow>
      </CardSegment>
    );
  },
);
