import type {RgbaImage} from '@/models/rgbaImage';

import {type CellGrid, isInsideImage, shiftGrid} from './cellGrid';
import {formatJavaLines} from './formatJavaLines';
import {isDistinctive, LINE_HEIGHT_CELLS} from './glyphs';
import {matchNearbyGlyph} from './matchGlyph';
import {readTextLine} from './readTextLine';
import {containsWord, findSpan, type TextLine} from './textLine';

const POSITION_LINE = /(?:XYZ|Block)[:.] .*\d/;
/** The initials of XYZ, Block, Biome, Facing and `minecraft:`. */
const RELEVANT_INITIALS = 'XBFm';

/** Reads the relevant lines from `start` to the image edge, `stepCells` apart. */
async function readColumnLines(
  image: RgbaImage,
  start: CellGrid,
  stepCells: number,
  yieldControl?: () => Promise<void>,
): Promise<TextLine[]> {
  const lines: TextLine[] = [];
  let grid = start;
  while (isInsideImage(image, grid, 1)) {
    await yieldControl?.();
    const initial = matchNearbyGlyph(image, grid, 1);
    if (initial && RELEVANT_INITIALS.includes(initial.glyph.character)) {
      lines.push(readTextLine(image, initial));
    }
    const alignedGrid =
      initial && isDistinctive(initial.glyph) ? initial.grid : grid;
    grid = shiftGrid(alignedGrid, 0, stepCells);
  }
  return lines;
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
  return formatJavaLines(image, [
    line,
    ...(await readColumnLines(image, start, LINE_HEIGHT_CELLS, yieldControl)),
    ...(await readColumnLines(image, above, -LINE_HEIGHT_CELLS, yieldControl)),
  ]);
}
