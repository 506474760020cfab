import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';

import {
  assertByteCount,
  assertLineCount,
  assertRowCount,
} from '../importLimits';
import {ImportRefusedError} from '../ImportRefusedError';
import type {ImportTable} from '../importTable';
import {detectCsvLayout} from './csvLayout';
import {readCsv} from './readCsv';
import {readJson} from './readJson';
import {isPlainList, readPlainList} from './readPlainList';
import {isShareText, readShareText} from './readShareText';
import {splitTextLines} from './splitTextLines';

const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04], // ZIP: .xlsx, .ods and .numbers
  [0xd0, 0xcf, 0x11, 0xe0], // Compound file: .xls
];

/** Excel hides this first line, so it does not count as a row. */
const SEPARATOR_LINE_PATTERN = /^"?sep=(.)"?\1*\n/i;

/** Chat apps wrap a pasted list in these lines. */
const CODE_FENCE_PATTERN = /^```\w*$/gm;

function decodeText(bytes: Uint8Array): string {
  const isWorkbook = WORKBOOK_SIGNATURES.some(signature =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (isWorkbook) {
    throw new ImportRefusedError(
      'spreadsheet',
      'Wayblock can’t open .xlsx or other workbook files. In your spreadsheet app, export the sheet as CSV, then choose that file.',
    );
  }
  const text = legacyHookDecode(bytes, 'utf-8');
  if (text.includes('\0')) {
    throw new ImportRefusedError(
      'unreadable',
      'It isn’t text that Wayblock can read. Save your list as CSV (UTF-8) or JSON.',
    );
  }
  return text
    .replaceAll('\r\n', '\n')
    .replaceAll('\r', '\n')
    .replace(CODE_FENCE_PATTERN, '');
}

function readLines(fullText: string): ImportTable {
  const [separatorLine = '', declaredDelimiter] =
    SEPARATOR_LINE_PATTERN.exec(fullText) ?? [];
  const text = fullText.slice(separatorLine.length);
  const layout = detectCsvLayout(text, declaredDelimiter);
  if (
    declaredDelimiter ||
    (layout.headerIndex >= 0 && layout.dataRowCount > 0)
  ) {
    return readCsv(text, layout);
  }
  const lines = splitTextLines(text);
  assertLineCount(lines.length);
  if (isShareText(lines)) {
    return readShareText(lines);
  }
  return isPlainList(lines, layout)
    ? readPlainList(lines)
    : readCsv(text, layout);
}

/** Identifies the format by content, never by file name. Throws `ImportRefusedError`. */
export function readTable(bytes: Uint8Array): ImportTable {
  assertByteCount(bytes.length);
  const text = decodeText(bytes);
  const table = readJson(text) ?? readLines(text);
  assertRowCount(table.rows.length);
  const isProse =
    table.format === 'plainList' && table.rows.every(row => row.problem);
  if (table.rows.length === 0 || isProse) {
    throw new ImportRefusedError(
      'empty',
      'Give each location its own line, with a name and coordinates, like “Home, 120, 64, -340”.',
    );
  }
  return table;
}
