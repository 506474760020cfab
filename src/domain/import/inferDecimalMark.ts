import {AXES} from '@/models/coordinates';

import type {ColumnMapping} from './columnMapping';
import {getAxisCells} from './getAxisCells';
import type {ImportTable} from './importTable';
import {
  type DecimalMark,
  getRequiredDecimalMark,
  isNumberText,
} from './values/parseNumber';

export interface DecimalMarkInference {
  /** Null when the file does not determine it. */
  decimalMark: DecimalMark | null;
  /** The first coordinate, such as "1,234", whose value depends on the mark. */
  ambiguousText: string | undefined;
}

const SEPARATOR_PATTERN = /[.,]/;

/** Returns the coordinates that contain a point or a comma, and whether any X or Z has neither. */
function collectNumberTexts({rows}: ImportTable, mapping: ColumnMapping) {
  const separatedTexts: string[] = [];
  let hasIntegers = false;
  for (const {cells} of rows) {
    const axes = getAxisCells(cells, mapping);
    for (const axis of AXES) {
      const cell = axes?.[axis];
      if (typeof cell === 'string' && SEPARATOR_PATTERN.test(cell)) {
        separatedTexts.push(cell.trim());
      } else if (!hasIntegers && axis !== 'y') {
        hasIntegers = isNumberText(String(cell).trim());
      }
    }
  }
  return {separatedTexts, hasIntegers};
}

/** Infers the decimal mark from the coordinates that are valid with only one, such as "120,5". */
export function inferDecimalMark(
  table: ImportTable,
  mapping: ColumnMapping,
): DecimalMarkInference {
  const {separatedTexts, hasIntegers} = collectNumberTexts(table, mapping);
  const requiredMarks = separatedTexts.map(getRequiredDecimalMark);
  const ambiguousText = separatedTexts.find(
    (text, index) => requiredMarks[index] === null && isNumberText(text),
  );
  const [firstMark, secondMark] = new Set(
    requiredMarks.filter(mark => mark !== null),
  );
  if (firstMark) {
    return {decimalMark: secondMark ? null : firstMark, ambiguousText};
  }
  const hasComma = ambiguousText?.includes(',');
  // A comma delimiter implies a decimal point when the values agree with it:
  // "1,234" among integers, or "120.500" among none.
  const impliesPoint =
    table.format === 'json'
      ? !hasComma
      : table.delimiter === ',' && hasComma === hasIntegers;
  return {decimalMark: impliesPoint ? '.' : null, ambiguousText};
}
