import type {KeyValueStore} from '@/services/KeyValueStore';

import {listCollectionKeys, readManifest} from './manifest';

/** Removes the keys of superseded revisions and of failed transactions. Never throws. */
export function removeUnreferencedKeys(store: KeyValueStore): void {
  try {
    const {collectionRevisions} = readManifest(store);
    for (const {key, name, revision} of listCollectionKeys(store)) {
      if (collectionRevisions[name] !== revision) {
        store.removeKey(key);
      }
    }
  } catch {
    // An unreferenced key is never read. The next transaction or launch removes it.
  }
}
