import {createDistanceCalculator} from './createDistanceCalculator';
import {
  buildLocation,
  buildPlayerPosition,
  buildPortalPair,
} from '../../../test/builders';

const PAIRS = [
  buildPortalPair({x: 800}, {x: 100}),
  buildPortalPair({x: 80}, {x: 10}),
];
const FORTRESS = buildLocation({x: 110, dimension: 'nether'});

test('returns the rounded direct distance in the same dimension', () => {
  const getDistance = createDistanceCalculator(buildPlayerPosition(), PAIRS);
  expect(getDistance(buildLocation({x: 10, z: 10}))).toEqual({
    distance: 14,
    isViaPortal: false,
  });
});

test('measures through the best pair to the other dimension', () => {
  const getDistance = createDistanceCalculator(buildPlayerPosition(), PAIRS);
  expect(getDistance(FORTRESS)).toEqual({distance: 180, isViaPortal: true});
});

test('returns null for the other dimension without a link', () => {
  expect(
    createDistanceCalculator(buildPlayerPosition(), [])(FORTRESS),
  ).toBeNull();
});

test.each([
  ['overworld', 'end'],
  ['end', 'overworld'],
] as const)(
  'returns null from the %s to the %s',
  (playerDimension, dimension) => {
    const player = buildPlayerPosition({dimension: playerDimension});
    expect(
      createDistanceCalculator(player, PAIRS)(buildLocation({dimension})),
    ).toBeNull();
  },
);
