import type {ImportOptions, ImportPreview} from './importPreview';
import {getCell, getCellText, type ImportTable} from './importTable';
import {type DecimalMarkInference, inferDecimalMark} from './inferDecimalMark';
import {parseRow} from './parseRow';
import {RowRejectedError} from './RowRejectedError';

/** Validates each row of `table`. Duplicates are still among the valid rows. */
export function parseRows(
  table: ImportTable,
  options: ImportOptions,
): ImportPreview {
  let inference: DecimalMarkInference | undefined;

  // Inference scans the whole table, and most tables have no ambiguous number.
  function getDecimalMark() {
    inference ??= inferDecimalMark(table, options.mapping);
    return options.decimalMark ?? inference.decimalMark;
  }

  const context = {...options, getDecimalMark};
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
