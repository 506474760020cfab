import type {TableRow} from '../importTable';
import {isNumberText} from '../values/parseNumber';
import {isCoordinatesText} from '../values/splitCoordinates';

export interface CsvRow extends TableRow {
  cells: string[];
}

/** Excludes horizontal rules, such as the "---" row of a Markdown table. */
const CONTENT_PATTERN = /[^\s:=-]/;

export function hasContent(cell: string): boolean {
  return CONTENT_PATTERN.test(cell);
}

export function isDataRow(cells: string[]): boolean {
  const texts = cells.map(cell => cell.trim()).filter(text => text !== '');
  return (
    texts.length >= 2 &&
    (texts.filter(isNumberText).length >= 2 || texts.some(isCoordinatesText))
  );
}
