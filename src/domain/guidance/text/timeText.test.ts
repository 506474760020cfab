import {formatDuration} from './timeText';

test.each([
  [0, '0:00'],
  [23.26, '0:23'],
  [59.6, '1:00'],
  [3599, '59:59'],
  [3599.5, '1:00:00'],
  [37_230, '10:20:30'],
])('formats %d seconds as %s', (durationSeconds, expected) => {
  expect(formatDuration(durationSeconds)).toBe(expected);
});
