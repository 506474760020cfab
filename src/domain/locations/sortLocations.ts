import {match} from 'ts-pattern';

import {foldText} from '@/domain/format/foldText';
import type {DistanceCalculator} from '@/domain/guidance/createDistanceCalculator';
import type {Location} from '@/models/location';

export const SORT_ORDERS = ['recent', 'name', 'mostUsed', 'nearest'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const SORT_ORDER_LABELS: Record<SortOrder, string> = {
  recent: 'Recent',
  name: 'A–Z',
  mostUsed: 'Most used',
  nearest: 'Nearest',
};

type SortKey = string | number;

function compareKeys(first: SortKey, second: SortKey): number {
  if (first < second) {
    return -1;
  }
  return first === second ? 0 : 1;
}

/** A location that was never used counts from its creation, so a new one is listed first. */
function compareByRecency(first: Location, second: Location): number {
  return (
    compareKeys(
      second.lastUsedAt ?? second.createdAt,
      first.lastUsedAt ?? first.createdAt,
    ) || compareKeys(second.createdAt, first.createdAt)
  );
}

/** Prefixes each number with its digit count, so that "Base 2" precedes "Base 10". */
function createNameKey({name}: Location): string {
  return foldText(name).replace(
    /0*(\d+)/g,
    (_match, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

/** Sorts by ascending key, then by recency. Calls createKey once per location. */
function sortByKey(
  locations: Location[],
  createKey: (location: Location) => SortKey,
): Location[] {
  return locations
    .map(location => ({location, key: createKey(location)}))
    .sort(
      (first, second) =>
        compareKeys(first.key, second.key) ||
        compareByRecency(first.location, second.location),
    )
    .map(entry => entry.location);
}

/** Returns a sorted copy. `nearest` lists the locations without a distance last. */
export function sortLocations(
  locations: Location[],
  sortOrder: SortOrder,
  calculateDistance: DistanceCalculator | null = null,
): Location[] {
  return match(sortOrder)
    .with('recent', () => locations.slice().sort(compareByRecency))
    .with('name', () => sortByKey(locations, createNameKey))
    .with('mostUsed', () => sortByKey(locations, ({useCount}) => -useCount))
    .with('nearest', () =>
      sortByKey(
        locations,
        location => calculateDistance?.(location)?.distance ?? Infinity,
      ),
    )
    .exhaustive();
}
