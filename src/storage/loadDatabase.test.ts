import {EMPTY_DATABASE} from '@/models/database';

import {NewerFormatError} from './formatVersion';
import {loadDatabase} from './loadDatabase';
import {buildWorld} from '../../test/builders';
import {createMemoryKeyValueStore} from '../../test/fakes/createMemoryKeyValueStore';

const manifest =
  '{"formatVersion":1,"revision":3,"collectionRevisions":{"worlds":3}}';

function loadValues(values) {
  return loadDatabase(
    createMemoryKeyValueStore(new Map(Object.entries(values))),
  );
}

test('returns the empty database for an empty store', () => {
  expect(loadValues({})).toEqual(EMPTY_DATABASE);
});

test('reads only the revision that the manifest names', () => {
  const worlds = [buildWorld()];

  const database = loadValues({
    manifest,
    'worlds.3': JSON.stringify(worlds),
    'worlds.4': '[]',
    'tags.4': '[{',
  });

  expect(database).toEqual({...EMPTY_DATABASE, worlds});
});

test('throws when a live key is missing', () => {
  expect(() => loadValues({manifest})).toThrow('missing key "worlds.3"');
});

test('throws when a collection is not an array', () => {
  expect(() => loadValues({manifest, 'worlds.3': '{}'})).toThrow('wrong type');
});

test('recognizes a newer format whatever the shape of its manifest', () => {
  expect(() =>
    loadValues({manifest: '{"formatVersion":2,"tables":[]}'}),
  ).toThrow(NewerFormatError);
});
