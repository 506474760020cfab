import {buildBackup} from './buildBackup';
import {describeBackupFailure} from './describeBackupFailure';
import {parseBackup} from './parseBackup';
import {
  buildScreenshot,
  buildWorld,
  createSequentialId,
  TIMESTAMP,
} from '../../../test/builders';
import {buildFullDatabase} from '../../../test/storage/buildFullDatabase';

const OTHER_WORLD = buildWorld({id: createSequentialId(), name: 'Creative'});
const BACKUP = buildBackup(
  {...buildFullDatabase(), worlds: [buildWorld(), OTHER_WORLD]},
  null,
  TIMESTAMP,
);
const [PORTAL, , HOME] = BACKUP.locations;
const UNKNOWN_ID = createSequentialId();

function getFailure(overrides) {
  try {
    parseBackup({...BACKUP, ...overrides});
    return null;
  } catch (error) {
    return error.failure;
  }
}

function getFailureOfFirstRecord(name, fields) {
  const [firstRecord, ...otherRecords] = BACKUP[name];
  return getFailure({[name]: [{...firstRecord, ...fields}, ...otherRecords]});
}

test('accepts a backup without positions and settings', () => {
  const backup = parseBackup({
    ...BACKUP,
    playerPositions: undefined,
    settings: undefined,
  });

  expect(backup.playerPositions).toEqual([]);
});

test('converts a timestamp with an offset to UTC, so that a merge compares instants', () => {
  const {worlds} = parseBackup({
    ...BACKUP,
    worlds: [buildWorld({updatedAt: '2026-01-01T14:00:00+02:00'})],
  });

  expect(worlds[0].updatedAt).toBe('2026-01-01T12:00:00.000Z');
});

test('validates the version before the records', () => {
  expect(getFailure({version: 2, worlds: null})).toEqual({
    kind: 'newerVersion',
  });
});

test.each([0, '1', undefined])('refuses the version %p', version => {
  expect(getFailure({version})).toEqual({
    kind: 'invalidValue',
    path: ['version'],
  });
});

test('refuses a world backup with two worlds', () => {
  expect(getFailure({scope: 'world'})).toEqual({
    kind: 'invalidValue',
    path: ['worlds'],
  });
});

test('names the record and the field of an invalid value', () => {
  const failure = getFailureOfFirstRecord('locations', {y: 321});

  expect(describeBackupFailure(failure).message).toContain(
    'Location 1 has a missing or invalid “y”.',
  );
});

test.each([
  ['locations', 'an unknown world', {worldId: UNKNOWN_ID}],
  ['tags', 'an unknown world', {worldId: UNKNOWN_ID}],
  ['playerPositions', 'an unknown world', {worldId: UNKNOWN_ID}],
  ['screenshots', 'an unknown location', {locationId: UNKNOWN_ID}],
  ['locationTags', 'an unknown location', {locationId: UNKNOWN_ID}],
  ['locationTags', 'an unknown tag', {tagId: UNKNOWN_ID}],
  ['portalLinks', 'an unknown location', {netherLocationId: UNKNOWN_ID}],
  ['portalLinks', 'another world', {worldId: OTHER_WORLD.id}],
  ['portalLinks', 'the wrong dimension', {netherLocationId: PORTAL.id}],
  [
    'portalLinks',
    'a location that is not a portal',
    {overworldLocationId: HOME.id},
  ],
])('refuses %s that reference %s', (name, _description, fields) => {
  expect(getFailureOfFirstRecord(name, fields)).toEqual({
    kind: 'invalidReference',
    path: [name, 0],
  });
});

test('refuses a location with a tag of another world', () => {
  expect(getFailureOfFirstRecord('tags', {worldId: OTHER_WORLD.id})).toEqual({
    kind: 'invalidReference',
    path: ['locationTags', 0],
  });
});

test.each([
  'worlds',
  'locations',
  'tags',
  'locationTags',
  'screenshots',
  'portalLinks',
  'playerPositions',
])('refuses a duplicate in %s', name => {
  const records = BACKUP[name];

  expect(getFailure({[name]: [...records, records[0]]})).toEqual({
    kind: 'duplicate',
    path: [name, records.length],
  });
});

test('refuses two links to one portal', () => {
  const [link] = BACKUP.portalLinks;

  expect(
    getFailure({portalLinks: [link, {...link, id: UNKNOWN_ID}]}).kind,
  ).toBe('duplicate');
});

test('refuses a sixth screenshot of one location', () => {
  const screenshots = Array.from({length: 6}, () => buildScreenshot(HOME.id));

  expect(getFailure({screenshots})).toEqual({
    kind: 'screenshotLimit',
    path: ['screenshots', 5],
  });
});
