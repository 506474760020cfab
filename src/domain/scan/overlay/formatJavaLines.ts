import type {RgbaImage} from '@/models/rgbaImage';

import {isInsideImage} from './cellGrid';
import {MAX_GLYPH_WIDTH_CELLS, SPACE_WIDTH_CELLS} from './glyphs';
import {getCursorAfter} from './matchGlyph';
import {isFollowedByPadding} from './textBoundaries';
import {containsWord, findSpan, type TextLine, type TextSpan} from './textLine';

// Blur makes the one-column punctuation marks resemble each other.
const XYZ_LINE =
  /XYZ[:.] (-?\d+[.,]\d{3}) \/ (-?\d+[.,]\d{3,5}) \/ (-?\d+[.,]\d{3})/;
/** Z of an XYZ line that has unmatched glyphs elsewhere. */
const PARTIAL_XYZ_LINE = /XYZ.*\/.*\/ (-?\d+)[.,]/;
const BLOCK_LINE = /Block[:.] (-?\d+) (-?\d+) (-?\d+)(?![ ?]?\d)/;
const FACING_LINE =
  /Facing[:.] (north|south|west|east) .*\((-?\d+[.,]\d) \/ (-?\d+[.,]\d)/;
const DIMENSION_LINE = /minecraft[:.](overworld|the_nether|the_end)/;
const BIOME_ID_LINE = /Biome[:.] ([a-z_]+)[:.]([a-z_]+)/;
/** Before 1.13, the overlay shows a display name such as `Birch Forest M`. */
const BIOME_NAME_LINE = /Biome[:.] ([A-Z][A-Za-z]+(?: [A-Z][A-Za-z]*)*)/;
const PADDING_COLUMN_COUNT = 1;

/** Finds `pattern` at the start of a line, which excludes chat and `Targeted Block`. */
function findLeadingSpan(lines: TextLine[], pattern: RegExp): TextSpan | null {
  const spans = lines.map(line => findSpan(line, pattern));
  return spans.find(span => span && !containsWord(span.prefix)) ?? null;
}

function isComplete(image: RgbaImage, {last}: TextSpan): boolean {
  return isFollowedByPadding(image, last, PADDING_COLUMN_COUNT);
}

function joinDecimals(decimals: string[]): string {
  return decimals.map(decimal => decimal.replace(',', '.')).join(' / ');
}

/** The fixed number of decimals proves that no value is cut. */
function formatXyz(lines: TextLine[]): string | null {
  const span = findLeadingSpan(lines, XYZ_LINE);
  return span && `XYZ: ${joinDecimals(span.groups)}`;
}

function formatBlock(image: RgbaImage, lines: TextLine[]): string | null {
  const span = findLeadingSpan(lines, BLOCK_LINE);
  if (span === null || !isComplete(image, span)) {
    return null;
  }
  // Whatever covers a part of XYZ can also cover the last digit of Block.
  const z = findLeadingSpan(lines, PARTIAL_XYZ_LINE)?.groups[0];
  const isContradicted =
    z !== undefined && Math.abs(Number(z) - Number(span.groups[2])) > 1;
  return isContradicted ? null : `Block: ${span.groups.join(' ')}`;
}

function formatFacing(lines: TextLine[]): string | null {
  const span = findLeadingSpan(lines, FACING_LINE);
  return (
    span && `Facing: ${span.groups[0]} (${joinDecimals(span.groups.slice(1))})`
  );
}

function formatDimension(lines: TextLine[]): string | null {
  const span = findLeadingSpan(lines, DIMENSION_LINE);
  return span && `minecraft:${span.groups[0]} FC: 0`;
}

function formatBiome(image: RgbaImage, lines: TextLine[]): string | null {
  const span =
    findLeadingSpan(lines, BIOME_ID_LINE) ??
    findLeadingSpan(lines, BIOME_NAME_LINE);
  if (span === null || containsWord(span.suffix) || !isComplete(image, span)) {
    return null;
  }
  const isNextWordVisible = isInsideImage(
    image,
    getCursorAfter(span.last, 1),
    SPACE_WIDTH_CELLS + MAX_GLYPH_WIDTH_CELLS,
  );
  return isNextWordVisible ? `Biome: ${span.groups.join(':')}` : null;
}

/** Returns the certain `lines` that describe the player. Null without a position. */
export function formatJavaLines(
  image: RgbaImage,
  lines: TextLine[],
): string | null {
  const xyz = formatXyz(lines);
  const block = formatBlock(image, lines);
  if (xyz === null && block === null) {
    return null;
  }
  return [
    xyz,
    block,
    formatFacing(lines),
    formatDimension(lines),
    formatBiome(image, lines),
  ]
    .filter(text => text !== null)
    .join('\n');
}
