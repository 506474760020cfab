import {fromBase64} from '@exodus/bytes/base64.js';

import {
  assertByteCount,
  createLargeBackupError,
  MAX_IMPORT_BYTE_COUNT,
} from '@/domain/import/importLimits';
import type {PickedDocument} from '@/services/DocumentPicker';
import type {FileSystem} from '@/services/FileSystem';

import {isBackupFile} from './backup/isBackupFile';

/** Refuses a file over the size limit after reading only the prefix that identifies a backup. */
export async function readImportFile(
  fileSystem: FileSystem,
  {filePath, byteCount}: PickedDocument,
): Promise<Uint8Array> {
  if (
    byteCount > MAX_IMPORT_BYTE_COUNT &&
    (await isBackupFile(fileSystem, filePath))
  ) {
    throw createLargeBackupError();
  }
  assertByteCount(byteCount);
  return fromBase64(await fileSystem.readBase64(filePath));
}
