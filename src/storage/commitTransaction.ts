import {COLLECTION_NAMES, type DatabaseChanges} from '@/models/database';
import type {KeyValueStore} from '@/services/KeyValueStore';

import {
  getCollectionKey,
  type Manifest,
  MANIFEST_KEY,
  readManifest,
  STORE_FORMAT_VERSION,
} from './manifest';

/** Stores all changes or none: they take effect with the single manifest write. Throws on failure. */
export function commitTransaction(
  store: KeyValueStore,
  changes: DatabaseChanges,
): void {
  const previousManifest = readManifest(store);
  const revision = (previousManifest?.revision ?? 0) + 1;
  const collectionRevisions = {...previousManifest?.collectionRevisions};
  const changedNames = COLLECTION_NAMES.filter(
    name => changes[name] !== undefined,
  );

  for (const name of changedNames) {
    store.setString(
      getCollectionKey(name, revision),
      JSON.stringify(changes[name]),
    );
    collectionRevisions[name] = revision;
  }
  const manifest: Manifest = {
    formatVersion: STORE_FORMAT_VERSION,
    revision,
    collectionRevisions,
  };
  store.setString(MANIFEST_KEY, JSON.stringify(manifest));

  for (const name of changedNames) {
    const supersededRevision = previousManifest?.collectionRevisions[name];
    if (supersededRevision !== undefined) {
      store.removeKey(getCollectionKey(name, supersededRevision));
    }
  }
}
