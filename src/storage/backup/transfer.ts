import {BackupError} from '@/domain/backup/BackupError';
import type {FileSystem} from '@/services/FileSystem';

export const BASE64_EXPANSION = 4 / 3;
/** Left free for the store and its snapshots. */
export const RESERVED_BYTE_COUNT = 5_000_000;

/** The observer of a backup that is being written or read. */
export interface TransferOptions {
  signal: AbortSignal;
  /** `fraction` is in [0, 1]. */
  onProgress: (fraction: number) => void;
}

/** Throws when the transfer was cancelled. */
export function reportProgress(
  {signal, onProgress}: TransferOptions,
  fraction: number,
): void {
  if (signal.aborted) {
    throw new Error('The transfer was aborted');
  }
  onProgress(Math.min(1, fraction));
}

export async function requireFreeSpace(
  fileSystem: FileSystem,
  byteCount: number,
): Promise<void> {
  const missingByteCount =
    byteCount + RESERVED_BYTE_COUNT - (await fileSystem.getFreeByteCount());
  if (missingByteCount > 0) {
    throw new BackupError({kind: 'insufficientSpace', missingByteCount});
  }
}
