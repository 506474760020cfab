import {BackupError} from '@/domain/backup/BackupError';
import {
  describeBackupFailure,
  type FailureText,
} from '@/domain/backup/describeBackupFailure';

import type {TransferKind} from './BackupsStep';

const FILE_SYSTEM_FAILURES: Record<TransferKind, FailureText> = {
  write: {
    title: 'Couldn’t make the backup',
    message:
      'The file couldn’t be written. Free up some storage and try again.',
  },
  read: {
    title: 'Couldn’t read that file',
    message:
      'Check that it has finished downloading and that this phone has free storage, then pick it again.',
  },
};

export function describeTransferError(
  error: unknown,
  kind: TransferKind,
): FailureText {
  return error instanceof BackupError
    ? describeBackupFailure(error.failure)
    : FILE_SYSTEM_FAILURES[kind];
}
