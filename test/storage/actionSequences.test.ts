import fc from 'fast-check';

import {databaseAtom} from '@/atoms/database';
import {buildBackup} from '@/domain/backup/buildBackup';
import {parseBackup} from '@/domain/backup/parseBackup';
import {databaseSchema} from '@/models/database';
import {listPreservedImages} from '@/storage/preservedImages';
import {getFilePaths, listScreenshotFiles} from '@/storage/screenshotFiles';

import {
  actionSequenceArbitrary,
  finishMaintenance,
  runAction,
} from './actionArbitrary';
import {buildFullDatabase} from './buildFullDatabase';
import {createDevice, launchStore, waitForMaintenance} from './device';
import {TIMESTAMP} from '../builders';

const SEED = 20260101;

/** Calls `checkState` after each action of each random sequence. */
function checkSequences(checkState) {
  const property = fc.asyncProperty(actionSequenceArbitrary, async actions => {
    const services = await createDevice(buildFullDatabase());
    const device = {services, store: await launchStore(services)};
    await waitForMaintenance();
    await runAction(device, {name: 'writeBackups', delayMs: 0, index: 0});
    for (const action of actions) {
      await runAction(device, action);
      await checkState(device.store.get(databaseAtom), device);
    }
  });
  return fc.assert(property, {seed: SEED, numRuns: 100});
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('after any sequence of actions', () => {
  test('the records pass the validation of a snapshot', () =>
    checkSequences(database => {
      expect(databaseSchema.parse(database)).toEqual(database);
    }));

  test('the records pass the validation of a backup', () =>
    checkSequences(database => {
      const backup = buildBackup(database, null, TIMESTAMP);

      expect(() => parseBackup(backup)).not.toThrow();
    }));

  test('an active trip has a stored target', () =>
    checkSequences(({activeTrip, locations}) => {
      expect([undefined, ...locations.map(({id}) => id)]).toContain(
        activeTrip?.targetLocationId,
      );
    }));

  test('every tag has a location', () =>
    checkSequences(({tags, locationTags}) => {
      expect(new Set(tags.map(({id}) => id))).toEqual(
        new Set(locationTags.map(({tagId}) => tagId)),
      );
    }));

  test('every screenshot has its image', () =>
    checkSequences(async ({screenshots}, {services}) => {
      expect(await listScreenshotFiles(services.fileSystem)).toEqual(
        expect.arrayContaining(getFilePaths(screenshots)),
      );
    }));

  test('the cleanup leaves only images with a record or a preservation marker', () =>
    checkSequences(async ({screenshots}, device) => {
      const {fileSystem} = device.services;
      await finishMaintenance(device);

      const preservedPaths = await listPreservedImages(fileSystem);
      expect(new Set(await listScreenshotFiles(fileSystem))).toEqual(
        new Set([...getFilePaths(screenshots), ...preservedPaths]),
      );
    }));
});
