import {utf8fromString} from '@exodus/bytes/utf8.js';
import uuid from 'react-native-uuid';

import {databaseAtom} from '@/atoms/database';
import {
  deleteLocationAtom,
  undoDeletionsAtom,
  undoToastAtom,
} from '@/atoms/deleteLocation';
import {importLocationsAtom} from '@/atoms/importLocations';
import {saveLocationAtom, setPortalPartnerAtom} from '@/atoms/locations';
import {servicesAtom} from '@/atoms/services';
import {storageStateAtom} from '@/atoms/storageState';
import {recordArrivalAtom} from '@/atoms/trip';
import {deleteWorldAtom} from '@/atoms/worlds';
import {previewImport} from '@/domain/import/previewImport';
import {COLLECTION_NAMES} from '@/models/database';
import {loadDatabase} from '@/storage/loadDatabase';
import {listScreenshotFiles} from '@/storage/screenshotFiles';

import {buildFullDatabase} from './buildFullDatabase';
import {
  createBackupText,
  createDevice,
  discardStore,
  launchStore,
  offerDocument,
  readStoredData,
  restoreDocument,
  waitForMaintenance,
} from './device';
import {
  buildLocation,
  buildScreenshot,
  CHANGE_TIMESTAMP,
  WORLD_ID,
} from '../builders';
import {injectWriteFault} from '../fakes/injectWriteFault';

const DATABASE = buildFullDatabase();
const [PORTAL, , HOME] = DATABASE.locations;
/** Replaces `PORTAL` and its screenshot, and adds a location. */
const BACKUP_DATABASE = {
  ...DATABASE,
  locations: [
    {...PORTAL, name: 'Gate', updatedAt: CHANGE_TIMESTAMP},
    buildLocation({name: 'Mine'}),
  ],
  screenshots: [buildScreenshot(PORTAL.id), buildScreenshot(PORTAL.id)],
  portalLinks: [],
};
const PICKED_IMAGE = {
  filePath: '/cache/picked.png',
  mimeType: 'image/png',
  width: 4,
  height: 3,
  byteCount: 12,
};

function createRestoreOperation(mode, worldId) {
  return {
    async prepareStore(_store, services) {
      const source = await createDevice(BACKUP_DATABASE);
      await offerDocument(services, await createBackupText(source, worldId));
    },
    runOperation: store => restoreDocument(store, mode).catch(() => false),
  };
}

/** `runOperation` returns whether the operation reported success. */
const OPERATIONS = {
  save: {
    prepareStore: (_store, {fileSystem}) =>
      fileSystem.writeBase64(PICKED_IMAGE.filePath, btoa('picked image')),
    runOperation: store =>
      store.set(saveLocationAtom, {
        fields: {...PORTAL, name: 'Gate'},
        tagLabels: ['travel'],
        partner: {type: 'none'},
        retainedScreenshotIds: [],
        addedImages: [PICKED_IMAGE, PICKED_IMAGE],
      }),
  },
  link: {
    runOperation: store =>
      store.set(setPortalPartnerAtom, {
        locationId: PORTAL.id,
        partner: {type: 'new'},
      }),
  },
  arrive: {runOperation: store => store.set(recordArrivalAtom, HOME.id)},
  'delete location': {
    runOperation: store => store.set(deleteLocationAtom, PORTAL.id),
  },
  'delete world': {runOperation: store => store.set(deleteWorldAtom, WORLD_ID)},
  undo: {
    async prepareStore(store) {
      store.set(deleteLocationAtom, PORTAL.id);
      await waitForMaintenance();
    },
    runOperation: store => store.set(undoDeletionsAtom),
  },
  import: {
    runOperation(store) {
      const {validRows} = previewImport(
        utf8fromString('name,x,y,z,tags\nMill,1,2,3,wheat\nCave,4,5,6,mining'),
      );
      return store.set(importLocationsAtom, {
        worldId: WORLD_ID,
        rows: validRows,
      });
    },
  },
  'Replace all': createRestoreOperation('replaceAll', null),
  Merge: createRestoreOperation('merge', null),
  'Add as new world': createRestoreOperation('addWorld', WORLD_ID),
};

