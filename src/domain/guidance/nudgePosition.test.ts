import {nudgePosition} from './nudgePosition';
import {buildPlayerPosition} from '../../../test/builders';

const FACING_WEST = buildPlayerPosition({facingDeg: 90});

test('moves forward along the facing', () => {
  expect(
    nudgePosition(FACING_WEST, {kind: 'forward', distance: 10}),
  ).toMatchObject({x: -10, z: 0});
});

test('moves back without producing negative zero', () => {
  expect(
    nudgePosition(FACING_WEST, {kind: 'forward', distance: -10}),
  ).toMatchObject({x: 10, z: 0});
});

test('moves north when the facing is unknown', () => {
  expect(
    nudgePosition(buildPlayerPosition(), {kind: 'forward', distance: 10}),
  ).toMatchObject({x: 0, z: -10, facingDeg: null});
});

test('moves along one axis only', () => {
  expect(
    nudgePosition(FACING_WEST, {kind: 'axis', axis: 'y', distance: -100}),
  ).toEqual({...FACING_WEST, y: -36});
});

test('stops at the world border', () => {
  const pose = buildPlayerPosition({x: 29_999_990});
  expect(nudgePosition(pose, {kind: 'axis', axis: 'x', distance: 100}).x).toBe(
    30_000_000,
  );
});

test('wraps a left turn past 0°', () => {
  expect(
    nudgePosition(FACING_WEST, {kind: 'turn', angleDeg: -135}).facingDeg,
  ).toBe(315);
});
