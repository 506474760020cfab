import {BackupError} from '@/domain/backup/BackupError';
import {parseBackup, validateBackupHeader} from '@/domain/backup/parseBackup';
import {
  type BackupDocument,
  type BackupImage,
  backupImageSchema,
} from '@/models/backup';

import {decodeBase64Text, encodeBase64Text} from './base64Text';
import {createJsonStream} from './createJsonStream';

/** The image of `screenshots[index]`. */
type IndexedImage = BackupImage & {index: number};

/** Removes the image from an element of `screenshots`. Returns null when it is invalid. */
function extractImage(element: unknown): BackupImage | null {
  try {
    const {mime, base64} = backupImageSchema.parse(element);
    // Decoding rejects invalid base64, and encoding yields it padded and without line breaks.
    return {mime, base64: encodeBase64Text(decodeBase64Text(base64))};
  } catch {
    return null;
  } finally {
    delete Object(element).base64;
  }
}

/** Parses a backup from consecutive chunks without retaining its images. Methods throw `BackupError`. */
export function createBackupParser() {
  const header: Record<string, unknown> = {};
  const completedImages: IndexedImage[] = [];
  let root: unknown;

  const stream = createJsonStream(
    ['$', '$.format', '$.version', '$.screenshots.*'],
    ({key, value, stack}) => {
      if (key === undefined) {
        root = value;
      } else if (stack.length === 1) {
        header[key] = value;
        // Refuses a foreign or newer file without reading the rest of it.
        if ('format' in header) {
          validateBackupHeader(header);
        }
      } else {
        const image = extractImage(value);
        if (image !== null) {
          completedImages.push({...image, index: Number(key)});
        }
      }
    },
  );

  return {
    /** Returns the valid images that end in this chunk. */
    parseChunk(base64: string): IndexedImage[] {
      try {
        stream.writeChunk(base64);
      } catch (error) {
        throw error instanceof BackupError
          ? error
          : new BackupError({kind: 'invalidJson'});
      }
      return completedImages.splice(0);
    },

    /** Validates the document after its last chunk. */
    finishDocument(): BackupDocument {
      if (root === undefined) {
        throw new BackupError({kind: 'truncated'});
      }
      return parseBackup(root);
    },
  };
}
