import {isNewDuplicate} from './duplicates';
import {buildLocation, createSequentialId} from '../../../test/builders';

const stored = buildLocation();

test('finds a location with the same world, name and coordinates', () => {
  expect(isNewDuplicate([stored], buildLocation())).toBe(true);
});

test('ignores the case of the name', () => {
  expect(isNewDuplicate([stored], buildLocation({name: 'HOME'}))).toBe(true);
});

test.each([
  {name: 'Farm'},
  {x: 1},
  {y: 65},
  {z: -1},
  {dimension: 'nether'},
  {worldId: createSequentialId()},
])('accepts a location that differs by %j', difference => {
  expect(isNewDuplicate([stored], buildLocation(difference))).toBe(false);
});

test('does not compare an edited location with itself', () => {
  expect(isNewDuplicate([stored], stored)).toBe(false);
});

test('accepts an edit of a location that already was a duplicate', () => {
  expect(isNewDuplicate([stored, buildLocation()], stored)).toBe(false);
});

test('finds an edit that makes a location equal to another', () => {
  const farm = buildLocation({name: 'Farm'});

  expect(isNewDuplicate([stored, farm], {...farm, name: 'Home'})).toBe(true);
});
