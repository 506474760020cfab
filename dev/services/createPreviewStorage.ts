import type {FileSystem} from '@/services/FileSystem';
import type {Services} from '@/services/Services';

import {createMemoryFileSystem} from '../../test/fakes/createMemoryFileSystem';
import {createMemoryKeyValueStore} from '../../test/fakes/createMemoryKeyValueStore';
import {seedStorage} from '../data/seedStorage';
import {queryParameters} from '../queryParameters';
import {loadPersistentMap} from './loadPersistentMap';
import {simulateStorageCondition} from './simulateStorageCondition';

const SEEDED_FLAG_KEY = 'wayblock-seeded';
const SLOW_LATENCY_MS = 300;
const TEMPORARY_PATH_PATTERN = /^\/cache\/|\.tmp$/;
const objectUrls = new WeakMap<Uint8Array, string>();

function getObjectUrl(bytes: Uint8Array = new Uint8Array()): string {
  const url =
    objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
  objectUrls.set(bytes, url);
  return url;
}

/** Reads and appends yield to the event loop, as native calls do. */
function createPreviewFileSystem(
  files: Map<string, Uint8Array>,
  latencyMs: number,
): FileSystem {
  const fileSystem = createMemoryFileSystem(files);
  const waitForLatency = () =>
    new Promise<void>(resolve => setTimeout(resolve, latencyMs));
  return {
    ...fileSystem,
    readBase64: (path, range) =>
      waitForLatency().then(() => fileSystem.readBase64(path, range)),
    appendBase64: (path, base64) =>
      waitForLatency().then(() => fileSystem.appendBase64(path, base64)),
    getFileUri: path => getObjectUrl(files.get(path)),
  };
}

/** `?data=NAME` replaces the stored data. `?storage=full|slow|lost|unreadable|newer` can be repeated. */
export async function createPreviewStorage(): Promise<
  Pick<Services, 'keyValueStore' | 'fileSystem'>
> {
  const values = await loadPersistentMap<string>('values');
  const files = await loadPersistentMap<Uint8Array>(
    'files',
    path => !TEMPORARY_PATH_PATTERN.test(path),
  );
  const conditions = queryParameters.getAll('storage');
  const keyValueStore = createMemoryKeyValueStore(values);
  const fileSystem = createPreviewFileSystem(
    files,
    conditions.includes('slow') ? SLOW_LATENCY_MS : 0,
  );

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
  for (const condition of conditions) {
    await simulateStorageCondition({keyValueStore, fileSystem}, condition);
  }
  return {keyValueStore, fileSystem};
}
