import {buildLocation, buildPlayerPosition} from '../../../test/builders';
import {
  createTripReplay,
  SHORTCUT_TRIP,
} from '../../../test/simulator/createTripReplay';

const FACING_SOUTH = buildPlayerPosition({facingDeg: 0});

test('asks for a position when there is none', () => {
  expect(createTripReplay({position: null}).getGuidance().kind).toBe(
    'no-position',
  );
});

test('guides straight ahead to a target in front of the player', () => {
  const replay = createTripReplay({
    position: FACING_SOUTH,
    target: buildLocation({z: 100}),
  });
  expect(replay.getGuidance()).toMatchObject({
    legDistance: 100,
    cueText: 'Straight ahead',
    arrowDeg: 0,
    etaText: '0:23',
  });
});

test('turns a player who faces south to the right for a target in the west', () => {
  const replay = createTripReplay({
    position: FACING_SOUTH,
    target: buildLocation({x: -100}),
  });
  expect(replay.getGuidance()).toMatchObject({
    cueText: 'Turn right 90°',
    arrowDeg: 90,
    headingDeg: 180,
  });
});

test('shows north up when the facing is unknown', () => {
  expect(
    createTripReplay({target: buildLocation({x: 100})}).getGuidance(),
  ).toMatchObject({
    headingDeg: null,
    arrowDeg: 90,
    cueText: 'Head east',
    facingHint: expect.stringContaining('a few steps'),
  });
});

test('describes the current leg, not the straight line to the target', () => {
  expect(createTripReplay(SHORTCUT_TRIP).getGuidance()).toMatchObject({
    cueText: 'Turn right 45°',
    legDistance: 244,
    heightText: '↓ 3',
    facingToHoldText: '161.9',
    directionName: 'North',
    axisText: 'X down 76 · Z down 232',
  });
});

test('has no facing to hold in a Bedrock world', () => {
  expect(
    createTripReplay({edition: 'bedrock'}).getActiveGuidance().facingToHoldText,
  ).toBeNull();
});

test.each([
  ['overworld', 'end', {kind: 'target-in-end', title: 'Target is in the End'}],
  ['end', 'overworld', {kind: 'player-in-end', title: 'Leave the End first'}],
  ['end', 'end', {kind: 'guiding', legDistance: 100}],
] as const)(
  'describes a trip from the %s to the %s',
  (playerDimension, dimension, expected) => {
    const replay = createTripReplay({
      position: buildPlayerPosition({dimension: playerDimension}),
      target: buildLocation({x: 100, dimension}),
    });
    expect(replay.getGuidance()).toMatchObject(expected);
  },
);

test.each([
  [{z: 995}, 'Home is 5 blocks away, on your level'],
  [{z: 999, y: 110}, 'Home is 1 block away, 46 blocks below you'],
  [{z: 1000, y: 60}, 'Home is right here, 4 blocks above you'],
])('describes an arrival at %j', (pose, message) => {
  const replay = createTripReplay();
  replay.setPosition(pose);
  expect(replay.getGuidance()).toMatchObject({kind: 'arrived', message});
});
