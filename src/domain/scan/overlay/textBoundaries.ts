import type {RgbaImage} from '@/models/rgbaImage';

import {type CellGrid, isInsideImage, sampleCells, shiftGrid} from './cellGrid';
import {sampleWindow} from './cellWindow';
import {MAX_GLYPH_WIDTH_CELLS} from './glyphs';
import {type Direction, getCursorAfter, type GlyphMatch} from './matchGlyph';

const MAX_BLANK_SQUARE_SUM = 0.08;
/** As a fraction of the contrast between the text and its panel. */
const MAX_PADDING_DEVIATION = 0.3;

/** Classifies the cell column that starts at `cursor` and extends in `direction`. */
export function classifyColumn(
  image: RgbaImage,
  cursor: CellGrid,
  direction: Direction,
): 'outside' | 'blank' | 'foreground' {
  const column = direction === 1 ? cursor : shiftGrid(cursor, -1);
  if (!isInsideImage(image, column, 1)) {
    return 'outside';
  }
  const offsetCells = direction === 1 ? 0 : MAX_GLYPH_WIDTH_CELLS - 1;
  const {squareSums} = sampleWindow(image, shiftGrid(column, -offsetCells));
  const squareSum =
    (squareSums[offsetCells + 2] ?? 0) - (squareSums[offsetCells + 1] ?? 0);
  return squareSum > MAX_BLANK_SQUARE_SUM ? 'foreground' : 'blank';
}

/** Counts the blank columns left of the gap before `match`, up to `maxCount`. */
export function countBlankColumnsBefore(
  image: RgbaImage,
  match: GlyphMatch,
  maxCount: number,
): number {
  const start = getCursorAfter(match, -1);
  for (let count = 0; count < maxCount; count++) {
    if (classifyColumn(image, shiftGrid(start, -count), -1) !== 'blank') {
      return count;
    }
  }
  return maxCount;
}

/**
 * Whether `columnCount` columns of empty panel follow the gap after `match`. False
 * when an unmatched glyph, an annotation or the image edge may hide more text.
 */
export function isFollowedByPadding(
  image: RgbaImage,
  match: GlyphMatch,
  columnCount: number,
): boolean {
  const padding = getCursorAfter(match, 1);
  const panelBrightness = Math.min(
    ...sampleCells(image, shiftGrid(padding, -1), 1),
  );
  const maxDeviation =
    (padding.textBrightness - panelBrightness) * MAX_PADDING_DEVIATION;
  return (
    isInsideImage(image, padding, columnCount) &&
    sampleCells(image, padding, columnCount).every(
      brightness => Math.abs(brightness - panelBrightness) <= maxDeviation,
    )
  );
}
