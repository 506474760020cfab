/** A line of stack sizes, which range from 2 to 64. */
const ITEM_COUNT_LINE = /^(?:(?:[2-9]|[1-5]\d|6[0-4])(?: |$))+$/gm;

/** Removes the hotbar and inventory rows from a whole screen's text, where "64 12 3" is no position. */
export function removeItemCounts(text: string): string {
  return text.replace(ITEM_COUNT_LINE, '');
}
