import type {RgbaImage} from '@/models/rgbaImage';

import {type CellGrid, shiftGrid} from './overlay/cellGrid';
import {findGlyphCandidates} from './overlay/findGlyphCandidates';
import {GLYPH_ROW_COUNT} from './overlay/glyphs';
import {matchSeedGlyph} from './overlay/matchGlyph';
import {readBedrockPosition} from './overlay/readBedrockPosition';
import {readJavaOverlay} from './overlay/readJavaOverlay';
import {readTextLine} from './overlay/readTextLine';

/** At least two scanned rows cross the smallest glyph, which is 7 pixels high. */
const ROW_STEP_PX = 3;
const SAME_GLYPH_TOLERANCE_CELLS = 3;

function isSameGlyph(first: CellGrid, second: CellGrid): boolean {
  const tolerancePx = first.scale * SAME_GLYPH_TOLERANCE_CELLS;
  return (
    Math.abs(first.left - second.left) < tolerancePx &&
    Math.abs(first.top - second.top) < tolerancePx
  );
}

/**
 * Reads the player's position from a screenshot, as text for parseCoordinateText.
 * Resolves to '' unless every glyph of the position is certain.
 *
 * Rows are scanned from the top for a shape that matches a glyph. That seed gives
 * the scale and position of a line, which is then read in both directions.
 *
 * `yieldControl` is awaited between short slices of work. If it rejects, the read
 * stops and rejects with the same error.
 */
export async function readOverlayText(
  image: RgbaImage,
  yieldControl?: () => Promise<void>,
): Promise<string> {
  const visitedPixels = new Uint8Array(image.width * image.height);
  let readGrids: CellGrid[] = [];
  for (let y = 0; y < image.height; y += ROW_STEP_PX) {
    await yieldControl?.();
    readGrids = readGrids.filter(
      grid => shiftGrid(grid, 0, GLYPH_ROW_COUNT).top > y,
    );
    for (const candidate of findGlyphCandidates(image, y, visitedPixels)) {
      if (readGrids.some(grid => isSameGlyph(grid, candidate))) {
        continue;
      }
      await yieldControl?.();
      const seed = matchSeedGlyph(image, candidate);
      if (seed === null) {
        continue;
      }
      const line = readTextLine(image, seed);
      const text =
        readBedrockPosition(image, line) ??
        (await readJavaOverlay(image, line, yieldControl));
      if (text !== null) {
        return text;
      }
      readGrids.push(...line.matches.flatMap(match => match?.grid ?? []));
    }
  }
  return '';
}
