import {GLYPH_STRIPS} from './glyphTable';

/** Seven rows for digits and capitals, and one for descenders. */
export const GLYPH_ROW_COUNT = 8;
export const CAPITAL_HEIGHT_CELLS = 7;
export const MAX_GLYPH_WIDTH_CELLS = 5;
export const SPACE_WIDTH_CELLS = 4;
export const LINE_HEIGHT_CELLS = 9;

export interface Glyph {
  character: string;
  widthCells: number;
  /** Foreground cells as `columnIndex * GLYPH_ROW_COUNT + rowIndex`. */
  cellIndices: number[];
}

export function parseGlyph(character: string, rows: string[]): Glyph {
  const cellIndices = rows.flatMap((row, rowIndex) =>
    [...row].flatMap((cell, columnIndex) =>
      cell === '#' ? [columnIndex * GLYPH_ROW_COUNT + rowIndex] : [],
    ),
  );
  return {character, widthCells: rows[0]?.length ?? 0, cellIndices};
}

function parseStrip(strip: string): Glyph[] {
  const [characters = [], ...rows] = strip
    .trim()
    .split('\n')
    .map(line => line.trim().split(/ +/));
  return characters.map((character, index) =>
    parseGlyph(
      character,
      rows.map(row => row[index] ?? ''),
    ),
  );
}

export const GLYPHS = GLYPH_STRIPS.flatMap(parseStrip);

/** Scenery often resembles a dot or a bar, but rarely a glyph that passes this test. */
export function isDistinctive(glyph: Glyph): boolean {
  return glyph.widthCells >= 4 && glyph.cellIndices.length >= 7;
}
