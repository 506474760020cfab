import type {RgbaImage} from '@/models/rgbaImage';

import {type CellGrid, sampleCells, shiftGrid} from './cellGrid';
import {calculateResidual, sampleWindow, sumGlyphCells} from './cellWindow';
import {
  CAPITAL_HEIGHT_CELLS,
  type Glyph,
  MAX_GLYPH_WIDTH_CELLS,
} from './glyphs';

const SHIFT_STEP_CELLS = 0.15;
const SCALE_STEP_RATIO = 0.03;
const MAX_ITERATION_COUNT = 4;
/** A residual below this is compression noise, which alignment cannot reduce. */
const NEGLIGIBLE_RESIDUAL = 0.1;

type GridAdjustment = (grid: CellGrid) => CellGrid;

/** Changes the scale by `ratio` around the center of the glyph. */
function resizeGrid(grid: CellGrid, ratio: number): CellGrid {
  return {
    ...shiftGrid(
      grid,
      (-ratio * MAX_GLYPH_WIDTH_CELLS) / 2,
      (-ratio * CAPITAL_HEIGHT_CELLS) / 2,
    ),
    scale: grid.scale * (1 + ratio),
  };
}

export const SHIFTS: GridAdjustment[] = [
  grid => shiftGrid(grid, SHIFT_STEP_CELLS),
  grid => shiftGrid(grid, -SHIFT_STEP_CELLS),
  grid => shiftGrid(grid, 0, SHIFT_STEP_CELLS),
  grid => shiftGrid(grid, 0, -SHIFT_STEP_CELLS),
];
export const SHIFTS_AND_RESIZES: GridAdjustment[] = [
  ...SHIFTS,
  grid => resizeGrid(grid, SCALE_STEP_RATIO),
  grid => resizeGrid(grid, -SCALE_STEP_RATIO),
];

/** Fits `initialGrid` to `glyph` by hill climbing, and measures the text brightness there. */
export function alignGrid(
  image: RgbaImage,
  initialGrid: CellGrid,
  glyph: Glyph,
  adjustments: GridAdjustment[],
): CellGrid {
  let grid = initialGrid;
  let residual = calculateResidual(sampleWindow(image, grid), glyph, 0);
  for (
    let iteration = 0;
    iteration < MAX_ITERATION_COUNT && residual > NEGLIGIBLE_RESIDUAL;
    iteration++
  ) {
    const previousGrid = grid;
    for (const adjustGrid of adjustments) {
      const trialGrid = adjustGrid(grid);
      const trialWindow = sampleWindow(image, trialGrid);
      const trialResidual = calculateResidual(trialWindow, glyph, 0);
      if (trialResidual < residual) {
        grid = trialGrid;
        residual = trialResidual;
      }
    }
    if (grid === previousGrid) {
      break;
    }
  }
  const samples = sampleCells(image, grid, glyph.widthCells);
  return {
    ...grid,
    textBrightness: sumGlyphCells(samples, glyph, 0) / glyph.cellIndices.length,
  };
}
