// Runs the app's storage without rendering it.
import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromString} from '@exodus/bytes/utf8.js';

import {
  openBackupAtom,
  restoreBackupAtom,
  writeBackupAtom,
} from '@/atoms/backups';
import {type AppStore, createAppStore} from '@/atoms/createAppStore';
import {
  MAINTENANCE_DELAY_MS,
  startStorageMaintenance,
} from '@/atoms/startStorageMaintenance';
import {checkStoreAtom, storageStateAtom} from '@/atoms/storageState';
import type {RestoreMode} from '@/models/backup';
import type {Database} from '@/models/database';
import {commitTransaction} from '@/storage/commitTransaction';
import {loadDatabase} from '@/storage/loadDatabase';
import {resolveDocumentPath} from '@/storage/screenshotFiles';

import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';

export const DOCUMENT_PATH = '/cache/document';

export function createTransferOptions(controller = new AbortController()) {
  return {signal: controller.signal, onProgress: jest.fn()};
}

/** Returns services that store `database`. The content of each image is the id of its screenshot. */
export async function createDevice(database: Database): Promise<FakeServices> {
  const services = createFakeServices();
  const {keyValueStore, fileSystem} = services;
  for (const {id, filePath} of database.screenshots) {
    await fileSystem.writeBase64(
      resolveDocumentPath(fileSystem, filePath),
      btoa(id),
    );
  }
  commitTransaction(keyValueStore, database);
  return services;
}

/** Ends the previous launch, then loads, recovers and starts maintenance. Requires fake timers. */
export async function launchStore(services: FakeServices): Promise<AppStore> {
  jest.clearAllTimers();
  const store = createAppStore(services);
  const state = store.get(storageStateAtom);
  if (state.status === 'checking') {
    await store.set(checkStoreAtom, state.revision);
  }
  if (['ready', 'recovered'].includes(store.get(storageStateAtom).status)) {
    startStorageMaintenance(store);
  }
  return store;
}

export function waitForMaintenance() {
  return jest.advanceTimersByTimeAsync(MAINTENANCE_DELAY_MS);
}

/** Removes every key, as MMKV does after a checksum error. */
export function discardStore({keyValueStore}: FakeServices) {
  keyValueStore.getAllKeys().forEach(keyValueStore.removeKey);
}

export function getStoredValues({keyValueStore}: FakeServices) {
  return Object.fromEntries(
    keyValueStore.getAllKeys().map(key => [key, keyValueStore.getString(key)]),
  );
}

/** Returns the stored database with each image's content instead of its path. Rejects when a file is missing. */
export async function readStoredData({
  keyValueStore,
  fileSystem,
}: FakeServices) {
  const database = loadDatabase(keyValueStore);
  const screenshots = await Promise.all(
    database.screenshots.map(async ({filePath, ...fields}) => ({
      ...fields,
      extension: filePath.split('.').at(-1),
      base64: await fileSystem.readBase64(
        resolveDocumentPath(fileSystem, filePath),
      ),
    })),
  );
  return {...database, screenshots};
}

/** Resolves to the text of a backup of `worldId`, or of a full backup. */
export async function createBackupText(
  services: FakeServices,
  worldId: string | null = null,
) {
  const {filePath} = await createAppStore(services).set(
    writeBackupAtom,
    worldId,
    createTransferOptions(),
  );
  return readText(services, filePath);
}

export async function readText({fileSystem}: FakeServices, path: string) {
  return Buffer.from(await fileSystem.readBase64(path), 'base64').toString();
}

/** Writes `text` to `DOCUMENT_PATH` and makes the document picker return it. */
export async function offerDocument(services: FakeServices, text: string) {
  const bytes = utf8fromString(text);
  await services.fileSystem.writeBase64(DOCUMENT_PATH, toBase64(bytes));
  services.documentPicker.pickDocument.mockResolvedValue({
    filePath: DOCUMENT_PATH,
    fileName: 'backup.json',
    byteCount: bytes.length,
  });
}

/** Restores the file at `DOCUMENT_PATH`. Rejects when it cannot be read. */
export async function restoreDocument(store: AppStore, mode: RestoreMode) {
  const controller = new AbortController();
  const backup = await store.set(
    openBackupAtom,
    DOCUMENT_PATH,
    createTransferOptions(controller),
  );
  const isRestored = store.set(restoreBackupAtom, {backup, mode});
  controller.abort();
  return isRestored;
}

/** Returns a fresh install on which `text` was restored with Replace all. */
export async function restoreOnNewDevice(text: string) {
  const services = createFakeServices();
  await offerDocument(services, text);
  await restoreDocument(createAppStore(services), 'replaceAll');
  return services;
}
