import {z} from 'zod';

import {COLLECTION_NAMES, type CollectionName} from '@/models/database';
import type {KeyValueStore} from '@/services/KeyValueStore';

export const STORE_FORMAT_VERSION = 1;
export const MANIFEST_KEY = 'manifest';

const manifestSchema = z.object({
  formatVersion: z.literal(STORE_FORMAT_VERSION),
  /** Incremented by every transaction. */
  revision: z.int(),
  /** The live revision of each collection that has been written. */
  collectionRevisions: z.partialRecord(z.enum(COLLECTION_NAMES), z.int()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function getCollectionKey(
  name: CollectionName,
  revision: number,
): string {
  return `${name}.${revision}`;
}

/** Returns null when the store has no manifest. Throws when the manifest is invalid. */
export function readManifest(store: KeyValueStore): Manifest | null {
  const text = store.getString(MANIFEST_KEY);
  return text === undefined ? null : manifestSchema.parse(JSON.parse(text));
}
