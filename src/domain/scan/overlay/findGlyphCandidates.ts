import type {RgbaImage} from '@/models/rgbaImage';

import {type CellGrid, getBrightness} from './cellGrid';
import {CAPITAL_HEIGHT_CELLS} from './glyphs';

const MIN_TEXT_BRIGHTNESS = 120;
/** The rise in brightness over two pixels that starts a stroke. */
const MIN_EDGE_CONTRAST = 30;
/** Overlay text is white or gray, but JPEG chroma subsampling tints it. */
const MAX_CHANNEL_DIFFERENCE = 50;
const MAX_STROKE_WIDTH_PX = 16;
const MIN_WIDTH_TO_HEIGHT_RATIO = 0.5;

/** A short horizontal run of pixels that are brighter than those on both sides. */
interface Stroke {
  x: number;
  y: number;
  widthPx: number;
  brightness: number;
  /** Halfway between the background and `brightness`. */
  threshold: number;
}

function isGray({data, width}: RgbaImage, x: number, y: number): boolean {
  const offset = (y * width + x) * 4;
  const green = data[offset + 1] ?? 0;
  return (
    Math.abs((data[offset] ?? 0) - green) <= MAX_CHANNEL_DIFFERENCE &&
    Math.abs((data[offset + 2] ?? 0) - green) <= MAX_CHANNEL_DIFFERENCE
  );
}

function measureStroke(
  image: RgbaImage,
  edgeX: number,
  y: number,
): Stroke | null {
  let x = edgeX;
  while (getBrightness(image, x + 1, y) > getBrightness(image, x, y)) {
    x++;
  }
  if (!isGray(image, x, y)) {
    return null;
  }
  const brightness = getBrightness(image, x, y);
  const background = Math.min(
    getBrightness(image, edgeX - 1, y),
    getBrightness(image, edgeX - 2, y),
  );
  const threshold = (background + brightness) / 2;
  for (let endX = x + 1; endX - edgeX <= MAX_STROKE_WIDTH_PX; endX++) {
    if (getBrightness(image, endX, y) < threshold) {
      return {x, y, widthPx: endX - edgeX, brightness, threshold};
    }
  }
  return null;
}

/** Flood-fills from `stroke`. Returns a grid if the component has the proportions of a capital. */
function measureComponent(
  {data, width}: RgbaImage,
  {x, y, widthPx, brightness, threshold}: Stroke,
  visitedPixels: Uint8Array,
): CellGrid | null {
  const maxSizePx = (widthPx + 1) * CAPITAL_HEIGHT_CELLS;
  let left = x;
  let right = x;
  let top = y;
  let bottom = y;
  const stack = [y * width + x];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const pixelX = index % width;
    const pixelY = (index - pixelX) / width;
    left = Math.min(left, pixelX);
    right = Math.max(right, pixelX + 1);
    top = Math.min(top, pixelY);
    bottom = Math.max(bottom, pixelY + 1);
    if (right - left > maxSizePx || bottom - top > maxSizePx) {
      return null;
    }
    for (let row = index - width; row <= index + width; row += width) {
      for (let neighbor = row - 1; neighbor <= row + 1; neighbor++) {
        if (
          visitedPixels[neighbor] === 0 &&
          (data[neighbor * 4 + 1] ?? 0) >= threshold
        ) {
          visitedPixels[neighbor] = 1;
          stack.push(neighbor);
        }
      }
    }
  }
  const scale = (bottom - top) / CAPITAL_HEIGHT_CELLS;
  if (scale < 1 || right - left < (bottom - top) * MIN_WIDTH_TO_HEIGHT_RATIO) {
    return null;
  }
  return {left, top, scale, textBrightness: brightness};
}

/**
 * Estimates a grid for each bright shape on pixel row `y` that may be a digit or
 * a capital. Marks the shapes in `visitedPixels`, so that other rows skip them.
 */
export function findGlyphCandidates(
  image: RgbaImage,
  y: number,
  visitedPixels: Uint8Array,
): CellGrid[] {
  const {data, width} = image;
  const candidates: CellGrid[] = [];
  for (
    let x = 2, offset = (y * width + x) * 4 + 1;
    x < width;
    x++, offset += 4
  ) {
    const brightness = data[offset] ?? 0;
    if (
      brightness < MIN_TEXT_BRIGHTNESS ||
      brightness - (data[offset - 8] ?? 0) < MIN_EDGE_CONTRAST ||
      visitedPixels[y * width + x] === 1
    ) {
      continue;
    }
    const stroke = measureStroke(image, x, y);
    const grid = stroke && measureComponent(image, stroke, visitedPixels);
    if (grid) {
      candidates.push(grid);
    }
  }
  return candidates;
}
