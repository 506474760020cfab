import {assertColumnCount, assertRowCount} from '../importLimits';
import type {Cell, ImportTable, TableRow} from '../importTable';
import {getHeaderField, matchHeaders} from '../matchHeaders';
import {quoteValue} from '../RowRejectedError';

function isJsonObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function hasXKey(value: object): boolean {
  return 'x' in value || 'X' in value;
}

/** Lists the entries of nested coordinates under keys such as "position x". */
function listEntries(record: object): [string, unknown][] {
  if (hasXKey(record)) {
    return Object.entries(record);
  }
  return Object.entries(record).flatMap(([key, value]): [string, unknown][] =>
    isJsonObject(value) && hasXKey(value)
      ? Object.entries(value).map(([nestedKey, nestedValue]) => [
          `${key} ${nestedKey}`,
          nestedValue,
        ])
      : [[key, value]],
  );
}

function formatJsonValue(value: unknown): string {
  if (value === null) {
    return '';
  }
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function createCell(value: unknown): Cell {
  if (typeof value === 'number') {
    return value;
  }
  return Array.isArray(value)
    ? value.map(formatJsonValue)
    : formatJsonValue(value);
}

/** Moves the values of a key such as "dim" under its synonym "dimension" when no record has both. */
function mergeSynonymColumns(headers: string[], rows: TableRow[]): void {
  const fields = headers.map(getHeaderField);
  const mapping = matchHeaders(headers);
  fields.forEach((field, index) => {
    const mappedIndex = (field && mapping[field]) ?? index;
    const synonymRows = rows.filter(({cells}) => index in cells);
    if (synonymRows.some(({cells}) => mappedIndex in cells)) {
      return;
    }
    for (const {cells} of synonymRows) {
      cells[mappedIndex] = cells[index] ?? '';
      cells[index] = '';
    }
  });
}

/** Converts JSON objects to rows, with one column for each key, ignoring case. */
export function tabulateRecords(
  records: unknown[],
  format: 'json' | 'backup',
): ImportTable {
  assertRowCount(records.length);
  const headers: string[] = [];

  function getColumnIndex(key: string): number {
    const header = key.trim().toLowerCase();
    if (!headers.includes(header)) {
      headers.push(header);
      assertColumnCount(headers.length);
    }
    return headers.indexOf(header);
  }

  function createRow(record: unknown, index: number): TableRow {
    const row: TableRow = {rowNumber: index + 1, cells: []};
    if (!isJsonObject(record)) {
      const problem = {
        reason: `${quoteValue(JSON.stringify(record))} isn’t a location`,
        fix: 'Write it like {"name": "Home", "x": 120, "z": -340}.',
      };
      return {...row, problem};
    }
    for (const [key, value] of listEntries(record)) {
      row.cells[getColumnIndex(key)] = createCell(value);
    }
    return row;
  }

  const rows = records.map(createRow);
  mergeSynonymColumns(headers, rows);
  return {format, headers, rows, ignoredLineCount: 0};
}
