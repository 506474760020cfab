import fc from 'fast-check';

import {buildBackup} from '@/domain/backup/buildBackup';
import {parseBackup} from '@/domain/backup/parseBackup';
import {restoreBackup} from '@/domain/backup/restoreBackup';
import {databaseSchema} from '@/models/database';

import {databaseArbitrary} from './databaseArbitrary';
import {
  createBackupText,
  createDevice,
  readStoredData,
  restoreOnNewDevice,
} from './device';
import {CHANGE_CONTEXT, TIMESTAMP} from '../builders';

const SEED = 20260101;

function applyRestore(device, source, mode) {
  const worldId = mode === 'addWorld' ? source.worlds[0].id : null;
  const backup = buildBackup(source, worldId, TIMESTAMP);
  return {...device, ...restoreBackup(device, {backup, mode}, CHANGE_CONTEXT)};
}

function checkDatabasePairs(checkPair) {
  fc.assert(fc.property(databaseArbitrary, databaseArbitrary, checkPair), {
    seed: SEED,
    numRuns: 500,
  });
}

function expectUnique(values) {
  expect([...new Set(values)]).toEqual(values);
}

test('a full backup restores to the same data and images', async () => {
  const property = fc.asyncProperty(databaseArbitrary, async database => {
    const source = await createDevice(database);

    const target = await restoreOnNewDevice(await createBackupText(source));

    expect(await readStoredData(target)).toEqual(await readStoredData(source));
  });
  await fc.assert(property, {seed: SEED, numRuns: 100});
});

test('merging a backup a second time changes nothing', () => {
  checkDatabasePairs((device, source) => {
    const merged = applyRestore(device, source, 'merge');

    expect(applyRestore(merged, source, 'merge')).toEqual(merged);
  });
});

test('merging a backup of the device itself changes nothing', () => {
  checkDatabasePairs(device => {
    expect(applyRestore(device, device, 'merge')).toEqual(device);
  });
});

describe.each(['merge', 'addWorld'])('%s', mode => {
  test('keeps every limit and reference', () => {
    checkDatabasePairs((device, source) => {
      const result = applyRestore(device, source, mode);

      expect(databaseSchema.parse(result)).toEqual(result);
      expect(() =>
        parseBackup(buildBackup(result, null, TIMESTAMP)),
      ).not.toThrow();
    });
  });

  test('keeps world names unique', () => {
    checkDatabasePairs((device, source) => {
      const {worlds} = applyRestore(device, source, mode);

      expectUnique(worlds.map(({name}) => name.toLowerCase()));
    });
  });

  test('keeps tag labels unique', () => {
    checkDatabasePairs((device, source) => {
      const {tags} = applyRestore(device, source, mode);

      expectUnique(
        tags.map(({worldId, label}) => worldId + label.toLowerCase()),
      );
    });
  });

  test('removes no location', () => {
    checkDatabasePairs((device, source) => {
      const {locations} = applyRestore(device, source, mode);

      expect(locations.map(({id}) => id)).toEqual(
        expect.arrayContaining(device.locations.map(({id}) => id)),
      );
    });
  });
});
