import type {Dimension} from '@/models/dimension';

import {type Cell, getCellText, type TableRow} from '../importTable';
import {parseDimension} from '../values/parseDimension';

function hasText(cell: Cell): boolean {
  return getCellText(cell) !== '';
}

/** Returns the dimension of a row whose only value is a dimension's name. */
export function parseDimensionHeading(cells: Cell[]): Dimension | undefined {
  const index = cells.findIndex(hasText);
  return cells.slice(index + 1).some(hasText)
    ? undefined
    : parseDimension(getCellText(cells[index]));
}

/** Removes headings such as "Nether", and records each one on the rows below it. */
export function applyDimensionHeadings(rows: TableRow[]): TableRow[] {
  const dataRows: TableRow[] = [];
  let headingDimension: Dimension | undefined;
  for (const row of rows) {
    const dimension = parseDimensionHeading(row.cells);
    if (dimension) {
      headingDimension = dimension;
    } else {
      dataRows.push(headingDimension ? {...row, headingDimension} : row);
    }
  }
  return dataRows;
}
