import {
  buildLocation,
  buildPlayerPosition,
  buildPortalPair,
} from '../../../../test/builders';
import {
  createLiveReplay,
  createTripReplay,
  SHORTCUT_TRIP,
} from '../../../../test/simulator/createTripReplay';
import {DIRECT_ROUTE_ID} from '../buildRoute';

test('speaks the first instruction on opening', () => {
  const replay = createTripReplay(SHORTCUT_TRIP);
  replay.dispatchAction({type: 'opened'});
  expect(replay.takeUtterances()).toEqual([
    'Go to Home portal. Turn right 45 degrees. 240 blocks',
  ]);
});

test('does not speak directions from a stale position', () => {
  const replay = createTripReplay({
    position: buildPlayerPosition({updatedAt: '2025-12-01T00:00:00.000Z'}),
  });
  replay.dispatchAction({type: 'opened'});
  expect(replay.takeUtterances()).toEqual([]);
});

test('does not speak directions from a wrong first reading', () => {
  const replay = createLiveReplay();
  replay.emitMisreads({z: 5000, facingDeg: 0}, 3);
  replay.emitReadings({facingDeg: 0}, 6);
  expect(replay.takeUtterances()).toEqual([
    'Go to Home. Straight ahead. 1,000 blocks',
  ]);
});

test('asks for a few steps, then gives the turn once the facing is known', () => {
  const replay = createLiveReplay();
  replay.emitReadings({}, 4);
  replay.emitMovement({yawDeg: 90});
  expect(replay.takeUtterances()).toEqual([
    'Go to Home. Head south. 1,000 blocks. Take a few steps',
    'Turn left 90 degrees. 1,000 blocks',
  ]);
});

test('answers each entered position with directions', () => {
  const replay = createTripReplay();
  replay.setPosition({z: 100, facingDeg: 0});
  replay.setPosition({z: 400, facingDeg: 180});
  expect(replay.takeUtterances()[1]).toBe('Turn around. 600 blocks');
});

test('does not answer each nudge', () => {
  const replay = createTripReplay();
  [1, 2, 3, 4].forEach(z => replay.setPosition({z, facingDeg: 0}, 'nudge'));
  expect(replay.takeUtterances()).toHaveLength(1);
});

test('announces a portal once while the player moves around its radius', () => {
  const replay = createLiveReplay(SHORTCUT_TRIP);
  [143, 146, 143, 146, 143].forEach(x => replay.emitReadings({x, z: -328}, 6));
  expect(replay.takeUtterances()).toEqual([
    'You are at Home portal. Enter the Nether',
  ]);
});

test('warns at a misaligned portal', () => {
  const replay = createTripReplay({
    target: buildLocation({dimension: 'nether'}),
    portalPairs: [buildPortalPair({}, {x: 40})],
  });
  replay.setPosition({});
  expect(replay.takeUtterances()[0]).toContain('You may come out elsewhere');
});

test('announces the next leg after a portal', () => {
  const replay = createLiveReplay(SHORTCUT_TRIP);
  replay.emitReadings({x: 136, z: -328, facingDeg: 0}, 6);
  replay.emitReadings({x: 17, z: -41}, 6);
  expect(replay.takeUtterances()[1]).toBe(
    'In the Nether. Go to East gate. Turn left 60 degrees. 480 blocks',
  );
});

test('says to build a portal at the site of an unlinked one', () => {
  const replay = createTripReplay({
    target: buildLocation({x: 100, dimension: 'nether'}),
  });
  replay.setPosition({x: 800});
  expect(replay.takeUtterances()).toEqual([
    'No linked portal. Build a portal to the Nether here',
  ]);
});

test('announces a change of route', () => {
  const replay = createTripReplay(SHORTCUT_TRIP);
  replay.dispatchAction({type: 'opened'});
  replay.dispatchAction({type: 'route-selected', routeId: DIRECT_ROUTE_ID});
  expect(replay.takeUtterances()[1]).toBe(
    'New route. Go to Cherry Village. Turn around. 3,800 blocks',
  );
});

test('says once that the target is in the End', () => {
  const replay = createLiveReplay({target: buildLocation({dimension: 'end'})});
  replay.emitMovement({frameCount: 40});
  expect(replay.takeUtterances()).toEqual(['Target is in the End']);
});

test('speaks new directions after a respawn without a facing', () => {
  const replay = createLiveReplay();
  replay.emitMovement();
  replay.takeUtterances();
  replay.emitReadings({x: -2000, z: 1000}, 8);
  expect(replay.takeUtterances()).toEqual([
    'Head east. 2,000 blocks. Take a few steps',
  ]);
});
