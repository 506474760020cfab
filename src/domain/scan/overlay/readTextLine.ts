import type {RgbaImage} from '@/models/rgbaImage';

import {type CellGrid, shiftGrid} from './cellGrid';
import {isDistinctive, SPACE_WIDTH_CELLS} from './glyphs';
import {
  type Direction,
  getCursorAfter,
  type GlyphMatch,
  matchGlyph,
  matchNearbyGlyph,
} from './matchGlyph';
import {classifyColumn} from './textBoundaries';
import type {TextLine} from './textLine';

/** A line ends after this distance without a distinctive glyph. */
const MAX_UNMATCHED_CELLS = 28;
/** An unknown glyph can leave the cursor off the grid, so the search takes half steps. */
const UNKNOWN_STEP_CELLS = 0.5;
/** The scale of the seed glyph weighs as much as this length of measured text. */
const SEED_SCALE_WEIGHT_CELLS = 8;
const MIN_SPACE_CELLS = 2.5;
/** Less than the 6 cells of a digit or a minus, so a space cannot hide an unmatched one. */
const MAX_SPACE_CELLS = 4.9;

/** Returns the next glyph from `start` in `direction`, at most `maxDistanceCells` away. */
function findNextGlyph(
  image: RgbaImage,
  start: CellGrid,
  direction: Direction,
  maxDistanceCells: number,
): GlyphMatch | null {
  let matchAtCursor = matchNearbyGlyph;
  let distanceCells = 0;
  while (distanceCells < maxDistanceCells) {
    const cursor = shiftGrid(start, direction * distanceCells);
    if (classifyColumn(image, cursor, direction) !== 'foreground') {
      distanceCells++;
      continue;
    }
    const match = matchAtCursor(image, cursor, direction);
    if (match) {
      return match;
    }
    matchAtCursor = matchGlyph;
    distanceCells += UNKNOWN_STEP_CELLS;
  }
  return null;
}

/** Returns the cells between two glyphs of a line, less the one that always separates them. */
function measureGap(first: GlyphMatch, second: GlyphMatch): number {
  const centerDistancePx = Math.abs(
    shiftGrid(second.grid, second.glyph.widthCells / 2).left -
      shiftGrid(first.grid, first.glyph.widthCells / 2).left,
  );
  const gapCells =
    centerDistancePx / second.grid.scale -
    (first.glyph.widthCells + second.glyph.widthCells) / 2 -
    1;
  if (gapCells < 1) {
    return 0;
  }
  const isSpace = gapCells >= MIN_SPACE_CELLS && gapCells <= MAX_SPACE_CELLS;
  return isSpace ? SPACE_WIDTH_CELLS : gapCells;
}

/** Reads outward from `seed`, and refines the scale as the measured distance grows. */
function readGlyphs(
  image: RgbaImage,
  seed: GlyphMatch,
  direction: Direction,
): GlyphMatch[] {
  const matches: GlyphMatch[] = [];
  let cursor = getCursorAfter(seed, direction);
  const originX = shiftGrid(cursor, -direction * SEED_SCALE_WEIGHT_CELLS).left;
  let distanceCells = SEED_SCALE_WEIGHT_CELLS;
  let remainingCells = MAX_UNMATCHED_CELLS;
  let match = findNextGlyph(image, cursor, direction, remainingCells);
  while (match) {
    const gapCells = measureGap(matches.at(-1) ?? seed, match);
    matches.push(match);
    const stepCells = gapCells + match.glyph.widthCells + 1;
    cursor = getCursorAfter(match, direction);
    distanceCells += stepCells;
    remainingCells -= stepCells;
    if (isDistinctive(match.glyph)) {
      cursor.scale = Math.abs(cursor.left - originX) / distanceCells;
      remainingCells = MAX_UNMATCHED_CELLS;
    }
    match = findNextGlyph(image, cursor, direction, remainingCells);
  }
  return matches;
}

/** A real dot follows a glyph directly. Any other is bright scenery. */
function isStrayDot(match: GlyphMatch, previous?: GlyphMatch): boolean {
  return (
    match.glyph.character === '.' &&
    (!previous || measureGap(previous, match) > 0)
  );
}

function formatGap(gapCells: number): string {
  if (gapCells === 0) {
    return '';
  }
  return gapCells === SPACE_WIDTH_CELLS ? ' ' : '?';
}

/** Reads the line of text that contains the glyph `seed`. */
export function readTextLine(image: RgbaImage, seed: GlyphMatch): TextLine {
  const matches = [
    ...readGlyphs(image, seed, -1).reverse(),
    seed,
    ...readGlyphs(image, seed, 1),
  ].filter((match, index, all) => !isStrayDot(match, all[index - 1]));
  const line: TextLine = {text: '', matches: []};
  matches.forEach((match, index) => {
    const previous = matches[index - 1];
    const gap = previous ? formatGap(measureGap(previous, match)) : '';
    line.text += gap + match.glyph.character;
    line.matches.push(...(gap ? [null, match] : [match]));
  });
  return line;
}
