import {EMPTY_FILTER, filterLocations} from './filterLocations';
import {buildLocation} from '../../../test/builders';

const home = buildLocation({category: 'base'});
const farm = buildLocation({category: 'farm'});
const hub = buildLocation({category: 'portal', dimension: 'nether'});
const locationTags = [
  {locationId: home.id, tagId: 'safe'},
  {locationId: hub.id, tagId: 'safe'},
  {locationId: farm.id, tagId: 'food'},
  {locationId: hub.id, tagId: 'travel'},
];

function applyFilter(filter) {
  return filterLocations(
    [home, farm, hub],
    {...EMPTY_FILTER, ...filter},
    locationTags,
  );
}

test('keeps every location for the empty filter', () => {
  expect(applyFilter({})).toEqual([home, farm, hub]);
});

test('keeps the locations of the dimension', () => {
  expect(applyFilter({dimension: 'nether'})).toEqual([hub]);
});

test('keeps the locations of any selected category', () => {
  expect(applyFilter({categories: ['base', 'portal']})).toEqual([home, hub]);
});

test('keeps the locations with any selected tag', () => {
  expect(applyFilter({tagIds: ['food', 'travel']})).toEqual([farm, hub]);
});

test('requires a match for every property', () => {
  expect(applyFilter({dimension: 'overworld', tagIds: ['safe']})).toEqual([
    home,
  ]);
});
