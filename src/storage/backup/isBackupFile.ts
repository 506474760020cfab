import {fromBase64} from '@exodus/bytes/base64.js';

import {
  BACKUP_PREFIX_BYTE_COUNT,
  hasBackupPrefix,
} from '@/domain/backup/hasBackupPrefix';
import type {FileSystem} from '@/services/FileSystem';

/** Reads only the first bytes, so the file can still be invalid. */
export async function isBackupFile(
  fileSystem: FileSystem,
  path: string,
): Promise<boolean> {
  const length = Math.min(
    BACKUP_PREFIX_BYTE_COUNT,
    await fileSystem.getFileSize(path),
  );
  if (length === 0) {
    return false;
  }
  const prefix = await fileSystem.readBase64(path, {offset: 0, length});
  return hasBackupPrefix(fromBase64(prefix));
}
