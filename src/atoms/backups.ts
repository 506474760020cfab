import {atom} from 'jotai';

import {buildBackup} from '@/domain/backup/buildBackup';
import {restoreBackup} from '@/domain/backup/restoreBackup';
import type {Backup} from '@/models/backup';
import {readBackupFile} from '@/storage/backup/readBackupFile';
import type {TransferOptions} from '@/storage/backup/transfer';
import {writeBackupFile} from '@/storage/backup/writeBackupFile';
import {initializeStore} from '@/storage/commitTransaction';

import {createChangeAtom} from './commitChanges';
import {databaseAtom} from './database';
import {openStagingAtom} from './screenshotFiles';
import {servicesAtom} from './services';

/** Writes a backup of `worldId`, or a full backup when it is null. */
export const writeBackupAtom = atom(
  null,
  (get, _set, worldId: string | null, options: TransferOptions) =>
    writeBackupFile(
      get(servicesAtom).fileSystem,
      buildBackup(get(databaseAtom), worldId, new Date().toISOString()),
      options,
    ),
);

/** Reads and validates a backup. Abort `options.signal` after restoring or abandoning it, to delete its unused images. */
export const openBackupAtom = atom(
  null,
  async (
    get,
    set,
    filePath: string,
    options: TransferOptions,
  ): Promise<Backup> => {
    const {keyValueStore, fileSystem} = get(servicesAtom);
    // The next launch would report staged images beside an empty store as lost data.
    initializeStore(keyValueStore);
    const staging = set(openStagingAtom);
    try {
      const backup = await readBackupFile(
        fileSystem,
        filePath,
        staging,
        options,
      );
      options.signal.addEventListener('abort', staging.releaseFiles);
      return backup;
    } catch (error) {
      await staging.releaseFiles();
      throw error;
    }
  },
);

export const restoreBackupAtom = createChangeAtom(restoreBackup);

export const markBackupSavedAtom = createChangeAtom<void>(
  (_database, _input, {timestamp}) => ({lastBackupAt: timestamp}),
);
