import type {RgbaImage} from '@/models/rgbaImage';

import {type CellGrid, isInsideImage, shiftGrid} from './cellGrid';
import {formatJavaLines} from './formatJavaLines';
import {isDistinctive, LINE_HEIGHT_CELLS} from './glyphs';
import {type GlyphMatch, matchNearbyGlyph} from './matchGlyph';
import {readTextLine} from './readTextLine';
import {containsWord, findSpan, type TextLine} from './textLine';

const POSITION_LINE = /(?:XYZ|Block)[:.] .*\d/;
/** The initials of XYZ, Block, Biome, Facing and `minecraft:`. */
const RELEVANT_INITIALS = 'XBFm';

/** Returns the first glyph of each line from `start` to the image edge, `stepCells` apart. */
function findLineInitials(
  image: RgbaImage,
  start: CellGrid,
  stepCells: number,
): GlyphMatch[] {
  const initials: GlyphMatch[] = [];
  let grid = start;
  while (isInsideImage(image, grid, 1)) {
    const match = matchNearbyGlyph(image, grid, 1);
    if (match && isDistinctive(match.glyph)) {
      initials.push(match);
      grid = match.grid;
    }
    grid = shiftGrid(grid, 0, stepCells);
  }
  return initials;
}

/** Reads the debug overlay's left column if `line` is its XYZ or Block line. Null without a position. */
export async function readJavaOverlay(
  image: RgbaImage,
  line: TextLine,
  yieldControl?: () => Promise<void>,
): Promise<string | null> {
  const span = findSpan(line, POSITION_LINE);
  if (span === null || containsWord(span.prefix)) {
    return null;
  }
  // The scale is most accurate at the end of the line, so `line` is read again with it.
  const start = {...span.first.grid, scale: span.last.grid.scale};
  const above = shiftGrid(start, 0, -LINE_HEIGHT_CELLS);
  const initials = [
    ...findLineInitials(image, start, LINE_HEIGHT_CELLS),
    ...findLineInitials(image, above, -LINE_HEIGHT_CELLS),
  ].filter(({glyph}) => RELEVANT_INITIALS.includes(glyph.character));
  const lines = [line];
  for (const initial of initials) {
    await yieldControl?.();
    lines.push(readTextLine(image, initial));
  }
  return formatJavaLines(image, lines);
}
