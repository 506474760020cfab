import {buildBackup} from './buildBackup';
import {
  buildWorld,
  createSequentialId,
  TIMESTAMP,
  WORLD_ID,
} from '../../../test/builders';
import {buildFullDatabase} from '../../../test/storage/buildFullDatabase';

const EMPTY_WORLD = buildWorld({id: createSequentialId(), name: 'Creative'});
const DATABASE = {...buildFullDatabase(), worlds: [buildWorld(), EMPTY_WORLD]};

test('a world backup has only its world', () => {
  expect(buildBackup(DATABASE, EMPTY_WORLD.id, TIMESTAMP)).toMatchObject({
    scope: 'world',
    worlds: [EMPTY_WORLD],
  });
});

test.each([
  'locations',
  'tags',
  'locationTags',
  'screenshots',
  'portalLinks',
  'playerPositions',
])('a world backup has the %s of its world only', name => {
  expect(buildBackup(DATABASE, WORLD_ID, TIMESTAMP)[name]).toEqual(
    DATABASE[name],
  );
  expect(buildBackup(DATABASE, EMPTY_WORLD.id, TIMESTAMP)[name]).toEqual([]);
});

test('a full backup has the settings', () => {
  expect(buildBackup(DATABASE, null, TIMESTAMP).settings).toEqual(
    DATABASE.settings,
  );
});

test('a world backup has no settings', () => {
  expect(buildBackup(DATABASE, WORLD_ID, TIMESTAMP).settings).toBeUndefined();
});
