import type {RgbaImage} from '@/models/rgbaImage';

import {type CellGrid, isInsideImage, sampleCells, shiftGrid} from './cellGrid';
import {sampleWindow} from './cellWindow';
import {MAX_GLYPH_WIDTH_CELLS} from './glyphs';
import {type Direction, getCursorAfter, type GlyphMatch} from './matchGlyph';

const MAX_BLANK_SQUARE_SUM = 0.08;
/** Every digit has foreground cells in both of its outer two columns. */
export const MIN_BOUNDARY_COLUMN_COUNT = 2;
const MIN_PANEL_EDGE_RATIO = 1.3;
const MIN_PANEL_EDGE_CONTRAST = 5;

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

/** Counts the blank columns past the one-cell gap beside `match`, up to `maxCount`. */
export function countBlankColumns(
  image: RgbaImage,
  match: GlyphMatch,
  direction: Direction,
  maxCount: number,
): number {
  const start = getCursorAfter(match, direction);
  for (let count = 0; count < maxCount; count++) {
    const cursor = shiftGrid(start, direction * count);
    if (classifyColumn(image, cursor, direction) !== 'blank') {
      return count;
    }
  }
  return maxCount;
}

/** False when an unmatched glyph or the image edge may hide a digit after `match`. */
export function isFollowedByBlank(
  image: RgbaImage,
  match: GlyphMatch,
): boolean {
  return (
    countBlankColumns(image, match, 1, MIN_BOUNDARY_COLUMN_COUNT) ===
    MIN_BOUNDARY_COLUMN_COUNT
  );
}

/** Columns on each side of the right edge of a text panel, counted from the last glyph. */
export interface PanelEdge {
  insideColumnIndex: number;
  outsideColumnIndex: number;
}

/** Whether the translucent dark panel behind the text visibly ends after `match`. */
export function isAtPanelEdge(
  image: RgbaImage,
  {glyph, grid}: GlyphMatch,
  {insideColumnIndex, outsideColumnIndex}: PanelEdge,
): boolean {
  const end = shiftGrid(grid, glyph.widthCells);
  const inside = sampleCells(image, shiftGrid(end, insideColumnIndex), 1);
  const outside = sampleCells(image, shiftGrid(end, outsideColumnIndex), 1);
  return inside.every(
    (brightness, rowIndex) =>
      (outside[rowIndex] ?? 0) >
      Math.max(
        brightness * MIN_PANEL_EDGE_RATIO,
        brightness + MIN_PANEL_EDGE_CONTRAST,
      ),
  );
}
