import {createLiveReplay} from '../../../../test/simulator/createTripReplay';

const POSITION = {x: -1234, z: 567};

function createTrackingReplay() {
  const replay = createLiveReplay();
  replay.emitReadings(POSITION, 12);
  return replay;
}

test.each([
  ['lost minus', 1234],
  ['wrong digit', -1284],
  ['wrong last digit', -1239],
  ['extra digit', -12_734],
  ['dropped digit', -134],
])('drops a misread that repeats for three frames: %s', (_name, x) => {
  const replay = createTrackingReplay();
  replay.emitMisreads({x}, 3);
  expect(replay.state.pose).toMatchObject(POSITION);
});

test('drops a long jump on one axis that repeats for nine frames', () => {
  const replay = createTrackingReplay();
  replay.emitMisreads({x: 1234}, 9);
  expect(replay.state.pose).toMatchObject(POSITION);
});

test('does not add up misreads that a correct reading separates', () => {
  const replay = createTrackingReplay();
  replay.emitMisreads({x: -1264}, 3);
  replay.emitReadings({});
  replay.emitMisreads({x: -1264}, 3);
  expect(replay.state.pose).toMatchObject(POSITION);
});

test('does not add up misreads that disagree', () => {
  const replay = createTrackingReplay();
  [1000, 2000, 3000, 4000, 5000].forEach(x => replay.emitMisreads({x, z: x}));
  expect(replay.state.pose).toMatchObject(POSITION);
});

test('counts a frame that is delivered repeatedly once', () => {
  const replay = createTrackingReplay();
  const reading = {
    x: 5000,
    y: 64,
    z: 5000,
    facingDeg: null,
    dimension: null,
    biome: null,
  };
  replay.advanceClock(500);
  for (let index = 0; index < 5; index++) {
    replay.dispatchAction({type: 'reading-received', reading});
  }
  expect(replay.state.pose).toMatchObject(POSITION);
});

test('accepts a teleport once four readings agree', () => {
  const replay = createTrackingReplay();
  replay.emitReadings({x: 5000, z: 5000}, 4);
  expect(replay.state.pose).toMatchObject({
    x: 5000,
    z: 5000,
    dimension: 'overworld',
  });
});

test('accepts a teleport along one axis once ten readings agree', () => {
  const replay = createTrackingReplay();
  replay.emitReadings({x: 5000}, 10);
  expect(replay.state.pose?.x).toBe(5000);
});

test('follows a sudden acceleration to ice boat speed within two readings', () => {
  const replay = createTrackingReplay();
  replay.emitMovement({speed: 70, frameCount: 2});
  expect(replay.state.pose?.z).toBe(POSITION.z + 70);
});

test('follows a reversal without delay', () => {
  const replay = createLiveReplay();
  replay.emitMovement();
  replay.emitMovement({yawDeg: 180, frameCount: 1});
  expect(replay.state.pose?.z).toBe(14);
});

test('recovers from a wrong first reading after two correct ones', () => {
  const replay = createLiveReplay();
  replay.emitMisreads({x: 1234, z: 567});
  replay.emitReadings(POSITION, 2);
  expect(replay.state.pose).toMatchObject(POSITION);
});
