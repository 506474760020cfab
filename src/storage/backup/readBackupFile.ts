import {BackupError} from '@/domain/backup/BackupError';
import type {Backup, BackupDocument} from '@/models/backup';
import type {FileSystem} from '@/services/FileSystem';

import {createBackupParser} from './createBackupParser';
import {isBackupFile} from './isBackupFile';
import {readChunks} from './readChunks';
import {
  BASE64_EXPANSION,
  reportProgress,
  requireFreeSpace,
  type TransferOptions,
} from './transfer';
import type {ScreenshotStaging} from '../screenshotFiles';

/** A larger chunk needs fewer native calls, but sends more of each image through the tokenizer. */
const READ_CHUNK_BYTE_COUNT = 128 * 1024;

/** `filePaths` has the staged file of each valid element of `screenshots`, by index. */
function attachImageFiles(
  document: BackupDocument,
  filePaths: Map<number, string>,
): Backup {
  const screenshots = document.screenshots.map((fields, index) => {
    const filePath = filePaths.get(index);
    if (filePath === undefined) {
      throw new BackupError({
        kind: 'invalidValue',
        path: ['screenshots', index],
      });
    }
    return {
      width: 0,
      height: 0,
      createdAt: document.createdAt,
      ...fields,
      filePath,
    };
  });
  return {...document, screenshots};
}

/**
 * Reads and validates a backup in one pass, writing each image to `staging` as
 * it arrives. Changes no stored data. The caller releases `staging`.
 */
export async function readBackupFile(
  fileSystem: FileSystem,
  path: string,
  staging: ScreenshotStaging,
  options: TransferOptions,
): Promise<Backup> {
  if (!(await isBackupFile(fileSystem, path))) {
    throw new BackupError({kind: 'foreignFile'});
  }
  const byteCount = await fileSystem.getFileSize(path);
  await requireFreeSpace(fileSystem, byteCount / BASE64_EXPANSION);

  const parser = createBackupParser();
  const filePaths = new Map<number, string>();
  await readChunks(
    fileSystem,
    path,
    READ_CHUNK_BYTE_COUNT,
    async (chunk, fraction) => {
      for (const {index, mime, base64} of parser.parseChunk(chunk)) {
        const filePath = await staging.stageFile(mime, absolutePath =>
          fileSystem.writeBase64(absolutePath, base64),
        );
        filePaths.set(index, filePath);
      }
      reportProgress(options, fraction);
    },
  );
  return attachImageFiles(parser.finishDocument(), filePaths);
}