/** Makes every run create the same ids and timestamps. */
function resetIdsAndClock() {
  let idCount = 0;
  jest.spyOn(uuid, 'v4').mockImplementation(() => {
    idCount += 1;
    return `11111111-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  });
  jest.useFakeTimers({now: Date.parse('2026-03-01T00:00:00Z')});
}

/** Runs the operation, and the snapshot and cleanup after it, with `fault` from write `faultIndex`. */
async function runWithFault({prepareStore, runOperation}, fault, faultIndex) {
  resetIdsAndClock();
  const services = await createDevice(DATABASE);
  const store = await launchStore(services);
  await waitForMaintenance();
  await prepareStore?.(store, services);
  const dataBefore = await readStoredData(services);

  const {faultyServices, getWriteCount} = injectWriteFault(
    services,
    fault,
    faultIndex,
  );
  store.set(servicesAtom, faultyServices);
  const isSuccessful = await runOperation(store);
  store.set(undoToastAtom, null);
  await waitForMaintenance();
  return {
    services,
    store,
    dataBefore,
    isSuccessful,
    writeCount: getWriteCount(),
  };
}

/** Calls `checkRun` once per write. `expectedData` is the state after if the run reported success, else before. */
async function forEachFaultIndex(operation, fault, checkRun) {
  const {services, dataBefore, writeCount} = await runWithFault(
    operation,
    fault,
    Infinity,
  );
  const dataAfter = await readStoredData(services);
  expect(dataAfter).not.toEqual(dataBefore);

  const outcomes = new Set();
  for (let faultIndex = 0; faultIndex < writeCount; faultIndex += 1) {
    const run = await runWithFault(operation, fault, faultIndex);
    outcomes.add(run.isSuccessful);
    await checkRun({
      ...run,
      expectedData: run.isSuccessful ? dataAfter : dataBefore,
    });
  }
  expect(outcomes).toEqual(new Set([false, true]));
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  test('a full disk at any write leaves the state before or after', () =>
    forEachFaultIndex(
      operation,
      'fullDisk',
      async ({services, store, expectedData}) => {
        expect(await readStoredData(services)).toEqual(expectedData);
        expect(store.get(databaseAtom)).toEqual(
          loadDatabase(services.keyValueStore),
        );
      },
    ));

  test('a crash at any write restarts with the state before or after', () =>
    forEachFaultIndex(operation, 'crash', async ({services, expectedData}) => {
      const store = await launchStore(services);
      await waitForMaintenance();

      expect(store.get(storageStateAtom).status).toBe('ready');
      expect(await readStoredData(services)).toEqual(expectedData);
    }));

  test('the restart after a crash removes every unreferenced key and image', () =>
    forEachFaultIndex(operation, 'crash', async ({services, expectedData}) => {
      await launchStore(services);
      await waitForMaintenance();

      expect(services.keyValueStore.getAllKeys()).toHaveLength(
        COLLECTION_NAMES.length + 1,
      );
      expect(await listScreenshotFiles(services.fileSystem)).toHaveLength(
        expectedData.screenshots.length,
      );
    }));

  test('a crash that also corrupts the store recovers the state before or after', () =>
    forEachFaultIndex(
      operation,
      'crash',
      async ({services, dataBefore, expectedData}) => {
        discardStore(services);
        await launchStore(services);

        expect([dataBefore, expectedData]).toContainEqual(
          await readStoredData(services),
        );
      },
    ));
});

test.each(['fullDisk', 'crash'])(
  'the next launch completes a recovery that %s interrupted at any write',
  async fault => {
    async function runRecovery(faultIndex) {
      resetIdsAndClock();
      const services = await createDevice(DATABASE);
      await launchStore(services);
      await waitForMaintenance();
      await services.fileSystem.writeBase64(
        '/documents/screenshots/new.png',
        'AAAA',
      );
      discardStore(services);
      const {faultyServices, getWriteCount} = injectWriteFault(
        services,
        fault,
        faultIndex,
      );
      await launchStore(faultyServices);
      return {services, writeCount: getWriteCount()};
    }

    const {writeCount} = await runRecovery(Infinity);
    expect(writeCount).toBeGreaterThan(COLLECTION_NAMES.length);
    for (let faultIndex = 0; faultIndex < writeCount; faultIndex += 1) {
      const {services} = await runRecovery(faultIndex);
      const store = await launchStore(services);
      await waitForMaintenance();

      expect(store.get(databaseAtom)).toEqual(DATABASE);
      expect(await listScreenshotFiles(services.fileSystem)).toHaveLength(2);
    }
  },
);
