import {createScannedPose} from './createScannedPose';
import {buildPlayerPosition} from '../../../test/builders';

const READING = {
  x: 20,
  y: null,
  z: 0,
  dimension: 'overworld',
  facingDeg: null,
  biome: null,
};
const PREVIOUS = buildPlayerPosition({x: 0, y: 12, z: 0});
const SCANNED_AT = Date.parse(PREVIOUS.updatedAt) + 10_000;

test('a reading without Y keeps the previous height', () => {
  expect(createScannedPose(READING, PREVIOUS, SCANNED_AT).y).toBe(12);
});

test('a first reading without Y is at sea level', () => {
  expect(createScannedPose(READING, null, SCANNED_AT).y).toBe(64);
});

test('a reading without a facing takes the direction of the walk', () => {
  expect(createScannedPose(READING, PREVIOUS, SCANNED_AT).facingDeg).toBe(270);
});
