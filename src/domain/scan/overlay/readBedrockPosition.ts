import type {RgbaImage} from '@/models/rgbaImage';

import {isAtPanelEdge, isInsideChatPanel} from './bedrockPanel';
import {shiftGrid} from './cellGrid';
import {countBlankColumnsBefore, isFollowedByPadding} from './textBoundaries';
import {containsWord, findSpan, type TextLine, type TextSpan} from './textLine';

// Blur makes the one-column punctuation marks resemble each other.
const POSITION_VALUES = /(-?\d+)[,.] (-?\d+)[,.] (-?\d+)/;
/** From the first word of the line to the colon. */
const LATIN_LABEL = /([a-z\d]{3}(?:.*\w)?) ?[:.] $/i;
/** The rest of a value that has an unmatched glyph. */
const PARTIAL_FIRST_VALUE = /[-\d]\W*$|:\?$/;
const PARTIAL_LAST_VALUE = /\d/;
/** The label in each Latin-script language, without diacritics. */
const LATIN_LABELS = [
  'Asema',
  'Coordenadas',
  'Hely',
  'Konum',
  'Posicao',
  'Posisi',
  'Posisjon',
  'Positie',
  'Position',
  'Posizione',
  'Pozice',
  'Pozicia',
  'Pozycja',
];
/** The range of distances from the left edge of the game's view to the first value. */
const MIN_VALUES_OFFSET_CELLS = 22;
const MAX_VALUES_OFFSET_CELLS = 100;
const MIN_LABEL_GAP_CELLS = 2;
/** Less than the 10 cells of a space and an unmatched minus. */
const MAX_LABEL_GAP_CELLS = 8;
/** A view that starts further right belongs to the second player of a split screen. */
const MAX_VIEW_LEFT_RATIO = 1 / 3;
const PADDING_COLUMN_COUNT = 2;

/** Whether `prefix` is one of LATIN_LABELS, which may be cut or have unmatched letters. */
function isLatinLabel(prefix: string): boolean {
  const text = LATIN_LABEL.exec(prefix)?.[1];
  if (text === undefined) {
    return false;
  }
  const pattern = new RegExp(`${text.replace(/\W+/g, '.*')}$`);
  return LATIN_LABELS.some(label => pattern.test(label));
}

/**
 * Recognizes a label in a script that the glyph table lacks by its layout: it is
 * short, and its panel ends with the text, while the panel of a chat line continues.
 */
function hasNonLatinLabel(
  image: RgbaImage,
  {prefix, first, last}: TextSpan,
): boolean {
  const offsetCells = first.grid.left / first.grid.scale;
  const gapCells = countBlankColumnsBefore(
    image,
    first,
    MAX_LABEL_GAP_CELLS + 1,
  );
  return (
    !containsWord(prefix) &&
    offsetCells >= MIN_VALUES_OFFSET_CELLS &&
    offsetCells <= MAX_VALUES_OFFSET_CELLS &&
    gapCells >= MIN_LABEL_GAP_CELLS &&
    gapCells <= MAX_LABEL_GAP_CELLS &&
    isAtPanelEdge(image, last)
  );
}

/** Returns `Position: X, Y, Z` if `line` is Bedrock's position in any language, else null. */
export function readBedrockPosition(
  image: RgbaImage,
  line: TextLine,
): string | null {
  const span = findSpan(line, POSITION_VALUES);
  if (span === null) {
    return null;
  }
  const minViewLeft = shiftGrid(span.first.grid, -MAX_VALUES_OFFSET_CELLS).left;
  const isPosition =
    minViewLeft <= image.width * MAX_VIEW_LEFT_RATIO &&
    isFollowedByPadding(image, span.last, PADDING_COLUMN_COUNT) &&
    !PARTIAL_FIRST_VALUE.test(span.prefix) &&
    !PARTIAL_LAST_VALUE.test(span.suffix) &&
    !containsWord(span.suffix) &&
    !isInsideChatPanel(image, span.last) &&
    (isLatinLabel(span.prefix) || hasNonLatinLabel(image, span));
  return isPosition ? `Position: ${span.groups.join(', ')}` : null;
}
