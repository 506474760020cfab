import {z} from 'zod';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupDocument,
  backupSchema,
} from '@/models/backup';
import {MAX_SCREENSHOTS_PER_LOCATION} from '@/models/screenshot';

import {BackupError} from './BackupError';
import {validateReferences} from './validateReferences';

const formatSchema = z.object({format: z.literal(BACKUP_FORMAT)});
const newerVersionSchema = z.object({version: z.number().gt(BACKUP_VERSION)});
/** Compiled because validation blocks the screen, and is otherwise three times slower on Hermes. */
const compiledBackupSchema = z.compile(backupSchema);

/** Throws a `BackupError` when `json` has another format or a newer version. */
export function validateBackupHeader(json: unknown): void {
  if (!formatSchema.safeParse(json).success) {
    throw new BackupError({kind: 'foreignFile'});
  }
  if (newerVersionSchema.safeParse(json).success) {
    throw new BackupError({kind: 'newerVersion'});
  }
}

function validateScreenshotCounts({screenshots}: BackupDocument): void {
  const countsByLocationId = new Map<string, number>();
  screenshots.forEach(({locationId}, index) => {
    const count = (countsByLocationId.get(locationId) ?? 0) + 1;
    if (count > MAX_SCREENSHOTS_PER_LOCATION) {
      throw new BackupError({
        kind: 'screenshotLimit',
        path: ['screenshots', index],
      });
    }
    countsByLocationId.set(locationId, count);
  });
}

/** Validates the format, the version, each record and each reference. Throws a `BackupError`. */
export function parseBackup(json: unknown): BackupDocument {
  validateBackupHeader(json);
  const {data: backup, error} = compiledBackupSchema.safeParse(json);
  if (error) {
    const path = error.issues[0]?.path ?? [];
    throw new BackupError({kind: 'invalidValue', path});
  }
  if (backup.scope === 'world' && backup.worlds.length !== 1) {
    throw new BackupError({kind: 'invalidValue', path: ['worlds']});
  }
  validateReferences(backup);
  validateScreenshotCounts(backup);
  return backup;
}
