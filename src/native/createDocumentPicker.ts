import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import type {DocumentPicker} from '@/services/DocumentPicker';

import {fileSystem} from './fileSystem';
import {convertPathToUri, convertUriToPath} from './fileUris';

/** Fixed, so that no path is built from the name that a document provider reports. */
const COPY_FILE_NAME = 'document';

/** Types that Android document providers also assign to CSV and JSON files. */
const ANDROID_EXTRA_TYPES = [
  'application/octet-stream',
  'application/vnd.ms-excel',
];

function getDocumentTypes(): string[] {
  const extraTypes = Platform.OS === 'android' ? ANDROID_EXTRA_TYPES : [];
  return [types.csv, types.json, types.plainText, extraTypes].flat();
}

/** Converts a cancellation to an empty selection, and rethrows any other error. */
function catchCancellation(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

/** Resolves to the path of a copy inside a new directory in the cache. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

async function saveDocument(filePath: string): Promise<boolean> {
  const [result] = await saveDocuments({
    sourceUris: [convertPathToUri(filePath)],
    fileName: filePath.split('/').at(-1),
    mimeType: 'application/json',
    // iOS moves the source file by default.
    copy: true,
  }).catch(catchCancellation);
  if (result?.error) {
    throw new Error(`saveDocuments failed for ${filePath}: ${result.error}`);
  }
  return result !== undefined;
}

export function createDocumentPicker(): DocumentPicker {
  let copyDirectory: string | null = null;

  return {
    async pickDocument() {
      const [selection] = await pick({type: getDocumentTypes()}).catch(
        catchCancellation,
      );
      if (selection === undefined) {
        return null;
      }
      const filePath = await copyToCache(selection.uri);
      if (copyDirectory !== null) {
        await fileSystem.deletePath(copyDirectory);
      }
      copyDirectory = filePath.slice(0, filePath.lastIndexOf('/'));
      return {
        filePath,
        fileName: selection.name ?? COPY_FILE_NAME,
        byteCount: await fileSystem.getFileSize(filePath),
      };
    },
    saveDocument,
  };
}
