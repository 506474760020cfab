import {deriveScanFacing} from './deriveScanFacing';
import {buildPlayerPosition, TIMESTAMP} from '../../../test/builders';

const PREVIOUS = buildPlayerPosition({facingDeg: 10});
const SCANNED_AT = Date.parse(TIMESTAMP) + 10_000;

test('returns the direction of a short walk', () => {
  expect(
    deriveScanFacing(PREVIOUS, buildPlayerPosition({x: -6}), SCANNED_AT),
  ).toBe(90);
});

test('prefers the scanned facing', () => {
  const scanned = buildPlayerPosition({x: -20, facingDeg: 200});
  expect(deriveScanFacing(PREVIOUS, scanned, SCANNED_AT)).toBe(200);
});

test.each([
  ['under 6 blocks away', {x: 5}],
  ['far away', {x: 500}],
  ['in another dimension', {x: 20, dimension: 'nether'}],
] as const)('returns null for a scan %s', (_name, scanned) => {
  expect(
    deriveScanFacing(PREVIOUS, buildPlayerPosition(scanned), SCANNED_AT),
  ).toBeNull();
});

test('returns null when the previous position is old', () => {
  expect(
    deriveScanFacing(
      PREVIOUS,
      buildPlayerPosition({x: 20}),
      SCANNED_AT + 600_000,
    ),
  ).toBeNull();
});

test('returns null without a previous position', () => {
  expect(deriveScanFacing(null, buildPlayerPosition(), SCANNED_AT)).toBeNull();
});
