import {useSetAtom} from 'jotai';
import {useMemo, useState} from 'react';

import {deleteLocationAtom} from '@/atoms/deleteLocation';
import {locationCollectionsAtom} from '@/atoms/locations';
import {
  getLocationDetails,
  type LocationDetails,
} from '@/domain/locations/getLocationDetails';
import {useFocusedAtomValue} from '@/hooks/useFocusedAtomValue';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** After `deleteAndClose`, `details` keeps its last value for the exit transition. */
export function useLocationDetails(locationId: string) {
  const navigation = useAppNavigation();
  const collections = useFocusedAtomValue(locationCollectionsAtom);
  const deleteLocation = useSetAtom(deleteLocationAtom);
  const [lastDetails, setLastDetails] = useState<LocationDetails | null>(null);
  const storedDetails = useMemo(
    () => getLocationDetails(collections, locationId),
    [collections, locationId],
  );

  function deleteAndClose() {
    if (deleteLocation(locationId)) {
      setLastDetails(storedDetails);
      navigation.goBack();
    }
  }

  return {details: storedDetails ?? lastDetails, deleteAndClose};
}
