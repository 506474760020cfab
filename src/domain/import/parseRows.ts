import type {ImportOptions, ImportPreview} from './importPreview';
import {getCell, getCellText, type ImportTable} from './importTable';
import {inferDecimalMark} from './inferDecimalMark';
import {parseRow} from './parseRow';
import {RowRejectedError} from './RowRejectedError';

/** Validates each row of `table`. Duplicates are still among the valid rows. */
export function parseRows(
  table: ImportTable,
  options: ImportOptions,
): ImportPreview {
  const context = {
    ...options,
    decimalMark:
      options.decimalMark ??
      inferDecimalMark(table, options.mapping).decimalMark,
  };
  const preview: ImportPreview = {validRows: [], rejectedRows: []};
  for (const row of table.rows) {
    try {
      preview.validRows.push(parseRow(row, context));
    } catch (error) {
      if (!(error instanceof RowRejectedError)) {
        throw error;
      }
      preview.rejectedRows.push({
        rowNumber: row.rowNumber,
        name: getCellText(getCell(row.cells, options.mapping.name)),
        reason: error.message,
        fix: error.fix,
      });
    }
  }
  return preview;
}
