import {assertColumnCount, assertRowCount} from '../importLimits';
import type {Cell, ImportTable, TableRow} from '../importTable';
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
  return {format, headers, rows, ignoredLineCount: 0};
}
