import {assignColumn, getMissingFields} from './columnMapping';

const MAPPING = {name: 0, x: 1, y: 2, z: 3};

test('assigning a mapped field swaps the two columns', () => {
  expect(assignColumn(MAPPING, 2, 'z')).toEqual({name: 0, x: 1, y: 3, z: 2});
});

test('assigning no field unmaps the column', () => {
  expect(assignColumn(MAPPING, 2, undefined)).toEqual({name: 0, x: 1, z: 3});
});

test('assigning coordinates unmaps X and Z', () => {
  expect(assignColumn(MAPPING, 4, 'coordinates')).toEqual({
    name: 0,
    y: 2,
    coordinates: 4,
  });
});

test.each([
  [{}, ['name', 'x', 'z']],
  [{name: 0, x: 1, z: 2}, []],
  [{name: 0, coordinates: 1}, []],
])('the mapping %j lacks %j', (mapping, expectedFields) => {
  expect(getMissingFields(mapping)).toEqual(expectedFields);
});
