import {
  COLLECTION_NAMES,
  type Database,
  type DatabaseChanges,
} from '@/models/database';

/** Compares by identity, so that a transaction serializes no unchanged collection. */
export function getChangedCollections(
  previous: Database,
  next: Database,
): DatabaseChanges {
  const names = COLLECTION_NAMES.filter(name => previous[name] !== next[name]);
  return Object.fromEntries(names.map(name => [name, next[name]]));
}
