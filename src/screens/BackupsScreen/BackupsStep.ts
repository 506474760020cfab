import type {FailureText} from '@/domain/backup/describeBackupFailure';
import type {Backup} from '@/models/backup';
import type {BackupFile} from '@/storage/backup/writeBackupFile';

export type TransferKind = 'write' | 'read';

export type BackupsStep =
  | {name: 'overview'}
  | {name: 'progress'; kind: TransferKind; percentage: number}
  | {name: 'written'; file: BackupFile}
  | {name: 'contents'; fileName: string; backup: Backup}
  | {name: 'restored'; message: string}
  | ({name: 'failed'; kind: TransferKind; onRetry: () => void} & FailureText);

export type StepProps<Name extends BackupsStep['name']> = {
  step: Extract<BackupsStep, {name: Name}>;
  /** Returns to the overview. */
  onClose: () => void;
};
