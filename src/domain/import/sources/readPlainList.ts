import type {ImportTable, TableRow} from '../importTable';
import {quoteValue} from '../RowRejectedError';
import {applyDimensionHeadings} from './applyDimensionHeadings';
import {type CsvLayout, SAMPLE_ROW_COUNT} from './csvLayout';
import {splitListLine} from './splitListLine';
import type {TextLine} from './splitTextLines';

const XZY_HEADING_PATTERN = /\bx\W{0,9}z\W{0,9}y\b/i;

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

/** True for "Base 120, 64, -340", whose X a comma delimiter would leave in the name. */
function hasUndelimitedName({text}: TextLine): boolean {
  const prefix = splitListLine(text)?.prefix ?? '';
  return prefix !== '' && !prefix.includes(',');
}

/** Distinguishes a list from a CSV file. */
export function isPlainList(
  lines: TextLine[],
  {delimiter, headerIndex, dataRowCount}: CsvLayout,
): boolean {
  if (headerIndex >= 0) {
    return false;
  }
  const listLineCount = lines
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(hasUndelimitedName).length;
  return (
    dataRowCount === 0 ||
    (delimiter === ',' && listLineCount > dataRowCount / 2)
  );
}

/** Reads a list typed in a notes app, one location a line. */
export function readPlainList(lines: TextLine[]): ImportTable {
  const axisHeaders = XZY_HEADING_PATTERN.test(lines[0]?.text ?? '')
    ? ['X', 'Z', 'Y']
    : ['X', 'Y', 'Z'];
  return {
    format: 'plainList',
    headers: ['Name', ...axisHeaders, 'Dimension', 'Notes'],
    rows: applyDimensionHeadings(lines.map(createRow)),
    ignoredLineCount: 0,
  };
}
