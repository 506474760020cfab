import {
  formatAxisChanges,
  formatDirectionName,
  formatFacing,
  formatTurnCue,
  formatYaw,
} from './directionText';

test.each([
  [15, 'Straight ahead'],
  [-15.4, 'Straight ahead'],
  [16, 'Turn right 16°'],
  [-135, 'Turn left 135°'],
  [136, 'Turn around'],
])('formats a turn of %d° as "%s"', (turnDeg, expected) => {
  expect(formatTurnCue(turnDeg)).toBe(expected);
});

test.each([
  [216.87, '−143.1'],
  [359.99, '0.0'],
  [180.01, '180.0'],
])('formats yaw %d as F3 does: %s', (yawDeg, expected) => {
  expect(formatYaw(yawDeg)).toBe(expected);
});

test.each([
  [116.9, 'NW 116.9°'],
  [0, 'S 0°'],
  [270, 'E −90°'],
])('formats facing %d as "%s"', (yawDeg, expected) => {
  expect(formatFacing(yawDeg)).toBe(expected);
});

test('capitalizes the direction name', () => {
  expect(formatDirectionName(216.87)).toBe('Northeast');
});

test('states the change on each axis', () => {
  expect(formatAxisChanges({x: 10, z: 10}, {x: 310, z: -390})).toBe(
    'X up 300 · Z down 400',
  );
});

test('omits an axis that needs no change', () => {
  expect(formatAxisChanges({x: 100, z: 100}, {x: 100, z: 300})).toBe(
    'Z up 200',
  );
});
