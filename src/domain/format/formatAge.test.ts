import {formatAge} from './formatAge';
import {TIMESTAMP} from '../../../test/builders';

test.each([
  [-5, 'just now'],
  [2, 'just now'],
  [12, '12 s ago'],
  [300, '5 minutes ago'],
  [14 * 86_400, '14 days ago'],
])('formats an age of %i seconds as "%s"', (ageSeconds, expectedText) => {
  expect(formatAge(TIMESTAMP, Date.parse(TIMESTAMP) + ageSeconds * 1000)).toBe(
    expectedText,
  );
});
