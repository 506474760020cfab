import {parseShareLine} from '@/domain/share/parseShareLine';

import type {ImportTable} from '../importTable';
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

/** Returns null when `lines` are another format. Lines that are not share text are ignored as chat. */
export function readShareText(lines: TextLine[]): ImportTable | null {
  const rows = lines.flatMap(({rowNumber, text}) => {
    const fields = parseShareLine(text);
    return fields
      ? [{rowNumber, cells: HEADERS.map(header => fields[header])}]
      : [];
  });
  if (
    rows.length === 0 ||
    (!lines.some(hasShareCharacters) && lines.some(isListOnlyLine))
  ) {
    return null;
  }
  const ignoredLineCount = lines.length - rows.length;
  return {format: 'shareText', headers: [...HEADERS], rows, ignoredLineCount};
}
