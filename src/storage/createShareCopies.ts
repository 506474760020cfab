import type {Screenshot} from '@/models/screenshot';
import type {FileSystem} from '@/services/FileSystem';

import {resolveDocumentPath} from './screenshotFiles';

const SHARE_DIRECTORY = 'shared-screenshots';

/**
 * Copies screenshots to the cache directory, the only one that other apps can read,
 * and resolves to the paths of the copies. A missing file is skipped.
 */
export async function createShareCopies(
  fileSystem: FileSystem,
  screenshots: Pick<Screenshot, 'filePath'>[],
): Promise<string[]> {
  const directory = `${fileSystem.cacheDirectory}/${SHARE_DIRECTORY}`;
  // Copies last until the next share, because a receiver can read them after the sheet closes.
  await fileSystem.deletePath(directory);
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
