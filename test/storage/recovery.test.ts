import {openBackupAtom} from '@/atoms/backups';
import {databaseAtom} from '@/atoms/database';
import {updateSettingsAtom} from '@/atoms/settings';
import {resetStoreAtom, storageStateAtom} from '@/atoms/storageState';
import {EMPTY_DATABASE} from '@/models/database';
import {listScreenshotFiles} from '@/storage/screenshotFiles';
import {listSnapshotRevisions} from '@/storage/snapshots';

import {buildFullDatabase} from './buildFullDatabase';
import {
  createBackupText,
  createDevice,
  createTransferOptions,
  discardStore,
  DOCUMENT_PATH,
  getStoredValues,
  launchStore,
  offerDocument,
  waitForMaintenance,
} from './device';
import {createFakeServices} from '../fakes/createFakeServices';

const DATABASE = buildFullDatabase();
const NEWEST_SNAPSHOT_PATH = '/documents/snapshots/snapshot.2.json';
const UNREFERENCED_PATH = '/documents/screenshots/unreferenced.png';

let services;

async function saveArrivalRadius(store, arrivalRadius) {
  store.set(updateSettingsAtom, {arrivalRadius});
  await waitForMaintenance();
}

async function relaunchStore() {
  const store = await launchStore(services);
  await waitForMaintenance();
  return {
    store,
    status: store.get(storageStateAtom).status,
    ...store.get(databaseAtom),
  };
}

// Snapshot 1 has an arrivalRadius of 8, and snapshot 2 of 20.
beforeEach(async () => {
  jest.useFakeTimers();
  services = await createDevice(DATABASE);
  const {store} = await relaunchStore();
  await saveArrivalRadius(store, 20);
});

test('a fresh install is ready without writing anything', async () => {
  services = createFakeServices();

  expect((await relaunchStore()).status).toBe('ready');
  expect(getStoredValues(services)).toEqual({});
});

test('a fresh install is ready after the app closed during its first restore', async () => {
  const backupText = await createBackupText(services);
  services = createFakeServices();
  await offerDocument(services, backupText);
  const {store} = await relaunchStore();
  await store.set(openBackupAtom, DOCUMENT_PATH, createTransferOptions());

  expect((await relaunchStore()).status).toBe('ready');
});

test.each([
  ['is empty', () => discardStore(services)],
  ['has an invalid manifest', store => store.setString('manifest', '{')],
  ['has no manifest', store => store.removeKey('manifest')],
  ['lacks a live key', store => store.removeKey('locations.1')],
  ['has invalid JSON', store => store.setString('locations.1', '[{')],
  ['has a value of the wrong type', store => store.setString('tags.1', 'null')],
])(
  'recovers the newest snapshot when the store %s',
  async (_description, corruptStore) => {
    corruptStore(services.keyValueStore);

    expect(await relaunchStore()).toMatchObject({
      ...DATABASE,
      status: 'recovered',
      settings: {arrivalRadius: 20},
    });
  },
);

test('recovers when the store has rolled back to before the newest snapshot', async () => {
  services.keyValueStore = (await createDevice(DATABASE)).keyValueStore;

  expect(await relaunchStore()).toMatchObject({
    status: 'recovered',
    settings: {arrivalRadius: 20},
  });
});

test.each([
  ['is truncated', text => text.slice(0, -10)],
  ['has an invalid record', text => text.replace('"y":64', '"y":640')],
])(
  'recovers the older snapshot when the newest one %s',
  async (_description, corruptText) => {
    const text = atob(
      await services.fileSystem.readBase64(NEWEST_SNAPSHOT_PATH),
    );
    await services.fileSystem.writeBase64(
      NEWEST_SNAPSHOT_PATH,
      btoa(corruptText(text)),
    );
    discardStore(services);

    expect(await relaunchStore()).toMatchObject({
      ...DATABASE,
      status: 'recovered',
    });
  },
);

test('reports a recovery only once', async () => {
  discardStore(services);
  await relaunchStore();

  expect((await relaunchStore()).status).toBe('ready');
});

test('a change after a recovery survives a second recovery', async () => {
  discardStore(services);
  await saveArrivalRadius((await relaunchStore()).store, 30);
  discardStore(services);

  expect((await relaunchStore()).settings.arrivalRadius).toBe(30);
});

test('drops a recovered screenshot whose image is missing', async () => {
  await services.fileSystem.deletePath('/documents/screenshots');
  discardStore(services);

  expect((await relaunchStore()).screenshots).toEqual([]);
});

test('keeps an image that a recovery left unreferenced on later launches', async () => {
  await services.fileSystem.writeBase64(UNREFERENCED_PATH, 'AAAA');
  discardStore(services);
  await relaunchStore();

  await saveArrivalRadius((await relaunchStore()).store, 30);

  expect(await services.fileSystem.hasFile(UNREFERENCED_PATH)).toBe(true);
});

test('a loaded store is ready when the snapshots cannot be listed', async () => {
  jest
    .spyOn(services.fileSystem, 'listFileNames')
    .mockRejectedValue(new Error('EIO'));

  expect((await relaunchStore()).status).toBe('ready');
});

describe.each([
  {
    description: 'an unreadable store without a snapshot',
    expectedStatus: 'unreadable',
    async prepareStorage() {
      services.keyValueStore.setString('screenshots.1', '[{');
      await services.fileSystem.deletePath('/documents/snapshots');
    },
  },
  {
    description: 'an empty store with images but no snapshot',
    expectedStatus: 'unreadable',
    async prepareStorage() {
      discardStore(services);
      await services.fileSystem.deletePath('/documents/snapshots');
    },
  },
  {
    description: 'a store of a newer format',
    expectedStatus: 'newerFormat',
    prepareStorage: () =>
      services.keyValueStore.setString('manifest', '{"formatVersion":2}'),
  },
  {
    description: 'an empty store with a snapshot of a newer format',
    expectedStatus: 'newerFormat',
    async prepareStorage() {
      discardStore(services);
      await services.fileSystem.writeBase64(
        NEWEST_SNAPSHOT_PATH,
        btoa('{"formatVersion":2}'),
      );
    },
  },
])('$description', ({expectedStatus, prepareStorage}) => {
  async function listStorageContents() {
    return [
      getStoredValues(services),
      await listScreenshotFiles(services.fileSystem),
      await listSnapshotRevisions(services.fileSystem),
    ];
  }

  beforeEach(async () => {
    await prepareStorage();
  });

  test(`is reported as ${expectedStatus}`, async () => {
    expect((await relaunchStore()).status).toBe(expectedStatus);
  });

  test('is neither overwritten nor cleaned up', async () => {
    const contentsBefore = await listStorageContents();

    await relaunchStore();

    expect(await listStorageContents()).toEqual(contentsBefore);
  });

  test('launches empty, with its images kept, after a reset', async () => {
    await (await relaunchStore()).store.set(resetStoreAtom);

    expect(await relaunchStore()).toMatchObject({
      ...EMPTY_DATABASE,
      status: 'ready',
    });
    expect(await listScreenshotFiles(services.fileSystem)).toHaveLength(1);
  });
});
