import {fromBase64, toBase64} from '@exodus/bytes/base64.js';

import type {FileSystem} from '@/services/FileSystem';

/** `files` maps absolute paths to contents. Directories are implicit. */
export function createMemoryFileSystem(
  files = new Map<string, Uint8Array>(),
): FileSystem {
  function getBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (bytes === undefined) {
      throw new Error(`ENOENT: no such file "${path}"`);
    }
    return bytes;
  }

  function listPaths(directory: string): string[] {
    return [...files.keys()].filter(path => path.startsWith(`${directory}/`));
  }

  return {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    createDirectory: async () => {},
    listFileNames: async directory =>
      listPaths(directory)
        .map(path => path.slice(directory.length + 1))
        .filter(name => !name.includes('/')),
    hasFile: async path => files.has(path),
    getFileSize: async path => getBytes(path).length,
    getFreeByteCount: async () => 8 * 1024 ** 3,
    async readBase64(path, range) {
      const bytes = getBytes(path);
      return toBase64(
        range
          ? bytes.subarray(range.offset, range.offset + range.length)
          : bytes,
      );
    },
    async writeBase64(path, base64) {
      files.set(path, fromBase64(base64));
    },
    async appendBase64(path, base64) {
      const head = files.get(path) ?? new Uint8Array();
      const tail = fromBase64(base64);
      const bytes = new Uint8Array(head.length + tail.length);
      bytes.set(head);
      bytes.set(tail, head.length);
      files.set(path, bytes);
    },
    async copyFile(sourcePath, destinationPath) {
      files.set(destinationPath, getBytes(sourcePath));
    },
    async moveFile(sourcePath, destinationPath) {
      if (files.has(destinationPath)) {
        throw new Error(`EEXIST: file "${destinationPath}" already exists`);
      }
      files.set(destinationPath, getBytes(sourcePath));
      files.delete(sourcePath);
    },
    async deletePath(path) {
      [path, ...listPaths(path)].forEach(filePath => files.delete(filePath));
    },
    getFileUri: path => `file://${path}`,
  };
}
