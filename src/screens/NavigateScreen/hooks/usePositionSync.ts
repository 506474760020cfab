import {useFocusEffect} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';

import {savePlayerPositionAtom} from '@/atoms/playerPosition';
import type {TripState} from '@/domain/guidance/trip';
import {usePlayerPosition} from '@/hooks/usePlayerPosition';
import type {PlayerPosition} from '@/models/playerPosition';

import {useFocusedInterval} from './useFocusedInterval';
import type {DispatchTripAction} from './useTrip';

const LIVE_SAVE_INTERVAL_MS = 5000;

/**
 * Keeps the trip's pose and the stored position equal. A position stored by
 * Scan or the position editor becomes an event once the screen is focused. The
 * trip's own positions are stored at once, or during live tracking at an
 * interval and on leaving.
 */
export function usePositionSync(
  worldId: string,
  trip: TripState,
  dispatchAction: DispatchTripAction,
): void {
  const storedPosition = usePlayerPosition(worldId);
  const savePlayerPosition = useSetAtom(savePlayerPositionAtom);
  const [appliedPositions] = useState(
    () => new WeakSet(storedPosition ? [storedPosition] : []),
  );
  const unsavedPositionRef = useRef<PlayerPosition | null>(null);
  const {pose, poseUpdatedAt, hasPositionUpdate} = trip;
  const isLive = trip.tracker !== null;

  useEffect(() => {
    if (storedPosition && !appliedPositions.has(storedPosition)) {
      appliedPositions.add(storedPosition);
      const {x, y, z, dimension, facingDeg, updatedAt} = storedPosition;
      dispatchAction(
        {
          type: 'position-set',
          source: 'manual',
          pose: {x, y, z, dimension, facingDeg},
        },
        Date.parse(updatedAt),
      );
    }
  }, [storedPosition, appliedPositions, dispatchAction]);

  const savePosition = useCallback(() => {
    const position = unsavedPositionRef.current;
    if (position) {
      unsavedPositionRef.current = null;
      appliedPositions.add(position);
      savePlayerPosition(position);
    }
  }, [appliedPositions, savePlayerPosition]);

  useEffect(() => {
    if (pose && hasPositionUpdate) {
      const updatedAt = new Date(poseUpdatedAt).toISOString();
      unsavedPositionRef.current = {...pose, worldId, updatedAt};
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
}
