import {BackupError} from '@/domain/backup/BackupError';
import {describeBackupFailure} from '@/domain/backup/describeBackupFailure';
import {parseBackup} from '@/domain/backup/parseBackup';
import type {BackupDocument} from '@/models/backup';

import {ImportRefusedError} from '../ImportRefusedError';
import type {ImportTable} from '../importTable';
import {tabulateRecords} from './tabulateRecords';

function validateBackup(json: unknown): BackupDocument {
  try {
    return parseBackup(json);
  } catch (error) {
    if (!(error instanceof BackupError)) {
      throw error;
    }
    const {title, message} = describeBackupFailure(error.failure);
    throw new ImportRefusedError('unreadable', `${title}. ${message}`);
  }
}

function groupTagLabels({tags, locationTags}: BackupDocument) {
  const labelsByTagId = new Map(tags.map(tag => [tag.id, tag.label]));
  const labelsByLocationId = new Map<string, string[]>();
  for (const {locationId, tagId} of locationTags) {
    const labels = labelsByLocationId.get(locationId) ?? [];
    labels.push(labelsByTagId.get(tagId) ?? '');
    labelsByLocationId.set(locationId, labels);
  }
  return labelsByLocationId;
}

/** Returns the locations of every world in the backup, with their tags. */
export function readBackup(json: unknown): ImportTable {
  const backup = validateBackup(json);
  const labelsByLocationId = groupTagLabels(backup);
  const records = backup.locations.map(
    ({id, name, x, y, z, dimension, biome, category, notes}) => {
      const tags = labelsByLocationId.get(id) ?? [];
      return {name, x, y, z, dimension, biome, category, tags, notes};
    },
  );
  return tabulateRecords(records, 'backup');
}
