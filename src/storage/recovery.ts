import type {Database} from '@/models/database';
import type {FileSystem} from '@/services/FileSystem';
import type {Services} from '@/services/Services';

import {replaceDatabase} from './commitTransaction';
import {NewerFormatError} from './formatVersion';
import {preserveImages} from './preservedImages';
import {
  excludePaths,
  getFilePaths,
  listScreenshotFiles,
} from './screenshotFiles';
import {listSnapshotRevisions, readSnapshot, type Snapshot} from './snapshots';

/** Resolves to the newest valid snapshot after `storeRevision`, or null. Rejects with `NewerFormatError`. */
export async function findNewerSnapshot(
  fileSystem: FileSystem,
  storeRevision: number,
): Promise<Snapshot | null> {
  const revisions = await listSnapshotRevisions(fileSystem);
  const newerRevisions = revisions.filter(revision => revision > storeRevision);
  for (const revision of newerRevisions) {
    try {
      return await readSnapshot(fileSystem, revision);
    } catch (error) {
      if (error instanceof NewerFormatError) {
        throw error;
      }
    }
  }
  return null;
}

/** Distinguishes a store that was discarded from a fresh install. */
export async function hasDataFiles(fileSystem: FileSystem): Promise<boolean> {
  const revisions = await listSnapshotRevisions(fileSystem);
  const imagePaths = await listScreenshotFiles(fileSystem);
  return revisions.length > 0 || imagePaths.length > 0;
}

/**
 * Replaces a lost store with `database`. Preserves the images that it does not
 * reference, and drops screenshot records whose image no longer exists.
 */
export async function rebuildStore(
  {keyValueStore, fileSystem}: Pick<Services, 'keyValueStore' | 'fileSystem'>,
  database: Database,
): Promise<void> {
  const imagePaths = await listScreenshotFiles(fileSystem);
  await preserveImages(
    fileSystem,
    excludePaths(imagePaths, getFilePaths(database.screenshots)),
  );
  const imagePathSet = new Set(imagePaths);
  const screenshots = database.screenshots.filter(({filePath}) =>
    imagePathSet.has(filePath),
  );
  const [newestRevision = 0] = await listSnapshotRevisions(fileSystem);
  replaceDatabase(keyValueStore, {...database, screenshots}, newestRevision);
}
