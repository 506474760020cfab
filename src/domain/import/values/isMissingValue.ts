const MISSING_VALUE_PATTERN = /^(?:[-–—~?]*|n\/?a|null)$/i;

/** True for empty text and for the placeholders that players write instead of a value. */
export function isMissingValue(text: string): boolean {
  return MISSING_VALUE_PATTERN.test(text);
}
