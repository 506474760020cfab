import {useFocusEffect} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useCallback} from 'react';

import {saveActiveTripAtom} from '@/atoms/trip';
import type {TripState} from '@/domain/guidance/trip';

/** Stores the trip until its arrival, so that the Worlds screen can offer it after a restart. */
export function useActiveTripPersistence({
  config,
  travelMode,
  selectedRouteId,
  hasArrived,
}: TripState): void {
  const saveActiveTrip = useSetAtom(saveActiveTripAtom);
  const targetLocationId = config.target.id;
  useFocusEffect(
    useCallback(() => {
      if (!hasArrived) {
        saveActiveTrip({targetLocationId, travelMode, selectedRouteId});
      }
    }, [
      saveActiveTrip,
      hasArrived,
      targetLocationId,
      travelMode,
      selectedRouteId,
    ]),
  );
}
