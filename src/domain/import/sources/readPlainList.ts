import {XZY_HEADING_PATTERN} from '@/domain/scan/text/commonPatterns';

import type {ImportTable, TableRow} from '../importTable';
import {quoteValue} from '../RowRejectedError';
import {applyDimensionHeadings} from './applyDimensionHeadings';
import {type CsvLayout, SAMPLE_ROW_COUNT} from './csvLayout';
import {splitListLine} from './splitListLine';
import type {TextLine} from './splitTextLines';

function createRow({rowNumber, text}: TextLine): TableRow {
  const fields = splitListLine(text);
  if (fields) {
    const {name, x, y, z, dimension, notes} = fields;
    return {rowNumber, cells: [name, x, y, z, dimension, notes]};
  }
  const problem = {
    reason: `${quoteValue(text.trim())} has no clear coordinates`,
    fix: 'Put a colon after the name, like “Home: 120 64 -340”.',
  };
  return {rowNumber, cells: [text], problem};
}

/**
 * Counts lines such as "Base 120, 64, -340", whose X a comma delimiter would leave in the name.
 * Consecutive numbers, as in "Base 1, 120, -340" and "Base 2, 5, 9", belong to the names.
 */
function countUndelimitedNames(lines: TextLine[]): number {
  const listLines = lines.flatMap(({text}) => splitListLine(text) ?? []);
  const numberedNames = new Set(listLines.map(({name, x}) => `${name} ${x}`));
  return listLines.filter(({prefix, name, x}) => {
    const isNumberedName =
      numberedNames.has(`${name} ${Number(x) - 1}`) ||
      numberedNames.has(`${name} ${Number(x) + 1}`);
    return prefix !== '' && !prefix.includes(',') && !isNumberedName;
  }).length;
}

/** Distinguishes a list from a CSV file. */
export function isPlainList(
  lines: TextLine[],
  {delimiter, headerIndex, dataRowCount}: CsvLayout,
): boolean {
  if (headerIndex >= 0) {
    return false;
  }
  const listLineCount = countUndelimitedNames(lines.slice(0, SAMPLE_ROW_COUNT));
  return (
    dataRowCount === 0 ||
    (delimiter === ',' && listLineCount > dataRowCount / 2)
  );
}

/** Reads a list typed in a notes app, one location a line. */
export function readPlainList(lines: TextLine[]): ImportTable {
  const rows = lines.map(createRow);
  const titleLines = lines.slice(
    0,
    rows.findIndex(row => !row.problem),
  );
  const axisHeaders = titleLines.some(({text}) =>
    XZY_HEADING_PATTERN.test(text),
  )
    ? ['X', 'Z', 'Y']
    : ['X', 'Y', 'Z'];
  return {
    format: 'plainList',
    headers: ['Name', ...axisHeaders, 'Dimension', 'Notes'],
    rows: applyDimensionHeadings(rows),
    ignoredLineCount: 0,
  };
}
