import {z} from 'zod';

import {COLLECTION_NAMES, type CollectionName} from '@/models/database';
import type {KeyValueStore} from '@/services/KeyValueStore';

import {parseVersionedJson, STORE_FORMAT_VERSION} from './formatVersion';

export const MANIFEST_KEY = 'manifest';

const manifestSchema = z.object({
  formatVersion: z.literal(STORE_FORMAT_VERSION),
  /** Incremented by every transaction. */
  revision: z.int(),
  /** The live revision of each collection that has been written. */
  collectionRevisions: z.partialRecord(z.enum(COLLECTION_NAMES), z.int()),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Describes a store without a committed transaction. */
export const EMPTY_MANIFEST: Manifest = {
  formatVersion: STORE_FORMAT_VERSION,
  revision: 0,
  collectionRevisions: {},
};

export function getCollectionKey(
  name: CollectionName,
  revision: number,
): string {
  return `${name}.${revision}`;
}

/** Throws when the manifest is invalid or has a newer format. */
export function readManifest(store: KeyValueStore): Manifest {
  const text = store.getString(MANIFEST_KEY);
  return text === undefined
    ? EMPTY_MANIFEST
    : parseVersionedJson(text, manifestSchema);
}

/** Lists the stored collection keys, live or not. */
export function listCollectionKeys(store: KeyValueStore) {
  return store.getAllKeys().flatMap(key => {
    const [, prefix, suffix] = /^(\w+)\.(\d+)$/.exec(key) ?? [];
    const name = COLLECTION_NAMES.find(candidate => candidate === prefix);
    return name ? [{key, name, revision: Number(suffix)}] : [];
  });
}
