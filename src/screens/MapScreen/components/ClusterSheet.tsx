import {useState} from 'react';

import {LocationSummary} from '@/components/LocationSummary';
import {Column} from '@/components/Stack';
import {TextButton} from '@/components/TextButton';
import {Touchable} from '@/components/Touchable';
import {formatCoordinates, formatCount} from '@/domain/format/numbers';
import {BottomSheet} from '@/modals/BottomSheet';
import type {Location} from '@/models/location';

/** The sheet is not virtualized, and an import can put thousands of locations at one point. */
const PAGE_SIZE = 30;

interface ClusterSheetProps {
  /** An empty array hides the sheet. */
  locations: Location[];
  onSelect: (location: Location) => void;
  onClose: () => void;
}

function LocationOptions({locations, onSelect, onClose}: ClusterSheetProps) {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <Column>
      {locations.slice(0, rowCount).map(location => (
        <Touchable
          key={location.id}
          aria-label={location.name}
          accessibilityHint={formatCoordinates(location)}
          onPress={() => {
            onClose();
            onSelect(location);
          }}>
          <LocationSummary location={location} />
        </Touchable>
      ))}
      {locations.length > rowCount && (
        <TextButton
          label="Show more"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}

/** Lists the locations of a cluster that no zoom separates. */
export function ClusterSheet(props: ClusterSheetProps) {
  const {locations, onClose} = props;
  return (
    <BottomSheet
      isVisible={locations.length > 0}
      title={`${formatCount(locations.length, 'location')} here`}
      onClose={onClose}>
      <LocationOptions {...props} />
    </BottomSheet>
  );
}
