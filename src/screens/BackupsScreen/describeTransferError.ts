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
      'Check that it has finished downloading and that this phone has free storage, then choose it again.',
  },
};

const INVALID_DATA_FAILURE: FailureText = {
  title: FILE_SYSTEM_FAILURES.write.title,
  message:
    'Some saved data is damaged, so the file wouldn’t restore. Back up your worlds one at a time to save the rest.',
};

export function describeTransferError(
  error: unknown,
  kind: TransferKind,
): FailureText {
  if (!(error instanceof BackupError)) {
    return FILE_SYSTEM_FAILURES[kind];
  }
  return kind === 'write' && error.failure.kind !== 'insufficientSpace'
    ? INVALID_DATA_FAILURE
    : describeBackupFailure(error.failure);
}
