import {XZY_HEADING_PATTERN} from '@/domain/scan/text/commonPatterns';
import {AXES} from '@/models/coordinates';

import {matchHeaders} from '../matchHeaders';
import {type CsvRow, hasContent, isDataRow} from './csvRow';
import {isMissingValue} from '../values/isMissingValue';
import {parseDimension} from '../values/parseDimension';
import {labelXzyValues} from '../values/splitCoordinates';

function hasDigit({cells}: CsvRow): boolean {
  return /\d/.test(cells.join());
}

/** Finds a header in unknown words: one distinct word above each value of the first data row. */
export function findUnrecognizedHeader(rows: CsvRow[]): CsvRow | undefined {
  const dataIndex = rows.findIndex(({cells}) => isDataRow(cells));
  const candidate = rows[dataIndex - 1];
  const dataRow = rows[dataIndex];
  if (!candidate || !dataRow || hasDigit(candidate)) {
    return undefined;
  }
  const labels = dataRow.cells.flatMap((cell, index) =>
    hasContent(cell) ? [candidate.cells[index]?.trim() ?? ''] : [],
  );
  const isHeader =
    !labels.some(isMissingValue) && new Set(labels).size === labels.length;
  return isHeader ? candidate : undefined;
}

/** Finds the upper row of a two-row header, which names a dimension above each X column. */
export function findColumnGroupRow(
  rows: CsvRow[],
  header: CsvRow,
): CsvRow | undefined {
  const candidate = rows[rows.indexOf(header) - 1];
  const namesDimension = candidate?.cells.some((cell, index) => {
    const {x, coordinates} = matchHeaders([header.cells[index] ?? '']);
    return (x ?? coordinates) !== undefined && parseDimension(cell);
  });
  return namesDimension ? candidate : undefined;
}

/** Returns "X (Nether)" for the header "X" in the column group "Nether". */
export function formatHeaders(
  header: CsvRow,
  columnGroupRow: CsvRow | undefined,
): string[] {
  return header.cells.map((cell, index) => {
    const groupLabel = columnGroupRow?.cells[index]?.trim();
    return groupLabel ? `${cell} (${groupLabel})` : cell;
  });
}

/** Labels the values of a column whose header is like "Coordinates (X Z Y)". */
export function applyAxisOrder(rows: CsvRow[], header: CsvRow): CsvRow[] {
  const xzyIndex = header.cells.findIndex(cell =>
    XZY_HEADING_PATTERN.test(cell),
  );
  if (xzyIndex < 0) {
    return rows;
  }
  return rows.map(row => ({
    ...row,
    cells: row.cells.map((cell, index) =>
      index === xzyIndex ? labelXzyValues(cell) : cell,
    ),
  }));
}

/** Sets a problem on each row below a later header whose axes are in other columns than those of `header`. */
export function checkLaterHeaders(rows: CsvRow[], header: CsvRow): CsvRow[] {
  const mapping = matchHeaders(header.cells);
  const problem = {
    reason: `Its X, Y and Z aren’t in the columns that row ${header.rowNumber} names`,
    fix: 'Give every table the same columns, or import this one separately.',
  };
  let hasOtherColumns = false;
  return rows.map(row => {
    const rowMapping = hasDigit(row) ? undefined : matchHeaders(row.cells);
    if (rowMapping?.x !== undefined && rowMapping.z !== undefined) {
      hasOtherColumns = AXES.some(axis => rowMapping[axis] !== mapping[axis]);
    }
    return hasOtherColumns ? {...row, problem} : row;
  });
}
