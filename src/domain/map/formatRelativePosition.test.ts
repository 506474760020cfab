import {formatRelativePosition} from './formatRelativePosition';

test('states the distance and the compass direction', () => {
  expect(formatRelativePosition({x: 10, z: 10}, {x: 310, z: -390})).toBe(
    '500 blocks northeast',
  );
});

test('states no direction for coincident points', () => {
  expect(formatRelativePosition({x: 10, z: 10}, {x: 10, z: 10})).toBe(
    'right here',
  );
});
