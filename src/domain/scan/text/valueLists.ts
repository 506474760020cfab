import type {ParsedPosition, PositionResult} from './parsedPosition';
import {
  hasThousandsSeparator,
  parseValueFields,
  UNKNOWN_Y,
} from './parseValueFields';
import {DECIMAL, NUMBER_END, NUMBER_START} from './patternFragments';

/** Bedrock's label in each of its languages. */
const POSITION_LABELS =
  'Position|Coordenadas|Posição|Posizione|Positie|Posisjon|Posisi|Pozycja|Pozice|Pozícia|Asema|Hely|Konum|Позиция|Позиція|Θέση|위치|位置';

/** Includes relative values ("~5"), so that the numbers after one do not start a list. */
const VALUE = `(?:~?${DECIMAL}|~)`;
/**
 * Captures the text after a list instead of asserting on it: backtracking from
 * a failed assertion would shorten a list of four values to three.
 */
const SUFFIX = '(?=(.{0,2}))';
/** After a label, a period or semicolon between values is a misread comma. */
const LABELLED_LIST = `(${VALUE}(?:(?: ?, ?|[.;]? )${VALUE})*)${SUFFIX}`;
/** Includes the dash of "Base - 100 64 200", which may be a minus sign, to reject the list. */
const BARE_LIST = `((?:- (?!-))?${VALUE}(?:(?: ?, ?|; ?| )${VALUE})*)[!?]*${SUFFIX}`;

const XYZ_LIST = new RegExp(String.raw`XYZ ?[:=]?\s*${LABELLED_LIST}`, 'i');
const POSITION_LIST = new RegExp(
  String.raw`[:：](?<=(?<![a-z] ?)(?:${POSITION_LABELS}) ?.)\s*[([]?(?:${LABELLED_LIST})?`,
  'i',
);
/** Bedrock's line, with a label that a Latin-only recognizer garbled or dropped. */
const UNKNOWN_LABEL_LIST = new RegExp(
  String.raw`(?:^|[:：] )(?=-?\d+, -?\d+, )${BARE_LIST}`,
  'gm',
);
const UNLABELLED_LIST = new RegExp(NUMBER_START + BARE_LIST, 'g');
const BEDROCK_UNKNOWN_Y = /\(y\?\)/g;
const PLUS_SIGN = /(?<!\S)\+(?=\d)/g;
const VALID_SUFFIX = new RegExp(`^(?! /)${NUMBER_END}`);

function parseListMatch(match: RegExpMatchArray): ParsedPosition | null {
  const [, list = '', suffix = ''] = match;
  if (!VALID_SUFFIX.test(suffix)) {
    return null;
  }
  const fields = list.split(/ , ?|[,.;]? |;/);
  if (fields.length >= 3) {
    return parseValueFields(fields);
  }
  // "1,234, -567" can be two values or three.
  const isAmbiguous = fields.length === 2 && fields.some(hasThousandsSeparator);
  return isAmbiguous ? null : parseValueFields(fields.join(',').split(','));
}

function findFirstTriple(text: string, pattern: RegExp): ParsedPosition | null {
  for (const match of text.matchAll(pattern)) {
    const position = parseListMatch(match);
    if (position !== null) {
      return position;
    }
  }
  return null;
}

/** Parses "XYZ: 120, 64, -340". */
export function parseXyzList(text: string): ParsedPosition | null {
  const match = XYZ_LIST.exec(text);
  return match && parseListMatch(match);
}

/** Parses "Position: 120, 64, -341" in any of Bedrock's languages. */
export function parsePositionList(text: string): PositionResult {
  const match = POSITION_LIST.exec(text);
  return match && (parseListMatch(match) ?? 'corrupt');
}

/** Parses the first list of exactly three values, such as a /locate or /tp reply. */
export function parseBareList(text: string): ParsedPosition | null {
  const listText = text
    .replace(BEDROCK_UNKNOWN_Y, UNKNOWN_Y)
    .replace(PLUS_SIGN, '');
  return (
    findFirstTriple(listText, UNKNOWN_LABEL_LIST) ??
    findFirstTriple(listText, UNLABELLED_LIST)
  );
}
