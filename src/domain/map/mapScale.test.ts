import {
  formatScaleDistance,
  getRingDistances,
  getScaleDistance,
} from './mapScale';

test.each([
  [4096, '1,024 blocks'],
  [1024, '256 blocks'],
  [700, '128 blocks'],
  [4, '1 block'],
  [2, '½ block'],
  [1, '¼ block'],
])('labels the scale bar of a span of %d as %s', (span, expectedLabel) => {
  expect(formatScaleDistance(getScaleDistance(span))).toBe(expectedLabel);
});

test('starts the rings at the distance of the scale bar', () => {
  expect(getRingDistances(1024)).toEqual([256, 512, 1024]);
});

test('omits rings smaller than one block', () => {
  expect(getRingDistances(1)).toEqual([1]);
});
