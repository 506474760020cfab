import type {PlayerPosition} from '@/models/playerPosition';
import type {TravelMode} from '@/models/travelMode';

import {movePlayer} from './movePlayer';
import {isPositionStale} from './reduceTick';
import type {TripConfig, TripState} from './trip';
import {INITIAL_VOICE_STATE} from './voice/voiceState';

export interface TripOptions extends TripConfig {
  travelMode: TravelMode;
  selectedRouteId: string | null;
  /** The stored position. It never causes an arrival, as it is often the end of the last trip. */
  position: PlayerPosition | null;
  timestamp: number;
}

export function createTrip({
  travelMode,
  selectedRouteId,
  position,
  timestamp,
  ...config
}: TripOptions): TripState {
  const state: TripState = {
    config,
    travelMode,
    selectedRouteId,
    pose: null,
    poseUpdatedAt: timestamp,
    isPoseStale: false,
    hasPositionUpdate: false,
    progress: null,
    tracker: null,
    voice: INITIAL_VOICE_STATE,
    hasArrived: false,
  };
  if (!position) {
    return state;
  }
  const {x, y, z, dimension, facingDeg} = position;
  const poseUpdatedAt = Date.parse(position.updatedAt);
  return movePlayer(
    {
      ...state,
      poseUpdatedAt,
      isPoseStale: isPositionStale(poseUpdatedAt, timestamp),
    },
    {x, y, z, dimension, facingDeg},
  );
}
