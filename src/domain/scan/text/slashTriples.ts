import {DATE_PATTERN} from './commonPatterns';
import {convertMatchToPosition, type ParsedPosition} from './parsedPosition';
import {NUMBER_END, NUMBER_START} from './patternFragments';

/** Slashes delimit these values, so a comma inside one is a decimal separator. */
const VALUE = String.raw`(-?\d+(?:[.,]\d+| ?[.,] ?\d{3,})?)`;
/** After F3's decimals, a lone glyph that resembles a slash is one. */
const SLASH = String.raw`(?: ?/ ?|(?<=[.,]\d{3,5}) [17|lI] )`;
/** A number or symbol just before X may be its detached first digit, or its misread minus sign. */
const NOT_AFTER_FRAGMENT = String.raw`(?<![-\d/] |: \S )`;
const SLASH_TRIPLE = new RegExp(
  String.raw`(?=[-\d])${NUMBER_START}${NOT_AFTER_FRAGMENT}${VALUE}${SLASH}${VALUE}${SLASH}${VALUE}${NUMBER_END}(?! /)`,
  'g',
);
const XYZ_LABEL_AT_END = /XYZ\W{0,3}$/i;
const MAX_XYZ_LABEL_LENGTH = 6;
const DIGITS_AND_SLASHES = /^[\d/]+$/;
const FRACTION = /[.,]/;
const F3_FRACTION = /[.,] ?\d{3}/;

function hasXyzLabel(text: string, {index = 0}: RegExpMatchArray): boolean {
  const labelStart = Math.max(0, index - MAX_XYZ_LABEL_LENGTH);
  return XYZ_LABEL_AT_END.test(text.slice(labelStart, index));
}

/** F3 gives every value decimals. One without them lost its point, or was cropped. */
function hasLostFraction([
  ,
  x = '',
  y = '',
  z = '',
]: RegExpMatchArray): boolean {
  return F3_FRACTION.test(y) && !(FRACTION.test(x) && FRACTION.test(z));
}

/** Parses the values of F3's XYZ line. The label is optional, since recognizers often misread it. */
export function parseSlashTriple(text: string): ParsedPosition | null {
  const matches = [...text.matchAll(SLASH_TRIPLE)];
  const triple =
    matches.find(match => hasXyzLabel(text, match)) ??
    matches.find(match => !DIGITS_AND_SLASHES.test(match[0]));
  return triple === undefined || hasLostFraction(triple)
    ? null
    : convertMatchToPosition(triple);
}

/** Parses "120/64/340", which is weaker evidence: scores and counters have the same form. */
export function parseCompactSlashTriple(text: string): ParsedPosition | null {
  const triple = [...text.matchAll(SLASH_TRIPLE)].find(
    match => DIGITS_AND_SLASHES.test(match[0]) && !DATE_PATTERN.test(match[0]),
  );
  return convertMatchToPosition(triple ?? null);
}
