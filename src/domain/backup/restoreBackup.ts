import {match} from 'ts-pattern';

import type {Backup, RestoreMode} from '@/models/backup';
import {
  type ChangeContext,
  type Database,
  type DatabaseChanges,
  EMPTY_DATABASE,
} from '@/models/database';

import {mergeRecords} from './merge/mergeRecords';
import {reassignIds} from './reassignIds';

/** Every mode is a merge, which makes world names and tag labels unique. */
export function restoreBackup(
  database: Database,
  {backup, mode}: {backup: Backup; mode: RestoreMode},
  {createId}: ChangeContext,
): DatabaseChanges {
  return match(mode)
    .with('merge', () => mergeRecords(database, backup, createId))
    .with('addWorld', () =>
      mergeRecords(database, reassignIds(backup, createId), createId),
    )
    .with('replaceAll', () => ({
      ...mergeRecords(EMPTY_DATABASE, backup, createId),
      settings: backup.settings ?? database.settings,
      activeTrip: null,
    }))
    .exhaustive();
}
