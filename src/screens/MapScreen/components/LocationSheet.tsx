import Navigation from 'lucide-react-native/icons/navigation';

import {Button} from '@/components/Button';
import {ButtonRow} from '@/components/ButtonRow';
import {CategoryIcon} from '@/components/CategoryIcon';
import {formatCoordinates} from '@/domain/format/numbers';
import {formatRelativePosition} from '@/domain/map/formatRelativePosition';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';
import {BottomSheet} from '@/modals/BottomSheet';
import type {HorizontalPoint} from '@/models/coordinates';
import type {Location} from '@/models/location';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface LocationSheetProps {
  /** Null hides the sheet. */
  location: Location | null;
  player: HorizontalPoint | null;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

function listDetails(location: Location, player: HorizontalPoint | null) {
  const coordinates = formatCoordinates(location);
  return player
    ? [coordinates, formatRelativePosition(player, location)]
    : [coordinates];
}

export function LocationSheet({
  location,
  player,
  onClose,
  onHeightChange,
}: LocationSheetProps) {
  const navigation = useAppNavigation();
  const separator = useIsCompactScreen() ? '\n' : ' · ';

  function openScreen(screenName: 'LocationDetail' | 'Navigate') {
    if (location) {
      onClose();
      navigation.navigate(screenName, {locationId: location.id});
    }
  }

  return (
    <BottomSheet
      isVisible={location !== null}
      hasBackdrop={false}
      title={location?.name ?? ''}
      subtitle={
        location ? listDetails(location, player).join(separator) : undefined
      }
      leading={
        location && <CategoryIcon category={location.category} size={48} />
      }
      onClose={onClose}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}>
      <ButtonRow>
        <Button
          label="Details"
          variant="secondary"
          onPress={() => openScreen('LocationDetail')}
        />
        <Button
          label="Navigate"
          icon={Navigation}
          onPress={() => openScreen('Navigate')}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
