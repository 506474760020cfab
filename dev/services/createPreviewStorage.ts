import type {Services} from '@/services/Services';

import {createMemoryFileSystem} from '../../test/fakes/createMemoryFileSystem';
import {createMemoryKeyValueStore} from '../../test/fakes/createMemoryKeyValueStore';
import {seedStorage} from '../data/seedStorage';
import {queryParameters} from '../queryParameters';
import {loadPersistentMap} from './loadPersistentMap';

const SEEDED_FLAG_KEY = 'wayblock-seeded';
const objectUrls = new WeakMap<Uint8Array, string>();

function getObjectUrl(bytes: Uint8Array = new Uint8Array()): string {
  const url =
    objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
  objectUrls.set(bytes, url);
  return url;
}

/** `?data=NAME` replaces the stored data. `?storage=full` fails every key-value write. */
export async function createPreviewStorage(): Promise<
  Pick<Services, 'keyValueStore' | 'fileSystem'>
> {
  const values = await loadPersistentMap<string>('values');
  const files = await loadPersistentMap<Uint8Array>('files');
  const keyValueStore = createMemoryKeyValueStore(values);
  const fileSystem = {
    ...createMemoryFileSystem(files),
    getFileUri: (path: string) => getObjectUrl(files.get(path)),
  };

  const isFirstVisit = localStorage.getItem(SEEDED_FLAG_KEY) === null;
  if (isFirstVisit || queryParameters.has('data')) {
    for (const map of [values, files]) {
      [...map.keys()].forEach(key => map.delete(key));
    }
    await seedStorage(
      {keyValueStore, fileSystem},
      queryParameters.get('data') ?? 'sample',
    );
    localStorage.setItem(SEEDED_FLAG_KEY, 'true');
  }
  if (queryParameters.get('storage') === 'full') {
    keyValueStore.setString = key => {
      throw new Error(`ENOSPC: cannot write key "${key}"`);
    };
  }
  return {keyValueStore, fileSystem};
}
