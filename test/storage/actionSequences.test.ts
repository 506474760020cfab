import fc from 'fast-check';

import {databaseAtom} from '@/atoms/database';
import {databaseSchema} from '@/models/database';
import {listPreservedImages} from '@/storage/preservedImages';
import {getFilePaths, listScreenshotFiles} from '@/storage/screenshotFiles';

import {
  actionArbitrary,
  createBackupTexts,
  finishMaintenance,
  runAction,
} from './actionArbitrary';
import {buildFullDatabase} from './buildFullDatabase';
import {
  createBackupText,
  createDevice,
  launchStore,
  readStoredData,
  restoreOnNewDevice,
  waitForMaintenance,
} from './device';
import {WORLD_ID} from '../builders';

const SEED = 20260101;

/** Calls `checkDevice` at the end of each random sequence of actions. */
function checkSequences(checkDevice) {
  const actionsArbitrary = fc.array(actionArbitrary, {
    maxLength: 30,
    size: 'max',
  });
  const property = fc.asyncProperty(actionsArbitrary, async actions => {
    const services = await createDevice(buildFullDatabase());
    const backupTexts = await createBackupTexts(services, WORLD_ID);
    const device = {services, backupTexts, store: await launchStore(services)};
    await waitForMaintenance();
    for (const action of actions) {
      await runAction(device, action);
    }
    await finishMaintenance(device);
    await checkDevice(device.store.get(databaseAtom), services);
  });
  return fc.assert(property, {seed: SEED, numRuns: 100});
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('after any sequence of actions', () => {
  test('every record passes the validation of a snapshot', () =>
    checkSequences(database => {
      expect(databaseSchema.parse(database)).toEqual(database);
    }));

  test('a full backup restores to the same records and images', () =>
    checkSequences(async (_database, services) => {
      const target = await restoreOnNewDevice(await createBackupText(services));

      expect(await readStoredData(target)).toEqual({
        ...(await readStoredData(services)),
        activeTrip: null,
      });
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

  test('the image files are exactly those with a record or a preservation marker', () =>
    checkSequences(async ({screenshots}, {fileSystem}) => {
      const preservedPaths = await listPreservedImages(fileSystem);

      expect(new Set(await listScreenshotFiles(fileSystem))).toEqual(
        new Set([...getFilePaths(screenshots), ...preservedPaths]),
      );
    }));
});
