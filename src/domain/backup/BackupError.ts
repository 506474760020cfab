/** A path into the backup document, such as `['locations', 3, 'y']`. */
export type BackupPath = readonly PropertyKey[];

export type BackupFailure =
  | {kind: 'foreignFile' | 'newerVersion' | 'truncated' | 'invalidJson'}
  | {
      kind:
        'invalidValue' | 'invalidReference' | 'duplicate' | 'screenshotLimit';
      path: BackupPath;
    }
  | {kind: 'insufficientSpace'; missingByteCount: number};

/** An expected reason for which a backup cannot be written or restored. */
export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure) {
    super(`Backup failure: ${JSON.stringify(failure)}`);
    this.failure = failure;
  }
}
