import {formatHeightDifference} from './heightText';

test.each([
  [12, '↑ 12'],
  [-3, '↓ 3'],
  [0, 'Level'],
])(
  'formats a height difference of %d as "%s"',
  (heightDifference, expected) => {
    expect(formatHeightDifference(heightDifference)).toBe(expected);
  },
);
