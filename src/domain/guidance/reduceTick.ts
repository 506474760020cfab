import {isAtPortal} from './routeProgress';
import {MAX_READING_GAP_MS} from './tracking/track';
import type {Tracker} from './tracking/tracker';
import {createTransition} from './transition';
import type {TripState, TripTransition} from './trip';
import {
  TRACKING_LOST_UTTERANCE,
  TRACKING_STOPPED_UTTERANCE,
} from './voice/utterances';

const STALE_POSITION_MS = 2 * 60_000;
const LIVE_TIMEOUT_MS = 5 * 60_000;
/** The loading screen of a portal hides the coordinates, which is not a fault. */
const PORTAL_LOADING_TIMEOUT_MS = 12_000;

export function isPositionStale(updatedAt: number, timestamp: number): boolean {
  return timestamp - updatedAt >= STALE_POSITION_MS;
}

function isTrackingLost(
  {pose, progress}: TripState,
  tracker: Tracker,
  timestamp: number,
): boolean {
  const timeoutMs =
    pose && progress && isAtPortal(progress, pose)
      ? PORTAL_LOADING_TIMEOUT_MS
      : MAX_READING_GAP_MS;
  return (
    tracker.status === 'tracking' && timestamp - tracker.updatedAt >= timeoutMs
  );
}

/** Applies the timeouts. Returns the same state object when none has elapsed. */
export function reduceTick(
  state: TripState,
  timestamp: number,
): TripTransition {
  const {tracker} = state;
  if (tracker && timestamp - tracker.updatedAt >= LIVE_TIMEOUT_MS) {
    return createTransition(
      {...state, tracker: null, isPoseStale: state.pose !== null},
      TRACKING_STOPPED_UTTERANCE,
    );
  }
  if (tracker && isTrackingLost(state, tracker, timestamp)) {
    return createTransition(
      {
        ...state,
        isPoseStale: true,
        tracker: {...tracker, status: 'lost', steadySpeed: null},
        voice: {...state.voice, isLossAnnounced: true},
      },
      TRACKING_LOST_UTTERANCE,
    );
  }
  const hasBecomeStale =
    state.pose !== null &&
    !state.isPoseStale &&
    isPositionStale(state.poseUpdatedAt, timestamp);
  return createTransition(
    hasBecomeStale ? {...state, isPoseStale: true} : state,
  );
}
