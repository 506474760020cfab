import {atom} from 'jotai';

import {deleteBackupFiles} from '@/storage/backup/writeBackupFile';
import {deleteShareCopies} from '@/storage/createShareCopies';
import {readManifest} from '@/storage/manifest';
import {listPreservedImages} from '@/storage/preservedImages';
import {removeUnreferencedKeys} from '@/storage/removeUnreferencedKeys';
import {
  deleteDocumentFiles,
  excludePaths,
  getFilePaths,
  listScreenshotFiles,
} from '@/storage/screenshotFiles';
import {
  getSnapshotRevision,
  SNAPSHOT_TRIGGER_NAMES,
  writeSnapshot,
} from '@/storage/snapshots';

import type {AppStore} from './createAppStore';
import {createCollectionAtom, databaseAtom, screenshotsAtom} from './database';
import {undoToastAtom} from './deleteLocation';
import {stagedPathsAtom} from './screenshotFiles';
import {servicesAtom} from './services';

/** Longer than the screen transition that follows a save. */
export const MAINTENANCE_DELAY_MS = 1000;

/** An undo references the images of deleted locations again. */
const canUndoAtom = atom(get => get(undoToastAtom) !== null);

/** Writes a snapshot, then deletes the images that neither it nor anything else needs. */
async function runMaintenance(store: AppStore): Promise<void> {
  const {keyValueStore, fileSystem} = store.get(servicesAtom);
  const database = store.get(databaseAtom);
  const revision = getSnapshotRevision(readManifest(keyValueStore));
  if (revision === 0) {
    return;
  }
  const createdAt = new Date().toISOString();
  await writeSnapshot(fileSystem, revision, {createdAt, database});

  const preservedPaths = await listPreservedImages(fileSystem);
  const storedPaths = await listScreenshotFiles(fileSystem);
  // Atoms are read after the last await, to include changes made in the meantime.
  if (store.get(canUndoAtom)) {
    return;
  }
  const requiredPaths = [
    ...preservedPaths,
    ...getFilePaths(database.screenshots),
    ...getFilePaths(store.get(screenshotsAtom)),
    ...store.get(stagedPathsAtom),
  ];
  await deleteDocumentFiles(
    fileSystem,
    excludePaths(storedPaths, requiredPaths),
  );
}

/** Starts snapshots and cleanup, and returns a function that stops them. Requires a successful load. */
export function startStorageMaintenance(store: AppStore): () => void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let lastRun = Promise.resolve();

  function scheduleRun() {
    timeoutId ??= setTimeout(() => {
      timeoutId = undefined;
      // A failed run loses nothing. The next change or launch repeats it.
      lastRun = lastRun.then(() => runMaintenance(store)).catch(() => {});
    }, MAINTENANCE_DELAY_MS);
  }

  const unsubscribeFunctions = [
    store.sub(canUndoAtom, scheduleRun),
    ...SNAPSHOT_TRIGGER_NAMES.map(name =>
      store.sub(createCollectionAtom(name), scheduleRun),
    ),
  ];
  const {keyValueStore, fileSystem} = store.get(servicesAtom);
  removeUnreferencedKeys(keyValueStore);
  deleteBackupFiles(fileSystem).catch(() => {});
  deleteShareCopies(fileSystem).catch(() => {});
  scheduleRun();

  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    clearTimeout(timeoutId);
  };
}
