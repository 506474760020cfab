import {useStore} from 'jotai';
import {useCallback, useEffect, useRef, useState} from 'react';

import {databaseAtom} from '@/atoms/database';
import {createStoredTrip} from '@/domain/guidance/createStoredTrip';
import {reduceTrip} from '@/domain/guidance/reduceTrip';
import type {TripAction} from '@/domain/guidance/trip';
import type {Location} from '@/models/location';

import {useFocusedInterval} from './useFocusedInterval';
import {useTripEffects} from './useTripEffects';

const TICK_INTERVAL_MS = 1000;

/** `timestamp` defaults to the current time. */
export type DispatchTripAction = (
  action: TripAction,
  timestamp?: number,
) => void;

/** Feeds events to `reduceTrip` and executes its effects. */
export function useTrip(target: Location) {
  const store = useStore();
  const executeEffect = useTripEffects();
  const [trip, setTrip] = useState(() =>
    createStoredTrip(store.get(databaseAtom), target, Date.now()),
  );
  // Several events can arrive between two renders.
  const latestTripRef = useRef(trip);

  const dispatchAction = useCallback<DispatchTripAction>(
    (action, timestamp = Date.now()) => {
      const {state, effects} = reduceTrip(latestTripRef.current, {
        ...action,
        timestamp,
      });
      latestTripRef.current = state;
      setTrip(state);
      effects.forEach(executeEffect);
    },
    [executeEffect],
  );

  useEffect(() => dispatchAction({type: 'opened'}), [dispatchAction]);
  const dispatchTick = useCallback(
    () => dispatchAction({type: 'tick'}),
    [dispatchAction],
  );
  useFocusedInterval(dispatchTick, TICK_INTERVAL_MS);

  return {trip, dispatchAction};
}
