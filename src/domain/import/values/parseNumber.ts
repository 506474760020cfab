export type DecimalMark = '.' | ',';

export const INTEGER_PATTERN = /^-?\d+$/;

/** Captures the integer part, the fraction and the exponent. Thousands may also be grouped by spaces or apostrophes. */
const NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^([-+]?(?:\d+|[1-9]\d{0,2}(?:[,\s'’]\d{3})+))(?:\.(\d+))?(?:e([-+]?\d+))?$/i,
  ',': /^([-+]?(?:\d+|[1-9]\d{0,2}(?:[.\s'’]\d{3})+))(?:,(\d+))?(?:e([-+]?\d+))?$/i,
};

/** Spreadsheets write `'-12` or `="-12"` to keep a value from being a formula. */
const TEXT_GUARD_PATTERN = /^'(.*)$|^="(.*)"$/;

/** Returns null when `text` is not a number written with `decimalMark`. */
export function parseNumber(
  text: string,
  decimalMark: DecimalMark,
): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .replace(TEXT_GUARD_PATTERN, '$1$2')
    .replace(/^[-−–—‐‑]\s?/, '-');
  const [, integerPart, fraction = '', exponent = '0'] =
    NUMBER_PATTERNS[decimalMark].exec(normalizedText) ?? [];
  // A spreadsheet writes 1254321 as "1.25E+06", which no longer identifies a block.
  const mayBeRounded = Number(exponent) > fraction.length;
  if (integerPart === undefined || mayBeRounded) {
    return null;
  }
  return Number(
    `${integerPart.replace(/[^-\d]/g, '')}.${fraction}e${exponent}`,
  );
}

export function isNumberText(text: string): boolean {
  return (parseNumber(text, '.') ?? parseNumber(text, ',')) !== null;
}

/** Returns the only decimal mark with which `text` is a number; null for "12" and "1,234". */
export function getRequiredDecimalMark(text: string): DecimalMark | null {
  const acceptsPoint = parseNumber(text, '.') !== null;
  const acceptsComma = parseNumber(text, ',') !== null;
  if (acceptsPoint === acceptsComma) {
    return null;
  }
  return acceptsPoint ? '.' : ',';
}
