import type {Services} from '@/services/Services';
import {STORE_FORMAT_VERSION} from '@/storage/formatVersion';
import {loadDatabase} from '@/storage/loadDatabase';
import {MANIFEST_KEY, readManifest} from '@/storage/manifest';
import {writeSnapshot} from '@/storage/snapshots';

/** Applies one value of the `storage` query parameter. */
export async function simulateStorageCondition(
  {keyValueStore, fileSystem}: Pick<Services, 'keyValueStore' | 'fileSystem'>,
  condition: string,
): Promise<void> {
  if (condition === 'full') {
    fileSystem.getFreeByteCount = async () => 0;
    keyValueStore.setString = key => {
      throw new Error(`ENOSPC: cannot write key "${key}"`);
    };
  } else if (condition === 'lost') {
    // The store is discarded, and its snapshot predates the last screenshot.
    const database = loadDatabase(keyValueStore);
    await writeSnapshot(fileSystem, readManifest(keyValueStore).revision, {
      createdAt: new Date().toISOString(),
      database: {...database, screenshots: database.screenshots.slice(0, -1)},
    });
    keyValueStore.getAllKeys().forEach(keyValueStore.removeKey);
  } else if (condition === 'unreadable') {
    keyValueStore.setString(MANIFEST_KEY, '{');
  } else if (condition === 'newer') {
    const manifest = {formatVersion: STORE_FORMAT_VERSION + 1};
    keyValueStore.setString(MANIFEST_KEY, JSON.stringify(manifest));
  }
}
