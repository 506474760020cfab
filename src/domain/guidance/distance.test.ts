import {calculateDistance, calculateSegmentDistance} from './distance';

const START = {x: 0, z: 0};
const END = {x: 10, z: 0};

test('measures the horizontal distance', () => {
  expect(calculateDistance({x: 10, z: 10}, {x: 310, z: -390})).toBe(500);
});

test('measures perpendicular to a segment beside the point', () => {
  expect(calculateSegmentDistance({x: 5, z: 3}, START, END)).toBe(3);
});

test('measures to the end of a segment that stops short of the point', () => {
  expect(calculateSegmentDistance({x: 13, z: 4}, START, END)).toBe(5);
});

test('treats a segment of length 0 as a point', () => {
  expect(calculateSegmentDistance({x: 3, z: 4}, START, START)).toBe(5);
});
