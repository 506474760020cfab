import {match} from 'ts-pattern';

import type {CoordinateReading} from '@/models/coordinateReading';

import {confirmReading} from './confirmReading';

/** Older readings are discarded, since the player may have moved. */
const READING_WINDOW_SIZE = 12;
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export interface ScanState {
  /** The search continues in `notFound`, so that a better aim needs no tap. */
  status: 'searching' | 'confirming' | 'notFound' | 'failed';
  /** The confirmed reading, which ends the scan in any status. */
  result: CoordinateReading | null;
  recentReadings: CoordinateReading[];
  consecutiveFailureCount: number;
}

type ScanEvent =
  | {type: 'recognized'; reading: CoordinateReading | null}
  | {type: 'failed'}
  | {type: 'timed-out'}
  | {type: 'restarted'};

export const INITIAL_SCAN_STATE: ScanState = {
  status: 'searching',
  result: null,
  recentReadings: [],
  consecutiveFailureCount: 0,
};

export function isScanRunning({status, result}: ScanState): boolean {
  return result === null && status !== 'failed';
}

function addReading(
  state: ScanState,
  reading: CoordinateReading | null,
): ScanState {
  if (reading === null) {
    // Most frames have no coordinates. Returning the same object avoids a render.
    return state.consecutiveFailureCount === 0
      ? state
      : {...state, consecutiveFailureCount: 0};
  }
  const recentReadings = [...state.recentReadings, reading].slice(
    -READING_WINDOW_SIZE,
  );
  return {
    status: state.status === 'searching' ? 'confirming' : state.status,
    result: confirmReading(recentReadings),
    recentReadings,
    consecutiveFailureCount: 0,
  };
}

function addFailure(state: ScanState): ScanState {
  const consecutiveFailureCount = state.consecutiveFailureCount + 1;
  const hasFailed = consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT;
  return {
    ...state,
    consecutiveFailureCount,
    status: hasFailed ? 'failed' : state.status,
  };
}

/** A camera that cannot start reports one error, and then no captures. */
function applyTimeout(state: ScanState): ScanState {
  return {
    ...state,
    status: state.consecutiveFailureCount > 0 ? 'failed' : 'notFound',
  };
}

export function reduceScan(state: ScanState, event: ScanEvent): ScanState {
  if (event.type === 'restarted') {
    return INITIAL_SCAN_STATE;
  }
  if (!isScanRunning(state)) {
    return state;
  }
  return match(event)
    .with({type: 'recognized'}, ({reading}) => addReading(state, reading))
    .with({type: 'failed'}, () => addFailure(state))
    .with({type: 'timed-out'}, () => applyTimeout(state))
    .exhaustive();
}
