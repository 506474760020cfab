import {parseCoordinateText} from '@/domain/scan/parseCoordinateText';
import {parseShareLine} from '@/domain/share/parseShareLine';

import type {ImportTable, TableRow} from '../importTable';
import {quoteValue} from '../RowRejectedError';
import {splitListLine} from './splitListLine';
import type {TextLine} from './splitTextLines';

const HEADERS = [
  'name',
  'x',
  'y',
  'z',
  'dimension',
  'biome',
  'tags',
  'notes',
] as const;

/** Distinguishes share text from a typed line such as "Base - 1 2 3 (Nether)". */
function hasShareCharacters({text}: TextLine): boolean {
  return /[—·]/.test(text);
}

function isListOnlyLine({text}: TextLine): boolean {
  return !parseShareLine(text) && splitListLine(text) !== null;
}

function hasCoordinates(text: string): boolean {
  return Boolean(parseCoordinateText(text) ?? splitListLine(text)?.dimension);
}

/** Returns null for a chat line. */
function createRow({rowNumber, text}: TextLine): TableRow | null {
  const fields = parseShareLine(text);
  if (fields) {
    return {rowNumber, cells: HEADERS.map(header => fields[header])};
  }
  const problem = {
    reason: `${quoteValue(text.trim())} isn’t written like a shared location`,
    fix: 'Write it like “Home — 120 64 -340 (Overworld)”, or import it separately.',
  };
  return hasCoordinates(text) ? {rowNumber, cells: [], problem} : null;
}

export function isShareText(lines: TextLine[]): boolean {
  return (
    lines.some(({text}) => parseShareLine(text)) &&
    (lines.some(hasShareCharacters) || !lines.some(isListOnlyLine))
  );
}

export function readShareText(lines: TextLine[]): ImportTable {
  const rows = lines.flatMap(line => createRow(line) ?? []);
  const ignoredLineCount = lines.length - rows.length;
  return {format: 'shareText', headers: [...HEADERS], rows, ignoredLineCount};
}
