import type {GlyphMatch} from './matchGlyph';

export interface TextLine {
  /** One character per glyph, ' ' for a space, and '?' for any other gap between glyphs. */
  text: string;
  /** The match of each character of `text`. Null for a gap. */
  matches: (GlyphMatch | null)[];
}

/** The part of a line that matches a pattern. */
export interface TextSpan {
  groups: string[];
  first: GlyphMatch;
  last: GlyphMatch;
  prefix: string;
  suffix: string;
}

export function findSpan(
  {text, matches}: TextLine,
  pattern: RegExp,
): TextSpan | null {
  const result = pattern.exec(text);
  if (result === null) {
    return null;
  }
  const endIndex = result.index + result[0].length;
  const first = matches[result.index];
  const last = matches[endIndex - 1];
  if (!first || !last) {
    return null;
  }
  return {
    groups: result.slice(1),
    first,
    last,
    prefix: text.slice(0, result.index),
    suffix: text.slice(endIndex),
  };
}

/** Scenery and non-Latin letters match stray glyphs, but not three in a row. */
export function containsWord(text: string): boolean {
  return /[a-z\d]{3}/i.test(text);
}
