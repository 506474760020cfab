import type {RgbaImage} from '@/models/rgbaImage';

import {type CellGrid, getBrightness, shiftGrid} from './cellGrid';
import {GLYPH_ROW_COUNT} from './glyphs';
import {getCursorAfter, type GlyphMatch} from './matchGlyph';

/** The panel passes 30% of the scenery's brightness. */
const MIN_SCENERY_TO_PANEL_RATIO = 2;
const MAX_SCENERY_VARIATION_RATIO = 1.5;
const NOISE_BRIGHTNESS = 1;

/** Cells, counted from the end of the text. */
interface CellRegion {
  left: number;
  top: number;
  width: number;
  height: number;
}

const PADDING: CellRegion = {
  left: 0,
  top: 0,
  width: 2,
  height: GLYPH_ROW_COUNT,
};
const PAST_PADDING: CellRegion = {...PADDING, left: 4};
const REST_OF_LINE: CellRegion = {...PAST_PADDING, width: 24};
const ABOVE_LINE: CellRegion = {...REST_OF_LINE, top: -5, height: 2};
const BELOW_LINE: CellRegion = {...ABOVE_LINE, top: 11};

function measureMedianBrightness(
  image: RgbaImage,
  grid: CellGrid,
  {left, top, width, height}: CellRegion,
): number {
  const samples = new Uint8Array(width * height).map((_, index) => {
    const center = shiftGrid(
      grid,
      left + (index % width) + 0.5,
      top + Math.floor(index / width) + 0.5,
    );
    return getBrightness(
      image,
      Math.floor(center.left),
      Math.floor(center.top),
    );
  });
  return samples.sort()[Math.floor(samples.length / 2)] ?? 0;
}

function isDarkenedByPanel(
  brightness: number,
  sceneryBrightness: number,
): boolean {
  return (
    sceneryBrightness >
    (brightness + NOISE_BRIGHTNESS) * MIN_SCENERY_TO_PANEL_RATIO
  );
}

/** Whether Bedrock's translucent black panel visibly ends after `match`. */
export function isAtPanelEdge(image: RgbaImage, match: GlyphMatch): boolean {
  const grid = getCursorAfter(match, 1);
  const measureRegion = (region: CellRegion) =>
    measureMedianBrightness(image, grid, region);
  const restBrightness = measureRegion(REST_OF_LINE);
  const hasVerticalEdge = isDarkenedByPanel(
    measureRegion(PADDING),
    Math.min(measureRegion(PAST_PADDING), restBrightness),
  );
  // An edge in the scenery also shows through a panel that continues.
  const mayPanelContinue =
    Math.max(measureRegion(ABOVE_LINE), measureRegion(BELOW_LINE)) >
    restBrightness * MAX_SCENERY_VARIATION_RATIO;
  return hasVerticalEdge && !mayPanelContinue;
}

/** Whether the panel visibly continues after `match`, as that of a chat line does. */
export function isInsideChatPanel(
  image: RgbaImage,
  match: GlyphMatch,
): boolean {
  const grid = getCursorAfter(match, 1);
  const restBrightness = measureMedianBrightness(image, grid, REST_OF_LINE);
  return [ABOVE_LINE, BELOW_LINE].every(region =>
    isDarkenedByPanel(
      restBrightness,
      measureMedianBrightness(image, grid, region),
    ),
  );
}
