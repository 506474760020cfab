import Papa from 'papaparse';

import {assertLineCount} from '../importLimits';
import {ImportRefusedError} from '../ImportRefusedError';
import type {ImportTable} from '../importTable';
import {quoteValue} from '../RowRejectedError';
import {
  applyDimensionHeadings,
  parseDimensionHeading,
} from './applyDimensionHeadings';
import {
  applyAxisOrder,
  checkLaterHeaders,
  findColumnGroupRow,
  findUnrecognizedHeader,
  formatHeaders,
} from './csvHeader';
import type {CsvLayout} from './csvLayout';
import {type CsvRow, hasContent, isDataRow} from './csvRow';

const TOTALS_PATTERN = /^(?:(?:grand |sub)?totals?|sum|average):?$/i;
const COMMENT_PATTERN = /^\s*(?:#(?!\d)|\/\/)/;
/** Papa recognizes an opening quote only directly after the delimiter. */
const PADDED_QUOTE_PATTERN = /([,;]) +("[^"\n]+")(?=\1|\n|$)/g;

function parseNonEmptyRows(text: string, delimiter: string): CsvRow[] {
  const {data, errors} = Papa.parse<string[]>(text, {delimiter, newline: '\n'});
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    // The quoted value absorbs the rows after it, so they cannot be reported individually.
    throw new ImportRefusedError(
      'unreadable',
      `Row ${(quoteError.row ?? 0) + 1} has a value that starts with a quotation mark (") but doesn’t end with one. Remove the mark, or add the missing one.`,
    );
  }
  return data
    .map((cells, index) => ({rowNumber: index + 1, cells}))
    .filter(({cells}) => cells.some(hasContent));
}

/** True for a title above the header, a comment, and the header wherever it repeats. */
function isIgnoredRow(
  {rowNumber, cells}: CsvRow,
  header: CsvRow | undefined,
): boolean {
  if (
    rowNumber < (header?.rowNumber ?? 0) ||
    COMMENT_PATTERN.test(cells[0] ?? '')
  ) {
    return !isDataRow(cells) && !parseDimensionHeading(cells);
  }
  return header?.cells.every((cell, index) => cell === cells[index]) ?? false;
}

/** An unquoted delimiter inside a value moves the later values into the wrong columns. */
function checkCellCount(
  row: CsvRow,
  columnCount: number,
  delimiter: string,
): CsvRow {
  const extraCell = row.cells.slice(columnCount).find(hasContent);
  if (extraCell === undefined) {
    return row;
  }
  const problem = {
    reason: `${quoteValue(extraCell.trim())} comes after the last column`,
    fix: `Give it a heading, or put quotation marks around a value that contains ${delimiter === '\t' ? 'a tab' : quoteValue(delimiter)}.`,
  };
  return {...row, problem};
}

function checkTotalsRow(row: CsvRow): CsvRow {
  const label = row.cells.find(hasContent)?.trim() ?? '';
  if (!TOTALS_PATTERN.test(label)) {
    return row;
  }
  const problem = {
    reason: `${quoteValue(label)} looks like a totals row`,
    fix: 'If it’s a location, give it another name.',
  };
  return {...row, problem};
}

/** Returns the column headers, and the rows as `header` orders and limits them. */
function applyHeader(allRows: CsvRow[], header: CsvRow, delimiter: string) {
  const columnGroupRow = findColumnGroupRow(allRows, header);
  const rows = applyAxisOrder(
    allRows.filter(row => row !== columnGroupRow),
    header,
  ).map(row => checkCellCount(row, header.cells.length, delimiter));
  return {
    headers: formatHeaders(header, columnGroupRow),
    rows: checkLaterHeaders(rows, header),
  };
}

export function readCsv(
  text: string,
  {delimiter, headerIndex, hasPaddedCells}: CsvLayout,
): ImportTable {
  const allRows = parseNonEmptyRows(
    hasPaddedCells ? text.replace(PADDED_QUOTE_PATTERN, '$1$2') : text,
    delimiter,
  );
  assertLineCount(allRows.length);
  const header =
    allRows.find(({rowNumber}) => rowNumber === headerIndex + 1) ??
    findUnrecognizedHeader(allRows);
  const {headers, rows} = header
    ? applyHeader(allRows, header, delimiter)
    : {headers: [], rows: allRows};
  const dataRows = rows
    .filter(row => !isIgnoredRow(row, header))
    .map(checkTotalsRow);
  return {
    format: 'csv',
    delimiter,
    headers,
    rows: applyDimensionHeadings(dataRows),
    ignoredLineCount: rows.length - dataRows.length - (header ? 1 : 0),
  };
}
