import type {FileSystem} from '@/services/FileSystem';

import {
  deleteDocumentFiles,
  resolveDocumentPath,
  SCREENSHOT_DIRECTORY,
} from './screenshotFiles';

/**
 * Holds an empty marker file, of the same name, for each image that a recovery
 * left unreferenced. Unlike a stored list, markers survive another lost store.
 */
const MARKER_DIRECTORY = 'preserved';

function getMarkerPath(filePath: string): string {
  return filePath.replace(SCREENSHOT_DIRECTORY, MARKER_DIRECTORY);
}

/** Exempts the images at `filePaths` from every later cleanup. */
export async function preserveImages(
  fileSystem: FileSystem,
  filePaths: string[],
): Promise<void> {
  await fileSystem.createDirectory(
    resolveDocumentPath(fileSystem, MARKER_DIRECTORY),
  );
  for (const markerPath of filePaths.map(getMarkerPath)) {
    await fileSystem.writeBase64(
      resolveDocumentPath(fileSystem, markerPath),
      '',
    );
  }
}

export async function listPreservedImages(
  fileSystem: FileSystem,
): Promise<string[]> {
  const fileNames = await fileSystem.listFileNames(
    resolveDocumentPath(fileSystem, MARKER_DIRECTORY),
  );
  return fileNames.map(fileName => `${SCREENSHOT_DIRECTORY}/${fileName}`);
}

export function deletePreservedImages(
  fileSystem: FileSystem,
  filePaths: string[],
): Promise<void> {
  return deleteDocumentFiles(fileSystem, [
    ...filePaths.map(getMarkerPath),
    ...filePaths,
  ]);
}
