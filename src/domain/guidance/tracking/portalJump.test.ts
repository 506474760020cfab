import {buildPlayerPosition, buildPortalPair} from '../../../../test/builders';
import {createLiveReplay} from '../../../../test/simulator/createTripReplay';

const ENTRY = {x: 800, z: -1600};

test('follows the dimension line', () => {
  const replay = createLiveReplay();
  replay.emitReadings({...ENTRY, dimension: 'overworld'}, 6);
  replay.emitReadings({x: 100, z: 0, dimension: 'end'}, 2);
  expect(replay.state.pose).toMatchObject({x: 100, dimension: 'end'});
});

test('trusts the dimension line over a ÷8 jump', () => {
  const replay = createLiveReplay();
  replay.emitReadings({...ENTRY, dimension: 'overworld'}, 6);
  replay.emitReadings({x: 100, z: -200}, 4);
  expect(replay.state.pose).toMatchObject({x: 100, dimension: 'overworld'});
});

test('follows a jump between the ends of a linked pair that is off the 1:8 scale', () => {
  const exit = {x: 190, z: -120};
  const replay = createLiveReplay({
    portalPairs: [buildPortalPair(ENTRY, exit)],
  });
  replay.emitReadings(ENTRY, 6);
  replay.emitReadings(exit, 2);
  expect(replay.state.pose).toMatchObject({...exit, dimension: 'nether'});
});

test('follows a linked pair whose ends are a short walk apart', () => {
  const replay = createLiveReplay({
    portalPairs: [buildPortalPair({x: 16}, {x: 2})],
  });
  replay.emitReadings({x: 16}, 6);
  replay.advanceClock(3000);
  replay.emitReadings({x: 2}, 4);
  expect(replay.state.pose?.dimension).toBe('nether');
});

test('takes a ÷8 jump as entering the Nether', () => {
  const replay = createLiveReplay();
  replay.emitReadings(ENTRY, 6);
  replay.emitReadings({x: 108, z: -195}, 2);
  expect(replay.state.pose?.dimension).toBe('nether');
});

test('takes a ×8 jump as leaving the Nether', () => {
  const replay = createLiveReplay({
    position: buildPlayerPosition({x: 100, z: -200, dimension: 'nether'}),
  });
  replay.emitReadings({x: 100, z: -200}, 6);
  replay.emitReadings({x: 860, z: -1540}, 2);
  expect(replay.state.pose?.dimension).toBe('overworld');
});

test('detects a portal that was crossed before live tracking started', () => {
  const replay = createLiveReplay({position: buildPlayerPosition(ENTRY)});
  replay.emitReadings({x: 100, z: -200});
  expect(replay.state.pose?.dimension).toBe('nether');
});

test('does not take a dropped digit near an axis for a portal', () => {
  const replay = createLiveReplay();
  replay.emitReadings({x: 136, z: 3}, 6);
  replay.emitMisreads({x: 16}, 3);
  expect(replay.state.pose).toMatchObject({x: 136, dimension: 'overworld'});
});

test('does not take the correction of a wrong first reading for a portal', () => {
  const replay = createLiveReplay({position: null});
  replay.emitMisreads({x: 400});
  replay.emitReadings({x: 40}, 4);
  expect(replay.state.pose).toMatchObject({x: 40, dimension: 'overworld'});
});

test('does not infer a portal from a stored position near the origin', () => {
  const replay = createLiveReplay({
    position: buildPlayerPosition({x: 160, z: 80}),
  });
  replay.emitReadings({x: 20, z: 10}, 4);
  expect(replay.state.pose?.dimension).toBe('overworld');
});

test('takes a jump to the End platform as entering the End', () => {
  const replay = createLiveReplay();
  replay.emitReadings(ENTRY, 6);
  replay.emitReadings({x: 100, y: 49, z: 0}, 4);
  expect(replay.state.pose?.dimension).toBe('end');
});

test.each([
  ['a respawn', 'nether', {x: 120, z: 50}, {x: 380, z: 350}, 'overworld'],
  ['an ender pearl', 'nether', {x: 120, z: 50}, {x: 160, z: 90}, 'nether'],
  ['the exit portal', 'end', {x: 2, z: 1}, {x: 380, z: 350}, 'overworld'],
  ['a gateway', 'end', {x: 77, z: 56}, {x: 830, z: 600}, 'end'],
])(
  'infers the dimension after %s in the %s',
  (_cause, dimension, origin, destination, expectedDimension) => {
    const replay = createLiveReplay({
      position: buildPlayerPosition({...origin, dimension}),
    });
    replay.emitReadings(origin, 6);
    replay.emitReadings(destination, 4);
    expect(replay.state.pose).toMatchObject({
      ...destination,
      dimension: expectedDimension,
    });
  },
);

test('does not take a flight during lost tracking for a respawn', () => {
  const origin = {x: 900, z: 900};
  const replay = createLiveReplay({
    position: buildPlayerPosition({...origin, dimension: 'end'}),
  });
  replay.emitReadings(origin, 6);
  replay.advanceClock(20_000);
  replay.emitReadings({x: 1300, z: 1300}, 4);
  expect(replay.state.pose).toMatchObject({x: 1300, dimension: 'end'});
});
