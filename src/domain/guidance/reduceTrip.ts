import {match} from 'ts-pattern';

import type {Dimension} from '@/models/dimension';

import {isWithinRadius} from './arrival';
import {movePlayer} from './movePlayer';
import {type Nudge, nudgePosition} from './nudgePosition';
import {
  announcePosition,
  reducePosition,
  reduceReading,
} from './reducePosition';
import {reduceTick} from './reduceTick';
import {getNextPortal} from './routeProgress';
import {createTracker} from './tracking/tracker';
import {createTransition} from './transition';
import type {TripEvent, TripState, TripTransition} from './trip';
import {INITIAL_VOICE_STATE} from './voice/voiceState';

/** Speaks the instruction for the known pose, unless it is too old to act on. */
function announceInstruction(
  state: TripState,
  timestamp: number,
): TripTransition {
  const {pose} = state;
  if (
    !pose ||
    state.isPoseStale ||
    state.hasArrived ||
    isWithinRadius(pose, state.config)
  ) {
    return createTransition(state);
  }
  return announcePosition(state, {pose, source: 'manual', timestamp});
}

function applyNudge(
  state: TripState,
  nudge: Nudge,
  timestamp: number,
): TripTransition {
  if (!state.pose) {
    return createTransition(state);
  }
  const pose = nudgePosition(state.pose, nudge);
  return reducePosition(state, {pose, source: 'nudge', timestamp});
}

function crossPortal(state: TripState, timestamp: number): TripTransition {
  const portal = state.progress && getNextPortal(state.progress);
  if (!portal) {
    return createTransition(state);
  }
  const {x, y, z, dimension} = portal.exit;
  const pose = {x, y, z, dimension, facingDeg: null};
  return reducePosition(state, {pose, source: 'manual', timestamp});
}

function selectRoute(
  state: TripState,
  routeId: string,
  timestamp: number,
): TripTransition {
  const selectedState = {...state, selectedRouteId: routeId};
  if (!state.pose || state.progress?.route.id === routeId) {
    return createTransition(selectedState);
  }
  return announceInstruction(
    movePlayer({...selectedState, progress: null}, state.pose),
    timestamp,
  );
}

function startLiveTracking(
  state: TripState,
  timestamp: number,
  dimension?: Dimension,
): TripTransition {
  if (state.tracker || state.hasArrived) {
    return createTransition(state);
  }
  // The player stops watching the screen now, so the leg is announced again.
  return createTransition({
    ...state,
    tracker: createTracker(state.pose, timestamp, dimension),
    voice: INITIAL_VOICE_STATE,
  });
}

/** Returns the next state of a trip, and the effects for the caller to execute in order. */
export function reduceTrip(state: TripState, event: TripEvent): TripTransition {
  const {timestamp} = event;
  return match(event)
    .with({type: 'reading-received'}, ({reading}) =>
      reduceReading(state, {...reading, timestamp}),
    )
    .with({type: 'tick'}, () => reduceTick(state, timestamp))
    .with({type: 'opened'}, () => announceInstruction(state, timestamp))
    .with({type: 'position-set'}, ({pose, source}) =>
      reducePosition(state, {pose, source, timestamp}),
    )
    .with({type: 'nudged'}, ({nudge}) => applyNudge(state, nudge, timestamp))
    .with({type: 'portal-crossed'}, () => crossPortal(state, timestamp))
    .with({type: 'route-selected'}, ({routeId}) =>
      selectRoute(state, routeId, timestamp),
    )
    .with({type: 'travel-mode-changed'}, ({travelMode}) =>
      createTransition({...state, travelMode}),
    )
    .with({type: 'live-started'}, ({dimension}) =>
      startLiveTracking(state, timestamp, dimension),
    )
    .with({type: 'live-stopped'}, () =>
      createTransition({...state, tracker: null}),
    )
    .exhaustive();
}
