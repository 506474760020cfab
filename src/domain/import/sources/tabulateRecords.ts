import {assertColumnCount, assertRowCount} from '../importLimits';
import type {Cell, ImportTable, TableRow} from '../importTable';
import {quoteValue} from '../RowRejectedError';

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
    if (
      typeof record !== 'object' ||
      record === null ||
      Array.isArray(record)
    ) {
      const problem = {
        reason: `${quoteValue(JSON.stringify(record))} isn’t a location`,
        fix: 'Write it like {"name": "Home", "x": 120, "z": -340}.',
      };
      return {...row, problem};
    }
    for (const [key, value] of Object.entries(record)) {
      row.cells[getColumnIndex(key)] = createCell(value);
    }
    return row;
  }

  const rows = records.map(createRow);
  return {format, headers, rows, ignoredLineCount: 0};
}
