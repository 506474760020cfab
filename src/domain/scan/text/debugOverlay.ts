import {
  convertMatchToPosition,
  isValueInBlock,
  type ParsedPosition,
  type PositionResult,
} from './parsedPosition';
import {
  INTEGER,
  LAST_NUMBER_END,
  NUMBER_END,
  NUMBER_START,
} from './patternFragments';
import {parseXyzList} from './valueLists';

/** Slashes delimit these values, so a comma inside one is a decimal separator. */
const VALUE = String.raw`(-?\d+(?:[.,]\d+| ?[.,] ?\d{3,})?)`;
/** After F3's decimals, a lone glyph that resembles a slash is one. */
const SLASH = String.raw`(?: ?/ ?|(?<=[.,]\d{3,5}) [17|lI] )`;
const SLASH_TRIPLE = new RegExp(
  String.raw`(?=[-\d])${NUMBER_START}(?<![-\d/] )${VALUE}${SLASH}${VALUE}${SLASH}${VALUE}${NUMBER_END}(?! /)`,
  'g',
);
const XYZ_LABEL_AT_END = /XYZ\W{0,3}$/i;
const MAX_XYZ_LABEL_LENGTH = 6;
const DATE = /^(?:[0-3]?\d\/[0-3]?\d\/(?:20)?\d\d|20\d\d\/[01]?\d\/[0-3]?\d)$/;
const FRACTION = /[.,]/;
const F3_FRACTION = /[.,] ?\d{3}/;

/** A preceding word or commas would make it "Targeted Block: 118, 63, -341". */
const BLOCK_LINE = new RegExp(
  String.raw`B(?<![A-Za-z] ?B)[l1I][o0]ck ?[:;.]\s*(${INTEGER}) (${INTEGER}) (${INTEGER})${LAST_NUMBER_END}`,
);

const OVERLAY_MARKER =
  /XYZ:|Block:|Chunks?[:[]|Facing:|Towards |Targeted |Looking at|-relative|Light:|Biome: ?minecraft|\b(?:E|C|FC|SC): ?\d|\d fps|\d in (?:-?\d+ -?\d|r\.)/;

/** True for F3 text, which has many triples that are not the player's position. */
export function isDebugOverlayText(text: string): boolean {
  return OVERLAY_MARKER.test(text);
}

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

/** The label is optional, since recognizers often misread it. */
function parseSlashTriple(text: string): ParsedPosition | null {
  const matches = [...text.matchAll(SLASH_TRIPLE)];
  const triple =
    matches.find(match => hasXyzLabel(text, match)) ??
    matches.find(match => !DATE.test(match[0]));
  return triple === undefined || hasLostFraction(triple)
    ? null
    : convertMatchToPosition(triple);
}

function isPositionInBlock(
  position: ParsedPosition,
  block: ParsedPosition,
): boolean {
  return (['x', 'y', 'z'] as const).every(axis =>
    isValueInBlock(position[axis] ?? NaN, block[axis] ?? NaN),
  );
}

/** Parses the XYZ and Block lines of Java 1.8 and later, and checks one against the other. */
export function parseDebugOverlay(text: string): PositionResult {
  const position = parseSlashTriple(text) ?? parseXyzList(text);
  const block = convertMatchToPosition(BLOCK_LINE.exec(text));
  if (position === null || block === null) {
    return position ?? block;
  }
  return isPositionInBlock(position, block) ? block : 'corrupt';
}
