import {toBase64} from '@exodus/bytes/base64.js';

import type {FileSystem} from '@/services/FileSystem';

/** Opens the browser's file chooser. Resolves to an empty list when cancelled. */
export function chooseFiles(options: {
  accept?: string;
  multiple?: boolean;
}): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...options,
    });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Returns the path of the copy. */
export async function copyToCache(
  fileSystem: FileSystem,
  file: File,
): Promise<string> {
  const filePath = `${fileSystem.cacheDirectory}/${crypto.randomUUID()}`;
  await fileSystem.writeBase64(
    filePath,
    toBase64(new Uint8Array(await file.arrayBuffer())),
  );
  return filePath;
}

export function downloadFile(fileSystem: FileSystem, filePath: string): void {
  const link = document.createElement('a');
  link.href = fileSystem.getFileUri(filePath);
  link.download = filePath.slice(filePath.lastIndexOf('/') + 1);
  link.click();
}
