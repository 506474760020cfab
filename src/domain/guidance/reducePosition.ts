import {isArrivalTracked, isWithinRadius} from './arrival';
import {movePlayer} from './movePlayer';
import {getNextPortal} from './routeProgress';
import {describeMissingRoute} from './text/noticeText';
import {isTrackConfirmed, type TimedReading} from './tracking/track';
import {createTracker, trackReading} from './tracking/tracker';
import {createTransition} from './transition';
import type {TripState, TripTransition} from './trip';
import {updateVoice} from './voice/updateVoice';
import {formatArrivalUtterance} from './voice/utterances';
import {createVoiceContext, type PositionUpdate} from './voice/voiceContext';
import {INITIAL_VOICE_STATE} from './voice/voiceState';

/** The sentinel for voice.destinationId without a route, so that the End notice is spoken once. */
const NO_ROUTE_ID = 'no-route';

function applyUpdate(
  state: TripState,
  {pose, timestamp}: PositionUpdate,
): TripState {
  return {
    ...movePlayer(state, pose),
    poseUpdatedAt: timestamp,
    isPoseStale: false,
    hasPositionUpdate: true,
  };
}

function completeTrip(
  state: TripState,
  {pose}: PositionUpdate,
): TripTransition {
  const {target} = state.config;
  return {
    state: {...state, hasArrived: true, tracker: null},
    effects: [
      {type: 'vibrate'},
      {type: 'speak', text: formatArrivalUtterance(target.y - pose.y)},
      {type: 'record-arrival', locationId: target.id},
    ],
  };
}

/** Speaks the cue that is due at update.pose, if any. */
export function announcePosition(
  state: TripState,
  update: PositionUpdate,
): TripTransition {
  if (state.progress) {
    const {voice, text} = updateVoice(
      state.voice,
      createVoiceContext(update, state.progress),
    );
    return createTransition({...state, voice}, text);
  }
  if (state.voice.destinationId === NO_ROUTE_ID) {
    return createTransition(state);
  }
  return createTransition(
    {...state, voice: {...INITIAL_VOICE_STATE, destinationId: NO_ROUTE_ID}},
    describeMissingRoute(state.config.target).title,
  );
}

/** Applies a position that the player entered or confirmed. It needs no further evidence. */
export function reducePosition(
  previous: TripState,
  update: PositionUpdate,
): TripTransition {
  const state = {
    ...applyUpdate(previous, update),
    tracker: previous.tracker && createTracker(update.pose, update.timestamp),
  };
  if (state.hasArrived) {
    return createTransition(state);
  }
  return isWithinRadius(update.pose, state.config)
    ? completeTrip(state, update)
    : announcePosition(state, update);
}

/** Applies a live reading, which can be a misread. */
export function reduceReading(
  previous: TripState,
  reading: TimedReading,
): TripTransition {
  if (!previous.tracker) {
    return createTransition(previous);
  }
  const {config} = previous;
  const {tracker, pose} = trackReading(
    previous.tracker,
    reading,
    config.portalPairs,
  );
  if (!pose) {
    return createTransition({...previous, tracker});
  }
  const update: PositionUpdate = {
    pose,
    source: 'live',
    timestamp: reading.timestamp,
  };
  const state = {...applyUpdate(previous, update), tracker};
  if (!isTrackConfirmed(tracker.filter.track)) {
    return createTransition(state);
  }
  const isFinalLeg =
    state.progress !== null && getNextPortal(state.progress) === null;
  if (isArrivalTracked(tracker.filter, config, isFinalLeg)) {
    return completeTrip(state, update);
  }
  // Within the radius, the next readings either confirm the arrival or leave the radius.
  return isWithinRadius(pose, config)
    ? createTransition(state)
    : announcePosition(state, update);
}
