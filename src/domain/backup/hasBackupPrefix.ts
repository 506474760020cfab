import {utf8toStringLoose} from '@exodus/bytes/utf8.js';

import {BACKUP_FORMAT, backupSchema} from '@/models/backup';

export const BACKUP_PREFIX_BYTE_COUNT = 1024;

/** `\s` includes the byte order mark. */
const FIRST_KEY_PATTERN = /^\s*\{\s*"([^"]*)"/;
const BACKUP_KEYS = Object.keys(backupSchema.shape);

/** Tests whether a file that starts with `bytes` can be a backup. Keys may be in any order. */
export function hasBackupPrefix(bytes: Uint8Array): boolean {
  const prefix = utf8toStringLoose(bytes.subarray(0, BACKUP_PREFIX_BYTE_COUNT));
  const firstKey = FIRST_KEY_PATTERN.exec(prefix)?.[1];
  return (
    firstKey !== undefined &&
    (BACKUP_KEYS.includes(firstKey) || prefix.includes(`"${BACKUP_FORMAT}"`))
  );
}
