import Papa from 'papaparse';

import {POSITION_PATTERN} from '@/domain/share/shareSyntax';

import {matchHeaders} from '../matchHeaders';
import {isDataRow} from './csvRow';

/** In order of precedence: a comma is the most likely to occur inside a value. */
const DELIMITERS = ['\t', ';', '|', ','];
export const SAMPLE_ROW_COUNT = 50;
const SAMPLE_CHARACTER_COUNT = 50_000;

/** What the first `SAMPLE_ROW_COUNT` rows look like under one delimiter. */
export interface CsvLayout {
  delimiter: string;
  /** The row that names the most fields, or -1 when none names two. */
  headerIndex: number;
  headerFieldCount: number;
  dataRowCount: number;
  /** True when a space follows the delimiter, as in a typed list. */
  hasPaddedCells: boolean;
}

function countHeaderFields(cells: string[]): number {
  if (
    cells.length < 2 ||
    isDataRow(cells) ||
    POSITION_PATTERN.test(cells.join())
  ) {
    return 0;
  }
  const fieldCount = Object.keys(matchHeaders(cells)).length;
  return fieldCount >= 2 ? fieldCount : 0;
}

function describeLayout(text: string, delimiter: string): CsvLayout {
  const {data} = Papa.parse<string[]>(text.slice(0, SAMPLE_CHARACTER_COUNT), {
    delimiter,
    newline: '\n',
    preview: SAMPLE_ROW_COUNT,
  });
  const fieldCounts = data.map(countHeaderFields);
  const headerFieldCount = Math.max(0, ...fieldCounts);
  return {
    delimiter,
    headerIndex:
      headerFieldCount > 0 ? fieldCounts.indexOf(headerFieldCount) : -1,
    headerFieldCount,
    dataRowCount: data.filter(isDataRow).length,
    hasPaddedCells: data.flat().some(cell => cell.startsWith(' ')),
  };
}

/**
 * Selects the delimiter that yields the best header, then the most rows with coordinates.
 * Papa's own guess compares cell counts, which title rows and decimal commas distort.
 */
export function detectCsvLayout(
  text: string,
  declaredDelimiter?: string,
): CsvLayout {
  return (declaredDelimiter ? [declaredDelimiter] : DELIMITERS)
    .map(delimiter => describeLayout(text, delimiter))
    .reduce((best, layout) => {
      const scoreDifference =
        layout.headerFieldCount - best.headerFieldCount ||
        layout.dataRowCount - best.dataRowCount;
      return scoreDifference > 0 ? layout : best;
    });
}
