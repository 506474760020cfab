import {parseShareLine} from '@/domain/share/parseShareLine';

import type {ImportTable} from '../importTable';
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

/** Returns null when no line is share text. Other lines are ignored as chat. */
export function readShareText(lines: TextLine[]): ImportTable | null {
  const rows = lines.flatMap(({rowNumber, text}) => {
    const fields = parseShareLine(text);
    return fields
      ? [{rowNumber, cells: HEADERS.map(header => fields[header])}]
      : [];
  });
  const ignoredLineCount = lines.length - rows.length;
  return rows.length === 0
    ? null
    : {format: 'shareText', headers: [...HEADERS], rows, ignoredLineCount};
}
