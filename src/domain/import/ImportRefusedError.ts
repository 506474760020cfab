type RefusalCode =
  'tooLarge' | 'largeBackup' | 'spreadsheet' | 'unreadable' | 'empty';

/** The whole source is refused. `message` gives the player the cause and the fix. */
export class ImportRefusedError extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message: string) {
    super(message);
    this.code = code;
  }
}
