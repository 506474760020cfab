import {foldText} from './foldText';

/** Returns the items whose text contains `query`, ignoring case and accents. */
export function filterByText<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string = String,
): Item[] {
  const foldedQuery = foldText(query.trim());
  return items.filter(item => foldText(getText(item)).includes(foldedQuery));
}
