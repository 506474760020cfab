import {createLiveReplay} from '../../../../test/simulator/createTripReplay';

function createWestboundReplay() {
  const replay = createLiveReplay();
  replay.emitReadings({x: 816, z: 800});
  replay.emitMovement({yawDeg: 90});
  return replay;
}

test('prefers the reported facing to the direction of movement', () => {
  const replay = createLiveReplay();
  replay.emitReadings({facingDeg: 200});
  replay.emitMovement({yawDeg: 90});
  expect(replay.state.pose?.facingDeg).toBe(200);
});

test('keeps the reported facing while its line is briefly unreadable', () => {
  const replay = createLiveReplay();
  replay.emitReadings({facingDeg: 200}, 10);
  replay.emitMisreads({facingDeg: null}, 3);
  expect(replay.state.pose?.facingDeg).toBe(200);
});

test('derives the facing from movement', () => {
  expect(createWestboundReplay().state.pose?.facingDeg).toBe(90);
});

test('has no facing before six blocks of movement', () => {
  const replay = createLiveReplay();
  replay.emitMovement({frameCount: 3});
  expect(replay.state.pose?.facingDeg).toBeNull();
});

test('derives the facing at sneaking speed', () => {
  const replay = createLiveReplay();
  replay.emitMovement({yawDeg: 270, speed: 1.3, frameCount: 14});
  expect(replay.state.pose?.facingDeg).toBe(270);
});

test('follows a turn within two seconds', () => {
  const replay = createWestboundReplay();
  replay.emitMovement({yawDeg: 180, frameCount: 4});
  expect(replay.state.pose?.facingDeg).toBe(180);
});

test('ignores a wrong last digit that passes the filter', () => {
  const replay = createWestboundReplay();
  replay.emitMisreads({x: 798, z: 804});
  expect(replay.state.pose).toMatchObject({z: 804, facingDeg: 90});
});

test('keeps a derived facing through a short pause', () => {
  const replay = createWestboundReplay();
  replay.emitReadings({}, 3);
  expect(replay.state.pose?.facingDeg).toBe(90);
});

test('expires a derived facing after three seconds of standing still', () => {
  const replay = createWestboundReplay();
  replay.emitReadings({}, 6);
  expect(replay.state.pose?.facingDeg).toBeNull();
});

test('does not reuse the movement before a standstill', () => {
  const replay = createWestboundReplay();
  replay.emitReadings({}, 6);
  replay.emitMovement({yawDeg: 0, frameCount: 2});
  expect(replay.state.pose?.facingDeg).toBeNull();
});

test('expires a derived facing after a portal', () => {
  const replay = createWestboundReplay();
  replay.emitReadings({x: 100, z: 100}, 2);
  expect(replay.state.pose).toMatchObject({
    dimension: 'nether',
    facingDeg: null,
  });
});

test('follows a turn in one reading at elytra speed', () => {
  const replay = createLiveReplay();
  replay.emitMovement({speed: 30});
  replay.emitMovement({yawDeg: 90, speed: 30, frameCount: 1});
  expect(replay.state.pose?.facingDeg).toBe(90);
});
