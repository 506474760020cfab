import {convertThroughPortal} from './netherScale';

test('rounds negative Overworld coordinates down', () => {
  expect(
    convertThroughPortal({x: -1, y: 71, z: -216, dimension: 'overworld'}),
  ).toEqual({x: -1, y: 71, z: -27, dimension: 'nether'});
});

test('multiplies Nether X and Z by 8', () => {
  expect(
    convertThroughPortal({x: 96, y: 50, z: -40, dimension: 'nether'}),
  ).toEqual({x: 768, y: 50, z: -320, dimension: 'overworld'});
});

test('rejects a point in the End', () => {
  expect(() =>
    convertThroughPortal({x: 0, y: 64, z: 0, dimension: 'end'}),
  ).toThrow(RangeError);
});
