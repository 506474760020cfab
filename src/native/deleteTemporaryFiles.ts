import {TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';

import {fileSystem} from './fileSystem';

/** Picked images, camera captures and document copies start with a library prefix or a UUID. */
const TEMPORARY_NAME_PATTERN =
  /^(rn_image_picker_lib_temp_|nitro_image_|[\da-f]{8}(-[\da-f]{4}){3}-)/i;

/**
 * Deletes the files that device libraries left in earlier runs. Call it only at
 * launch: later, an open form can still refer to a picked image.
 */
export async function deleteTemporaryFiles() {
  // On Android both paths are the same directory. On iOS the second ends with a slash.
  const directories = new Set([
    fileSystem.cacheDirectory,
    TemporaryDirectoryPath.replace(/\/$/, ''),
  ]);
  for (const directory of directories) {
    const fileNames = await fileSystem.listFileNames(directory);
    await Promise.allSettled(
      fileNames
        .filter(fileName => TEMPORARY_NAME_PATTERN.test(fileName))
        .map(fileName => fileSystem.deletePath(`${directory}/${fileName}`)),
    );
  }
}
