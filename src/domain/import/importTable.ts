import type {Dimension} from '@/models/dimension';

/** JSON keeps its numbers and lists, which would be ambiguous as text. */
export type Cell = string | number | string[];

export interface RowProblem {
  /** Names the value and what is wrong with it. */
  reason: string;
  fix: string;
}

export interface TableRow {
  /** One-based spreadsheet row, text line or JSON element. */
  rowNumber: number;
  cells: Cell[];
  /** Set when the row is malformed under every column mapping. */
  problem?: RowProblem;
  /** Named by the nearest heading above the row. */
  headingDimension?: Dimension;
}

/** The unvalidated contents of any import source. */
export interface ImportTable {
  format: 'csv' | 'json' | 'backup' | 'shareText' | 'plainList';
  /** Set for the `csv` format. */
  delimiter?: string;
  /** Empty when the source has no header. */
  headers: string[];
  rows: TableRow[];
  /** Titles, comments and chat lines, which are absent from `rows`. */
  ignoredLineCount: number;
}

export function getCellText(cell: Cell = ''): string {
  if (typeof cell === 'string') {
    return cell.trim();
  }
  return typeof cell === 'number' ? String(cell) : cell.join(', ');
}

/** True for the formats that the app writes, whose columns need no mapping. */
export function hasFixedColumns({format}: ImportTable): boolean {
  return format === 'backup' || format === 'shareText';
}

/** Returns an empty cell for an unmapped field and for a row that ends early. */
export function getCell(cells: Cell[], columnIndex: number | undefined): Cell {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}
