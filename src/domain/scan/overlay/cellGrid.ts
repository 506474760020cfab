import type {RgbaImage} from '@/models/rgbaImage';

import {CAPITAL_HEIGHT_CELLS, GLYPH_ROW_COUNT} from './glyphs';

/** Maps font cells to pixels. `left` and `top` are the corner of cell (0, 0). */
export interface CellGrid {
  left: number;
  top: number;
  /** Pixels per cell. Fractional on consoles and in resized images. */
  scale: number;
  /** Brightness of the nearby text, 0…255. */
  textBrightness: number;
}

export function shiftGrid(
  grid: CellGrid,
  columnCount: number,
  rowCount = 0,
): CellGrid {
  return {
    left: grid.left + columnCount * grid.scale,
    top: grid.top + rowCount * grid.scale,
    scale: grid.scale,
    textBrightness: grid.textBrightness,
  };
}

/** Whether the cell centers of a capital that is `columnCount` cells wide are in the image. */
export function isInsideImage(
  image: RgbaImage,
  grid: CellGrid,
  columnCount: number,
): boolean {
  const first = shiftGrid(grid, 0.5, 0.5);
  const last = shiftGrid(grid, columnCount - 0.5, CAPITAL_HEIGHT_CELLS - 0.5);
  return (
    first.left >= 0 &&
    first.top >= 0 &&
    last.left <= image.width &&
    last.top <= image.height
  );
}

/** Returns the green channel, which approximates luma, or 0 outside the image. */
export function getBrightness(image: RgbaImage, x: number, y: number): number {
  if (x < 0 || x >= image.width) {
    return 0;
  }
  return image.data[(y * image.width + x) * 4 + 1] ?? 0;
}

/** Returns the bilinear brightness at the cell centers of `columnCount` columns, column-major. */
export function sampleCells(
  {data, width}: RgbaImage,
  {left, top, scale}: CellGrid,
  columnCount: number,
): Float64Array {
  const samples = new Float64Array(columnCount * GLYPH_ROW_COUNT);
  const rowStride = width * 4;
  for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
    const centerX = left + (columnIndex + 0.5) * scale;
    if (centerX < 0 || centerX > width) {
      continue;
    }
    const x = Math.min(Math.max(centerX - 0.5, 0), width - 1);
    const pixelX = Math.floor(x);
    const weightX = x - pixelX;
    for (let rowIndex = 0; rowIndex < GLYPH_ROW_COUNT; rowIndex++) {
      const y = top + (rowIndex + 0.5) * scale - 0.5;
      const pixelY = Math.floor(y);
      const offset = pixelY * rowStride + pixelX * 4 + 1;
      const upper =
        (data[offset] ?? 0) * (1 - weightX) + (data[offset + 4] ?? 0) * weightX;
      const lower =
        (data[offset + rowStride] ?? 0) * (1 - weightX) +
        (data[offset + rowStride + 4] ?? 0) * weightX;
      samples[columnIndex * GLYPH_ROW_COUNT + rowIndex] =
        upper + (lower - upper) * (y - pixelY);
    }
  }
  return samples;
}
