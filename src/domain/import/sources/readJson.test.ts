import {BACKUP_FORMAT} from '@/models/backup';

import {
  buildDatabase,
  buildLocation,
  buildTag,
  TIMESTAMP,
} from '../../../../test/builders';
import {previewText, summarizeImport} from '../../../../test/importHelpers';

function formatBackup(overrides) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: 1,
    scope: 'full',
    createdAt: TIMESTAMP,
    ...buildDatabase(),
    ...overrides,
  });
}

test('reads keys in any case and order', () => {
  expect(
    summarizeImport(
      '[{"name":"A","x":1,"y":2,"z":3},{"Z":"6","X":"4"," Name":"B"}]',
    ),
  ).toEqual(['A: 1 2 3 overworld', 'B: 4 64 6 overworld']);
});

test.each([
  '"x":1.234,"y":2,"z":-3.5',
  '"pos":[1.234,2,-4]',
  '"position":{"z":-4,"x":1,"y":2}',
])('reads the coordinates %s', fields => {
  expect(summarizeImport(`[{"name":"A",${fields}}]`)).toEqual([
    'A: 1 2 -4 overworld',
  ]);
});

test('reads a dimension that is nested with the coordinates', () => {
  expect(
    summarizeImport(
      '[{"name":"A","location":{"x":1,"y":2,"z":3,"dimension":"nether"}}]',
    ),
  ).toEqual(['A: 1 2 3 nether']);
});

test.each([
  ['"a;b"', ['a', 'b']],
  ['["a;b","c"]', ['a;b', 'c']],
])('reads the tags %s', (json, tags) => {
  expect(
    previewText(`[{"name":"A","x":1,"z":3,"tags":${json}}]`).validRows,
  ).toMatchObject([{tags}]);
});

test.each([
  ['{"name":"A","x":null,"z":3}', 'X is empty'],
  ['{"name":"A","x":true,"z":3}', 'X is “true”, which isn’t a number'],
  ['null', '“null” isn’t a location'],
])('rejects the element %s', (element, reason) => {
  expect(summarizeImport(`[${element}]`)).toEqual([`Row 1: ${reason}`]);
});

test('refuses truncated JSON', () => {
  expect(() => previewText('[{"name":"A","x":1,')).toThrow('cut off');
});

test('refuses an object that is not a backup', () => {
  expect(() => previewText('{"name":"A"}')).toThrow(
    'isn’t a list of locations or a backup',
  );
});

test('reads the locations of a backup with their tags', () => {
  const fields = {
    name: 'Hub',
    x: -5,
    dimension: 'nether',
    biome: 'Crimson Forest',
    category: 'portal',
    notes: 'Left\nright',
  };
  const location = buildLocation(fields);
  const tag = buildTag({label: 'ice;road'});
  const backup = formatBackup({
    locations: [location],
    tags: [tag],
    locationTags: [{locationId: location.id, tagId: tag.id}],
  });

  expect(previewText(backup).validRows).toMatchObject([
    {...fields, tags: ['ice;road']},
  ]);
});

test('refuses a backup of a newer version', () => {
  expect(() => previewText(formatBackup({version: 2}))).toThrow(
    'needs a newer Wayblock',
  );
});

test('refers a backup of more than 10,000 locations to Restore', () => {
  const backup = formatBackup({locations: Array(10_001).fill(buildLocation())});

  expect(() => previewText(backup)).toThrow(
    expect.objectContaining({code: 'largeBackup'}),
  );
});
