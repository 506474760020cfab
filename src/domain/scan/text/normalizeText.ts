const CJK_COMMA = /[，、]/g;
/** Any horizontal whitespace but a single space. */
const IRREGULAR_WHITESPACE = /[^\S\n](?:[^\S\n]+|(?<! ))/g;
/**
 * A dash that touches its number, or that a space detaches from it where only
 * a value can follow. In "Gate 2 — 45" and "Base - 45" the dash is not a sign.
 */
const MINUS_SIGN = /[-‐-―−－](?:(?<=[:：=,/([] ?.|^.|\d -|−) )?(?=\d)/gm;

/** Normalizes commas and horizontal whitespace, and attaches every minus sign to its number as "-". */
export function normalizeText(text: string): string {
  return text
    .replace(CJK_COMMA, ', ')
    .replace(IRREGULAR_WHITESPACE, ' ')
    .replace(MINUS_SIGN, '-');
}
