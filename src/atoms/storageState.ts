import {atom} from 'jotai';

import {type Database, EMPTY_DATABASE} from '@/models/database';
import {NewerFormatError} from '@/storage/formatVersion';
import {loadDatabase} from '@/storage/loadDatabase';
import {readManifest} from '@/storage/manifest';
import {
  findNewerSnapshot,
  hasDataFiles,
  rebuildStore,
} from '@/storage/recovery';

import {databaseAtom} from './database';
import {servicesAtom} from './services';

export type StorageState =
  /** The store is not yet compared with the snapshots. `revision` is 0 when it is empty, null when unreadable. */
  | {status: 'checking'; revision: number | null}
  | {status: 'ready'}
  | {status: 'recovered'; snapshotCreatedAt: string}
  | {status: 'unreadable' | 'newerFormat' | 'writeFailed'};

export const storageStateAtom = atom<StorageState>({status: 'ready'});

/** Synchronous, so that a normal launch renders its data in the first frame. */
export const loadStoreAtom = atom(null, (get, set) => {
  const {keyValueStore} = get(servicesAtom);
  try {
    set(databaseAtom, loadDatabase(keyValueStore));
    const {revision} = readManifest(keyValueStore);
    set(storageStateAtom, {status: 'checking', revision});
  } catch (error) {
    set(
      storageStateAtom,
      error instanceof NewerFormatError
        ? {status: 'newerFormat'}
        : {status: 'checking', revision: null},
    );
  }
});

const rebuildStoreAtom = atom(
  null,
  async (get, set, database: Database, successState: StorageState) => {
    const services = get(servicesAtom);
    try {
      await rebuildStore(services, database);
      set(databaseAtom, loadDatabase(services.keyValueStore));
      set(storageStateAtom, successState);
    } catch {
      set(storageStateAtom, {status: 'writeFailed'});
    }
  },
);

/** Ends the `checking` state. Recovers a store that is empty, unreadable or older than a snapshot. */
export const checkStoreAtom = atom(
  null,
  async (get, set, revision: number | null) => {
    const {fileSystem} = get(servicesAtom);
    try {
      const snapshot = await findNewerSnapshot(fileSystem, revision ?? 0);
      if (snapshot !== null) {
        await set(rebuildStoreAtom, snapshot.database, {
          status: 'recovered',
          snapshotCreatedAt: snapshot.createdAt,
        });
        return;
      }
      const isDataLost =
        revision === null ||
        (revision === 0 && (await hasDataFiles(fileSystem)));
      set(storageStateAtom, {status: isDataLost ? 'unreadable' : 'ready'});
    } catch (error) {
      if (error instanceof NewerFormatError) {
        set(storageStateAtom, {status: 'newerFormat'});
        return;
      }
      // A directory could not be listed. A store that has loaded is usable without it.
      set(storageStateAtom, {status: revision ? 'ready' : 'unreadable'});
    }
  },
);

/** Replaces data that cannot be opened with an empty database. Requires the player's confirmation. */
export const resetStoreAtom = atom(null, (_get, set) =>
  set(rebuildStoreAtom, EMPTY_DATABASE, {status: 'ready'}),
);
