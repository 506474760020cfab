import {buildPlayerPosition} from '../../../test/builders';
import {
  createLiveReplay,
  createTripReplay,
  SHORTCUT_TRIP,
} from '../../../test/simulator/createTripReplay';

function createLostReplay() {
  const replay = createLiveReplay();
  replay.emitReadings({facingDeg: 0}, 5);
  replay.takeUtterances();
  replay.advanceClock(5000);
  return replay;
}

test('returns the same state when no timeout has elapsed', () => {
  const replay = createLiveReplay();
  const {state} = replay;
  replay.advanceClock(1000);
  expect(replay.state).toBe(state);
});

test('marks a position as stale after two minutes', () => {
  const replay = createTripReplay();
  replay.advanceClock(120_000);
  expect(replay.getGuidance().isPoseStale).toBe(true);
});

test('marks an old stored position as stale before any tick', () => {
  const position = buildPlayerPosition({updatedAt: '2025-12-01T00:00:00.000Z'});
  expect(createTripReplay({position}).getGuidance().isPoseStale).toBe(true);
});

test('shows lost tracking after five seconds without a reading', () => {
  expect(createLostReplay().getGuidance()).toMatchObject({
    trackingStatus: 'lost',
    isPoseStale: true,
  });
});

test('speaks lost tracking once', () => {
  const replay = createLostReplay();
  replay.advanceClock(30_000);
  expect(replay.takeUtterances()).toEqual(['Tracking lost']);
});

test('shows the recovery at the next reading', () => {
  const replay = createLostReplay();
  replay.emitReadings({z: 10});
  expect(replay.getGuidance()).toMatchObject({
    trackingStatus: 'tracking',
    isPoseStale: false,
  });
});

test('speaks the recovery with the current instruction', () => {
  const replay = createLostReplay();
  replay.emitReadings({z: 10}, 8);
  expect(replay.takeUtterances()).toEqual([
    'Tracking lost',
    'Tracking again. Straight ahead. 990 blocks',
  ]);
});

test('waits for the loading screen at a portal', () => {
  const replay = createLiveReplay(SHORTCUT_TRIP);
  replay.emitReadings({x: 136, z: -328}, 5);
  replay.advanceClock(8000);
  expect(replay.getGuidance().trackingStatus).toBe('tracking');
});

test('stops live tracking after five minutes without a reading', () => {
  const replay = createLostReplay();
  replay.advanceClock(295_000);
  expect(replay.getGuidance().trackingStatus).toBe('off');
});

test('says that live tracking stopped when it never had a reading', () => {
  const replay = createLiveReplay();
  replay.advanceClock(300_000);
  expect(replay.takeUtterances()).toEqual(['Live tracking stopped']);
});
