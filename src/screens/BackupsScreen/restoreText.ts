import {match} from 'ts-pattern';

import {describeRecordCounts} from '@/domain/backup/describeRecordCounts';
import {countMergedLocations} from '@/domain/backup/merge/mergeRecords';
import {formatCount, formatInteger} from '@/domain/format/numbers';
import type {Backup, RestoreMode} from '@/models/backup';
import type {Database} from '@/models/database';

export function describeReplacement(
  database: Database,
  backup: Backup,
): string {
  const settingsText = backup.settings
    ? ' Your settings come from the backup.'
    : '';
  if (database.worlds.length === 0) {
    return `This phone has no worlds, so none will be removed.${settingsText}`;
  }
  return `This removes the ${describeRecordCounts(database)} on this phone and puts the backup in their place.${settingsText} You can’t undo it.`;
}

export function describeMerge(database: Database, backup: Backup): string {
  const {addedCount, replacedCount} = countMergedLocations(database, backup);
  if (addedCount + replacedCount === 0) {
    return 'No locations will be added or replaced: this phone already has them all. Your settings stay.';
  }
  return `${formatCount(addedCount, 'location')} will be added, and ${formatInteger(replacedCount)} replaced by a newer version from the backup. Your other locations and your settings stay.`;
}

/** `before` and `after` are the database on each side of the restore. */
export function describeRestoreResult(
  mode: RestoreMode,
  backup: Backup,
  before: Database,
  after: Database,
): string {
  return match(mode)
    .with(
      'replaceAll',
      () => `This phone now has ${describeRecordCounts(after)}.`,
    )
    .with('merge', () => {
      const {addedCount, replacedCount} = countMergedLocations(before, backup);
      return `${formatCount(addedCount, 'location')} added, ${formatInteger(replacedCount)} replaced.`;
    })
    .with(
      'addWorld',
      () =>
        `${after.worlds.at(-1)?.name} was added with ${formatCount(backup.locations.length, 'location')}.`,
    )
    .exhaustive();
}
