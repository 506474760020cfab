import type {RgbaImage} from '@/models/rgbaImage';

import {alignGrid, SHIFTS, SHIFTS_AND_RESIZES} from './alignGrid';
import {type CellGrid, isInsideImage, shiftGrid} from './cellGrid';
import {calculateResidual, sampleWindow} from './cellWindow';
import {
  type Glyph,
  GLYPHS,
  isDistinctive,
  MAX_GLYPH_WIDTH_CELLS,
} from './glyphs';

/** Added to a glyph's cell count, so that noise does not dominate the error of a dot. */
const ERROR_SMOOTHING_CELLS = 4;
const MAX_UNALIGNED_ERROR = 0.4;
const MAX_ERROR = 0.16;
const MAX_SEED_ERROR = 0.1;
/** 0 is halfway between two glyphs, and 1 is exactly the better one. */
const MIN_MARGIN = 0.3;
/** How far an inexact scale can displace a glyph from its predicted position. */
const DRIFT_CELLS = 0.3;

/** 1 reads to the right, and -1 to the left. */
export type Direction = 1 | -1;

export interface GlyphMatch {
  glyph: Glyph;
  /** Cell (0, 0) is the top left cell of the glyph. */
  grid: CellGrid;
  /** The residual per foreground cell. */
  error: number;
}

/** Returns where the glyph next to `match` in `direction` starts. */
export function getCursorAfter(
  {glyph, grid}: GlyphMatch,
  direction: Direction,
): CellGrid {
  return shiftGrid(grid, direction === 1 ? glyph.widthCells + 1 : -1);
}

/** Returns the best glyph that starts at `cursor` and extends in `direction`. */
function findBestMatch(
  image: RgbaImage,
  cursor: CellGrid,
  direction: Direction,
): GlyphMatch | null {
  const grid =
    direction === 1 ? cursor : shiftGrid(cursor, -MAX_GLYPH_WIDTH_CELLS);
  const cellWindow = sampleWindow(image, grid);
  let bestMatch: GlyphMatch | null = null;
  let minError = MAX_UNALIGNED_ERROR;
  for (const glyph of GLYPHS) {
    const offsetCells =
      direction === 1 ? 0 : MAX_GLYPH_WIDTH_CELLS - glyph.widthCells;
    const error =
      calculateResidual(cellWindow, glyph, offsetCells) /
      (glyph.cellIndices.length + ERROR_SMOOTHING_CELLS);
    if (error < minError) {
      minError = error;
      bestMatch = {glyph, grid: shiftGrid(grid, offsetCells), error};
    }
  }
  return bestMatch;
}

function countDifferentCells(first: Glyph, second: Glyph): number {
  const sharedCount = first.cellIndices.filter(index =>
    second.cellIndices.includes(index),
  ).length;
  return first.cellIndices.length + second.cellIndices.length - 2 * sharedCount;
}

/** Whether another glyph of the same width fits almost as well, such as 8 for a blurred 3. */
function isAmbiguous(image: RgbaImage, {glyph, grid}: GlyphMatch): boolean {
  const cellWindow = sampleWindow(image, grid);
  let runnerUp = glyph;
  let runnerUpResidual = Infinity;
  for (const other of GLYPHS) {
    if (other !== glyph && other.widthCells === glyph.widthCells) {
      const residual = calculateResidual(cellWindow, other, 0);
      if (residual < runnerUpResidual) {
        runnerUp = other;
        runnerUpResidual = residual;
      }
    }
  }
  const margin = runnerUpResidual - calculateResidual(cellWindow, glyph, 0);
  return margin < MIN_MARGIN * countDifferentCells(glyph, runnerUp);
}

/** Identifies the glyph that starts at `cursor` and extends in `direction`. Null when uncertain. */
export function matchGlyph(
  image: RgbaImage,
  cursor: CellGrid,
  direction: Direction,
  adjustments = SHIFTS,
): GlyphMatch | null {
  let match = findBestMatch(image, cursor, direction);
  if (match && isDistinctive(match.glyph)) {
    const grid = alignGrid(image, match.grid, match.glyph, adjustments);
    match = findBestMatch(image, grid, 1);
  }
  if (
    match === null ||
    match.error > MAX_ERROR ||
    !isInsideImage(image, match.grid, match.glyph.widthCells)
  ) {
    return null;
  }
  return isDistinctive(match.glyph) && isAmbiguous(image, match) ? null : match;
}

/** Like matchGlyph, for a `cursor` that was predicted from another glyph. */
export function matchNearbyGlyph(
  image: RgbaImage,
  cursor: CellGrid,
  direction: Direction,
): GlyphMatch | null {
  return (
    matchGlyph(image, cursor, direction) ??
    matchGlyph(image, shiftGrid(cursor, -DRIFT_CELLS), direction) ??
    matchGlyph(image, shiftGrid(cursor, DRIFT_CELLS), direction) ??
    matchGlyph(image, shiftGrid(cursor, 0, -DRIFT_CELLS), direction) ??
    matchGlyph(image, shiftGrid(cursor, 0, DRIFT_CELLS), direction)
  );
}

/** Identifies the first glyph of a line, where the scale of `grid` is only an estimate. */
export function matchSeedGlyph(
  image: RgbaImage,
  grid: CellGrid,
): GlyphMatch | null {
  const match = matchGlyph(image, grid, 1, SHIFTS_AND_RESIZES);
  return match && isDistinctive(match.glyph) && match.error <= MAX_SEED_ERROR
    ? match
    : null;
}
