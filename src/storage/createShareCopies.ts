import type {Screenshot} from '@/models/screenshot';
import type {FileSystem} from '@/services/FileSystem';

import {resolveDocumentPath} from './screenshotFiles';

function getShareDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/shared-screenshots`;
}

/** Call at launch, not after sharing: a receiver can read the copies after the sheet closes. */
export function deleteShareCopies(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deletePath(getShareDirectory(fileSystem));
}

/**
 * Copies screenshots to the cache directory, the only one that other apps can read,
 * and resolves to the paths of the copies. A missing file is skipped.
 */
export async function createShareCopies(
  fileSystem: FileSystem,
  screenshots: Pick<Screenshot, 'filePath'>[],
): Promise<string[]> {
  await deleteShareCopies(fileSystem);
  const directory = getShareDirectory(fileSystem);
  const copyPaths: string[] = [];
  for (const {filePath} of screenshots) {
    const sourcePath = resolveDocumentPath(fileSystem, filePath);
    if (await fileSystem.hasFile(sourcePath)) {
      const extension = filePath.split('.').pop();
      const copyPath = `${directory}/screenshot-${copyPaths.length + 1}.${extension}`;
      await fileSystem.createDirectory(directory);
      await fileSystem.copyFile(sourcePath, copyPath);
      copyPaths.push(copyPath);
    }
  }
  return copyPaths;
}
