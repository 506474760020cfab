import {formatInteger} from '@/domain/format/numbers';

import {ImportRefusedError} from './ImportRefusedError';

const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTE_COUNT = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 10_000;
const MAX_IMPORT_COLUMN_COUNT = 100;

export const IMPORT_LIMITS_TEXT = `${MAX_IMPORT_MEGABYTES} MB and ${formatInteger(MAX_IMPORT_ROW_COUNT)} rows`;
const SPLIT_ADVICE = `Import takes up to ${IMPORT_LIMITS_TEXT} at a time. Split the list and import each part.`;

export function assertByteCount(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportRefusedError('tooLarge', SPLIT_ADVICE);
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ImportRefusedError(
      'tooLarge',
      `It has ${formatInteger(rowCount)} rows. ${SPLIT_ADVICE}`,
    );
  }
}

/** Refuses early, before titles, headings and chat lines are told apart from rows. */
export function assertLineCount(lineCount: number): void {
  if (lineCount > 2 * MAX_IMPORT_ROW_COUNT) {
    assertRowCount(lineCount);
  }
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount > MAX_IMPORT_COLUMN_COUNT) {
    throw new ImportRefusedError(
      'tooLarge',
      `It has more than ${MAX_IMPORT_COLUMN_COUNT} columns. Remove the ones you don’t need.`,
    );
  }
}

export function createLargeBackupError(): ImportRefusedError {
  return new ImportRefusedError(
    'largeBackup',
    `Import takes up to ${IMPORT_LIMITS_TEXT}. Restore has no limit, and brings back screenshots and portal links too.`,
  );
}
