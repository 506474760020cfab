import {buildSearchIndex, searchLocations} from './searchLocations';
import {buildLocation, buildTag} from '../../../test/builders';

const castle = buildLocation({
  name: 'Old Château',
  biome: 'Cherry Grove',
  notes: 'Bring torches (two stacks).',
});
const mine = buildLocation({name: 'Old mine'});
const tags = [buildTag({label: 'Décor'}), buildTag({label: 'loot'})];
const searchIndex = buildSearchIndex([castle, mine], {
  tags,
  locationTags: tags.map(tag => ({locationId: castle.id, tagId: tag.id})),
});

test.each([
  ['name', 'Château'],
  ['biome', 'Grove'],
  ['notes', 'torch'],
  ['first tag', 'Décor'],
  ['second tag', 'loot'],
])('matches the %s', (_fieldName, query) => {
  expect(searchLocations(searchIndex, query)).toEqual([castle]);
});

test('ignores case and accents in the location', () => {
  expect(searchLocations(searchIndex, 'chateau')).toEqual([castle]);
});

test('ignores case and accents in the query', () => {
  expect(searchLocations(searchIndex, 'MÏNE')).toEqual([mine]);
});

test('requires every word, in any order and any field', () => {
  expect(searchLocations(searchIndex, 'cherry old')).toEqual([castle]);
});

test('treats regular expression syntax as text', () => {
  expect(searchLocations(searchIndex, '(two')).toEqual([castle]);
});

test.each(['null', 'undefined'])(
  'does not match "%s" in a missing field',
  query => {
    expect(searchLocations(searchIndex, query)).toEqual([]);
  },
);

test('returns every location in index order for a blank query', () => {
  expect(searchLocations(searchIndex, '  ')).toEqual([castle, mine]);
});
