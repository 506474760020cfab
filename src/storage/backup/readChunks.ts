import type {FileSystem} from '@/services/FileSystem';

/** Awaits `onChunk` for each chunk of the file in order. `fraction` is the part read so far. */
export async function readChunks(
  fileSystem: FileSystem,
  path: string,
  chunkByteCount: number,
  onChunk: (base64: string, fraction: number) => Promise<void>,
): Promise<void> {
  const byteCount = await fileSystem.getFileSize(path);
  for (let offset = 0; offset < byteCount; offset += chunkByteCount) {
    const length = Math.min(chunkByteCount, byteCount - offset);
    const base64 = await fileSystem.readBase64(path, {offset, length});
    await onChunk(base64, (offset + length) / byteCount);
  }
}
