import {
  COLLECTION_NAMES,
  type Database,
  type DatabaseChanges,
  EMPTY_DATABASE,
} from '@/models/database';
import type {KeyValueStore} from '@/services/KeyValueStore';

import {
  EMPTY_MANIFEST,
  getCollectionKey,
  listCollectionKeys,
  type Manifest,
  MANIFEST_KEY,
  readManifest,
} from './manifest';
import {removeUnreferencedKeys} from './removeUnreferencedKeys';

function writeNextRevision(
  store: KeyValueStore,
  baseManifest: Manifest,
  changes: DatabaseChanges,
): void {
  const changedNames = COLLECTION_NAMES.filter(
    name => changes[name] !== undefined,
  );
  // The manifest must never be the only key: MMKV overwrites a single key in place, not atomically.
  if (changedNames.length === 0) {
    return;
  }
  const revision = baseManifest.revision + 1;
  const collectionRevisions = {...baseManifest.collectionRevisions};
  try {
    for (const name of changedNames) {
      store.setString(
        getCollectionKey(name, revision),
        JSON.stringify(changes[name]),
      );
      collectionRevisions[name] = revision;
    }
    const manifest: Manifest = {...baseManifest, revision, collectionRevisions};
    store.setString(MANIFEST_KEY, JSON.stringify(manifest));
  } finally {
    removeUnreferencedKeys(store);
  }
}

/** Stores all changes or none: they take effect with the single manifest write. Throws only when none did. */
export function commitTransaction(
  store: KeyValueStore,
  changes: DatabaseChanges,
): void {
  writeNextRevision(store, readManifest(store), changes);
}

/** Commits an empty database unless the store has a transaction. Throws when the write fails. */
export function initializeStore(store: KeyValueStore): void {
  if (readManifest(store).revision === 0) {
    commitTransaction(store, EMPTY_DATABASE);
  }
}

/** Replaces a store, readable or not, in one transaction whose revision exceeds `baseRevision`. */
export function replaceDatabase(
  store: KeyValueStore,
  database: Database,
  baseRevision: number,
): void {
  const keyRevisions = listCollectionKeys(store).map(key => key.revision);
  const revision = Math.max(baseRevision, ...keyRevisions);
  writeNextRevision(store, {...EMPTY_MANIFEST, revision}, database);
}
