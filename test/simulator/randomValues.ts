import type {Random} from '../createRandom';

/** Returns a uniformly distributed value in [minimum, maximum). */
export function pickNumber(
  random: Random,
  minimum: number,
  maximum: number,
): number {
  return minimum + random() * (maximum - minimum);
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}
