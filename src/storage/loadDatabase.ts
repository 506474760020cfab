import {
  COLLECTION_NAMES,
  type Database,
  EMPTY_DATABASE,
} from '@/models/database';
import type {KeyValueStore} from '@/services/KeyValueStore';

import {getCollectionKey, readManifest} from './manifest';

/** Reads the live collections without validating their records. Throws when one is unreadable. */
export function loadDatabase(store: KeyValueStore): Database {
  const {collectionRevisions} = readManifest(store);
  const database = {...EMPTY_DATABASE};
  for (const name of COLLECTION_NAMES) {
    const revision = collectionRevisions[name];
    if (revision === undefined) {
      continue;
    }
    const key = getCollectionKey(name, revision);
    const text = store.getString(key);
    if (text === undefined) {
      throw new Error(`The manifest references the missing key "${key}"`);
    }
    const collection = JSON.parse(text);
    if (Array.isArray(collection) !== Array.isArray(EMPTY_DATABASE[name])) {
      throw new TypeError(`The value of key "${key}" has the wrong type`);
    }
    database[name] = collection;
  }
  return database;
}
