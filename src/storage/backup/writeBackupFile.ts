import dayjs from 'dayjs';

import {parseBackup} from '@/domain/backup/parseBackup';
import {type Backup, IMAGE_MIME_TYPES} from '@/models/backup';
import {IMAGE_EXTENSIONS, type Screenshot} from '@/models/screenshot';
import type {FileSystem} from '@/services/FileSystem';

import {encodeBase64Text} from './base64Text';
import {readChunks} from './readChunks';
import {
  BASE64_EXPANSION,
  reportProgress,
  requireFreeSpace,
  type TransferOptions,
} from './transfer';
import {appendText, serializeMembers} from '../jsonFiles';
import {resolveDocumentPath} from '../screenshotFiles';

/** A multiple of 3, so that the base64 of consecutive chunks has no padding between them. */
const IMAGE_CHUNK_BYTE_COUNT = 3 * 256 * 1024;

export interface BackupFile {
  /** Absolute, inside the cache directory. */
  filePath: string;
  fileName: string;
  byteCount: number;
  /** Screenshots that were left out because their image file is missing. */
  missingImageCount: number;
}

interface StoredImage {
  screenshot: Screenshot;
  absolutePath: string;
  byteCount: number;
}

function getBackupDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/backups`;
}

/** Call at launch, not after sharing: on Android the receiver can still be reading the file. */
export function deleteBackupFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deletePath(getBackupDirectory(fileSystem));
}

async function findStoredImages(
  fileSystem: FileSystem,
  screenshots: Screenshot[],
): Promise<StoredImage[]> {
  const images = [];
  for (const screenshot of screenshots) {
    const absolutePath = resolveDocumentPath(fileSystem, screenshot.filePath);
    if (await fileSystem.hasFile(absolutePath)) {
      const byteCount = await fileSystem.getFileSize(absolutePath);
      images.push({screenshot, absolutePath, byteCount});
    }
  }
  return images.filter(image => image.byteCount > 0);
}

/** Returns the JSON of a screenshot up to the opening quote of its `base64` value. */
function serializeImageHeader({filePath, ...fields}: Screenshot): string {
  const mime = IMAGE_MIME_TYPES.find(mimeType =>
    filePath.endsWith(IMAGE_EXTENSIONS[mimeType]),
  );
  return `${JSON.stringify({...fields, mime}).slice(0, -1)},"base64":"`;
}

async function appendDocument(
  fileSystem: FileSystem,
  filePath: string,
  recordChunks: string[],
  images: StoredImage[],
  onChunkWritten: (characterCount: number) => void,
): Promise<void> {
  for (const chunk of ['{', ...recordChunks, ',"screenshots":[']) {
    await appendText(fileSystem, filePath, chunk);
    onChunkWritten(chunk.length);
  }
  for (const [index, {screenshot, absolutePath}] of images.entries()) {
    const separator = index === 0 ? '' : ',';
    await appendText(
      fileSystem,
      filePath,
      separator + serializeImageHeader(screenshot),
    );
    await readChunks(
      fileSystem,
      absolutePath,
      IMAGE_CHUNK_BYTE_COUNT,
      async base64 => {
        // The file receives the base64 as text, so it is encoded a second time.
        await fileSystem.appendBase64(filePath, encodeBase64Text(base64));
        onChunkWritten(base64.length);
      },
    );
    await appendText(fileSystem, filePath, '"}');
  }
  await appendText(fileSystem, filePath, ']}');
}

/** Streams `backup` to a file that replaces the previous one. Leaves no file when it rejects. */
export async function writeBackupFile(
  fileSystem: FileSystem,
  {screenshots, ...records}: Backup,
  options: TransferOptions,
): Promise<BackupFile> {
  await deleteBackupFiles(fileSystem);
  // A backup that would be refused by a restore must fail now, while the data still exists.
  parseBackup({...records, screenshots});
  const images = await findStoredImages(fileSystem, screenshots);
  const recordChunks = Array.from(serializeMembers(records));
  const expectedByteCount = [
    ...recordChunks.map(chunk => chunk.length),
    ...images.map(image => image.byteCount * BASE64_EXPANSION),
  ].reduce((sum, byteCount) => sum + byteCount);
  await requireFreeSpace(fileSystem, expectedByteCount);
  reportProgress(options, 0);

  const time = dayjs(records.createdAt).format('YYYY-MM-DD-HHmmss');
  const fileName = `wayblock-${records.scope}-${time}.json`;
  const filePath = `${getBackupDirectory(fileSystem)}/${fileName}`;
  let writtenCount = 0;
  try {
    await fileSystem.createDirectory(getBackupDirectory(fileSystem));
    await appendDocument(
      fileSystem,
      filePath,
      recordChunks,
      images,
      characterCount => {
        writtenCount += characterCount;
        reportProgress(options, writtenCount / expectedByteCount);
      },
    );
  } catch (error) {
    await fileSystem.deletePath(filePath);
    throw error;
  }
  return {
    filePath,
    fileName,
    byteCount: await fileSystem.getFileSize(filePath),
    missingImageCount: screenshots.length - images.length,
  };
}
