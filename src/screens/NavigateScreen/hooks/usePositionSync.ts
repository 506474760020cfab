import {useFocusEffect} from '@react-navigation/native';
import {useStore} from 'jotai';
import {useCallback, useEffect, useRef} from 'react';
import {AppState} from 'react-native';

import {playerPositionsAtom} from '@/atoms/database';
import {savePlayerPositionAtom} from '@/atoms/playerPosition';
import type {TripState} from '@/domain/guidance/trip';
import {findPlayerPosition} from '@/domain/worlds/findPlayerPosition';
import type {PlayerPosition} from '@/models/playerPosition';

import {useFocusedInterval} from './useFocusedInterval';
import type {DispatchTripAction} from './useTrip';

const LIVE_SAVE_INTERVAL_MS = 5000;

/**
 * Keeps the trip's pose and the stored position equal. A position stored by
 * Scan or the position editor becomes an event. The trip's own positions are
 * stored at once, or during live tracking at an interval and on leaving.
 */
export function usePositionSync(
  worldId: string,
  trip: TripState,
  dispatchAction: DispatchTripAction,
): void {
  const store = useStore();
  const tripPositionRef = useRef<PlayerPosition | null>(null);
  const hasUnsavedPositionRef = useRef(false);
  const {pose, poseUpdatedAt, hasPositionUpdate} = trip;
  const isLive = trip.tracker !== null;

  const savePosition = useCallback(() => {
    if (tripPositionRef.current && hasUnsavedPositionRef.current) {
      hasUnsavedPositionRef.current = false;
      store.set(savePlayerPositionAtom, tripPositionRef.current);
    }
  }, [store]);

  useEffect(() => {
    if (pose && hasPositionUpdate) {
      tripPositionRef.current = {
        ...pose,
        worldId,
        updatedAt: new Date(poseUpdatedAt).toISOString(),
      };
      hasUnsavedPositionRef.current = true;
    }
    if (!isLive) {
      savePosition();
    }
  }, [pose, poseUpdatedAt, hasPositionUpdate, isLive, worldId, savePosition]);

  useFocusedInterval(savePosition, LIVE_SAVE_INTERVAL_MS);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', savePosition);
      return () => {
        subscription.remove();
        savePosition();
      };
    }, [savePosition]),
  );

  useEffect(
    () =>
      store.sub(playerPositionsAtom, () => {
        const stored = findPlayerPosition(
          store.get(playerPositionsAtom),
          worldId,
        );
        if (stored && stored !== tripPositionRef.current) {
          const {x, y, z, dimension, facingDeg} = stored;
          dispatchAction({
            type: 'position-set',
            source: 'manual',
            pose: {x, y, z, dimension, facingDeg},
          });
        }
      }),
    [store, worldId, dispatchAction],
  );
}
