const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Shortens `name` as needed for the result to fit `maxLength`, without splitting a surrogate pair. */
export function appendSuffix(
  name: string,
  suffix: string,
  maxLength: number,
): string {
  const prefix = name.slice(0, maxLength - suffix.length);
  return prefix.replace(TRAILING_HIGH_SURROGATE, '').trimEnd() + suffix;
}
