import {
  createLiveReplay,
  createTripReplay,
  SHORTCUT_TRIP,
} from '../../../test/simulator/createTripReplay';

test('crossing a portal moves the player to its exit with no facing', () => {
  const replay = createTripReplay(SHORTCUT_TRIP);
  replay.dispatchAction({type: 'portal-crossed'});
  expect(replay.state.pose).toEqual({
    x: 17,
    y: 70,
    z: -41,
    dimension: 'nether',
    facingDeg: null,
  });
});

test('crossing a portal does nothing on the final leg', () => {
  const replay = createTripReplay();
  const {state} = replay;
  replay.dispatchAction({type: 'portal-crossed'});
  expect(replay.state).toBe(state);
});

test.each([
  ['sprint', '2:59'],
  ['boat', '2:05'],
  ['elytra', '0:33'],
] as const)('the %s ETA for 1,000 blocks is %s', (travelMode, expected) => {
  const replay = createTripReplay();
  replay.dispatchAction({type: 'travel-mode-changed', travelMode});
  expect(replay.getActiveGuidance().etaText).toBe(expected);
});

test('live tracking searches until its first reading', () => {
  expect(createLiveReplay().getGuidance().trackingStatus).toBe('searching');
});

test('ignores a reading that arrives after live tracking stopped', () => {
  const replay = createLiveReplay();
  replay.dispatchAction({type: 'live-stopped'});
  replay.emitReadings({x: 50});
  expect(replay.getGuidance()).toMatchObject({
    trackingStatus: 'off',
    pose: {x: 0},
  });
});

test('a dimension typed during live tracking applies to later readings', () => {
  const replay = createLiveReplay();
  replay.emitReadings({x: 500}, 5);
  replay.setPosition({x: 500, dimension: 'nether'});
  replay.emitMovement();
  expect(replay.state.pose?.dimension).toBe('nether');
});

test('live tracking starts in the dimension that the player states', () => {
  const replay = createTripReplay();
  replay.dispatchAction({type: 'live-started', dimension: 'nether'});
  replay.emitMovement();
  expect(replay.state.pose?.dimension).toBe('nether');
});
