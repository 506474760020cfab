import {formatCoordinates, formatCount} from './numbers';

test('formats coordinates with a typographic minus and no separator', () => {
  expect(formatCoordinates({x: -30000000, y: 64, z: 1810})).toBe(
    '−30000000 64 1810',
  );
});

test('never formats a negative zero', () => {
  expect(formatCoordinates({x: -0, y: 0, z: -0})).toBe('0 0 0');
});

test.each([
  [0, '0 blocks'],
  [1.4, '1 block'],
  [999.5, '1,000 blocks'],
  [60000000, '60,000,000 blocks'],
])('formats the count %f as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'block')).toBe(expectedText);
});
