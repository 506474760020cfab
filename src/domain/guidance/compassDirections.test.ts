import {getCompassDirection} from './compassDirections';

test.each([
  [0, 'south'],
  [116.9, 'northwest'],
  [179, 'north'],
  [181, 'north'],
  [-143.1, 'northeast'],
  [360, 'south'],
])('yaw %d° is nearest to %s', (yawDeg, expected) => {
  expect(getCompassDirection(yawDeg).name).toBe(expected);
});
