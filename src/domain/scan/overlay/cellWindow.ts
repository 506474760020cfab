import type {RgbaImage} from '@/models/rgbaImage';

import {type CellGrid, sampleCells, shiftGrid} from './cellGrid';
import {type Glyph, GLYPH_ROW_COUNT, MAX_GLYPH_WIDTH_CELLS} from './glyphs';

/** The widest glyph, and the gap column on each side. */
const WINDOW_COLUMN_COUNT = MAX_GLYPH_WIDTH_CELLS + 2;
const MAX_BACKGROUND_TO_TEXT_RATIO = 0.88;

/** The cells that can hold one glyph, normalized to the local contrast. */
export interface CellWindow {
  /** Column-major, from 0 (background) to 1 (text). Column 0 is the left gap. */
  levels: Float64Array;
  /** Element n is the sum of the squared levels of the first n columns. */
  squareSums: number[];
}

export function sampleWindow(image: RgbaImage, grid: CellGrid): CellWindow {
  const levels = sampleCells(image, shiftGrid(grid, -1), WINDOW_COLUMN_COUNT);
  const cellCount = levels.length;
  let brightnessSum = 0;
  for (let index = 0; index < cellCount; index++) {
    brightnessSum += levels[index] ?? 0;
  }
  // The mean lies a little above the background, so subtracting it also
  // removes blur and the scenery that shows through the text panel.
  const background = Math.min(
    brightnessSum / cellCount,
    grid.textBrightness * MAX_BACKGROUND_TO_TEXT_RATIO,
  );
  const contrast = grid.textBrightness - background;
  const squareSums = [0];
  let squareSum = 0;
  for (let index = 0; index < cellCount; index++) {
    const excess = (levels[index] ?? 0) - background;
    const level = excess > 0 ? Math.min(excess / contrast, 1) : 0;
    levels[index] = level;
    squareSum += level * level;
    if ((index + 1) % GLYPH_ROW_COUNT === 0) {
      squareSums.push(squareSum);
    }
  }
  return {levels, squareSums};
}

/** Sums `values` over the foreground cells of `glyph`, which starts at `columnIndex`. */
export function sumGlyphCells(
  values: Float64Array,
  {cellIndices}: Glyph,
  columnIndex: number,
): number {
  const offset = columnIndex * GLYPH_ROW_COUNT;
  let sum = 0;
  for (let index = cellIndices.length - 1; index >= 0; index--) {
    sum += values[offset + (cellIndices[index] ?? 0)] ?? 0;
  }
  return sum;
}

/** Returns the squared difference from `glyph` and its two gaps, `offsetCells` into the window. */
export function calculateResidual(
  {levels, squareSums}: CellWindow,
  glyph: Glyph,
  offsetCells: number,
): number {
  const squareSum =
    (squareSums[offsetCells + glyph.widthCells + 2] ?? 0) -
    (squareSums[offsetCells] ?? 0);
  const foregroundSum = sumGlyphCells(levels, glyph, offsetCells + 1);
  return squareSum - 2 * foregroundSum + glyph.cellIndices.length;
}
