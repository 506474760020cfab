import type {RgbaImage} from '@/models/rgbaImage';

import {isInsideImage, shiftGrid} from './cellGrid';
import {
  countBlankColumns,
  isAtPanelEdge,
  isFollowedByBlank,
  MIN_BOUNDARY_COLUMN_COUNT,
  type PanelEdge,
} from './textBoundaries';
import {containsWord, findSpan, type TextLine, type TextSpan} from './textLine';

// Blur makes the one-column punctuation marks resemble each other.
const POSITION_VALUES = /(-?\d+)[,.] (-?\d+)[,.] (-?\d+)/;
const LATIN_LABEL = /([A-Za-z?]+) ?[:.] $/;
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
const MIN_LABEL_LETTER_COUNT = 3;
const MIN_LABEL_WIDTH_CELLS = 22;
const MAX_LABEL_WIDTH_CELLS = 80;
/** Less than the 10 cells of a space and an unmatched minus. */
const MAX_LABEL_GAP_CELLS = 8;
/** A label that starts further right belongs to the second player of a split screen. */
const MAX_LABEL_LEFT_RATIO = 1 / 3;
const PANEL_EDGE: PanelEdge = {insideColumnIndex: 1, outsideColumnIndex: 5};

/** Whether `prefix` is one of LATIN_LABELS. Its start may be cut, and a `?` stands for any letters. */
function isLatinLabel(prefix: string): boolean {
  const result = LATIN_LABEL.exec(prefix);
  if (!result?.[1] || containsWord(prefix.slice(0, result.index))) {
    return false;
  }
  const fragments = result[1].split('?');
  const pattern = new RegExp(`${fragments.join('.*')}$`);
  return (
    fragments.join('').length >= MIN_LABEL_LETTER_COUNT &&
    LATIN_LABELS.some(label => pattern.test(label))
  );
}

/**
 * Recognizes a label in a script that the glyph table lacks by its layout: the
 * position's panel ends with its text, while the panel of a chat line continues.
 */
function hasNonLatinLabel(
  image: RgbaImage,
  {prefix, first, last}: TextSpan,
): boolean {
  const gapCells = countBlankColumns(image, first, -1, MAX_LABEL_GAP_CELLS + 1);
  return (
    !containsWord(prefix) &&
    gapCells >= MIN_BOUNDARY_COLUMN_COUNT &&
    gapCells <= MAX_LABEL_GAP_CELLS &&
    isInsideImage(image, shiftGrid(first.grid, -MIN_LABEL_WIDTH_CELLS), 1) &&
    isAtPanelEdge(image, last, PANEL_EDGE)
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
  const labelLeft = shiftGrid(span.first.grid, -MAX_LABEL_WIDTH_CELLS).left;
  const isPosition =
    labelLeft <= image.width * MAX_LABEL_LEFT_RATIO &&
    isFollowedByBlank(image, span.last) &&
    !containsWord(span.suffix) &&
    (isLatinLabel(span.prefix) || hasNonLatinLabel(image, span));
  return isPosition ? `Position: ${span.groups.join(', ')}` : null;
}
