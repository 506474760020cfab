import * as fs from '@dr.pogodin/react-native-fs';

import type {FileSystem} from '@/services/FileSystem';

import {convertPathToUri} from './fileUris';

async function deletePath(path: string) {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

export const fileSystem: FileSystem = {
  documentDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,
  createDirectory: path => fs.mkdir(path, {NSURLIsExcludedFromBackupKey: true}),
  listFileNames: async directory =>
    (await fs.exists(directory)) ? fs.readdir(directory) : [],
  hasFile: fs.exists,
  getFileSize: async path => (await fs.stat(path)).size,
  getFreeByteCount: async () => (await fs.getFSInfo()).freeSpace,
  readBase64: (path, range) =>
    range === undefined
      ? fs.readFile(path, 'base64')
      : fs.read(path, range.length, range.offset, 'base64'),
  writeBase64: (path, base64) => fs.writeFile(path, base64, 'base64'),
  appendBase64: (path, base64) => fs.appendFile(path, base64, 'base64'),
  async copyFile(sourcePath, destinationPath) {
    // iOS rejects an existing destination.
    await deletePath(destinationPath);
    await fs.copyFile(sourcePath, destinationPath);
  },
  moveFile: fs.moveFile,
  deletePath,
  getFileUri: convertPathToUri,
};
