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

interface SortEntry {
  location: Location;
  key: string | number;
  /** A location that was never used counts from its creation, so a new one is listed first. */
  lastActivityMs: number;
}

/** Orders by ascending key, then from the most recent. */
function compareEntries(first: SortEntry, second: SortEntry): number {
  if (first.key !== second.key) {
    return first.key < second.key ? -1 : 1;
  }
  if (first.lastActivityMs !== second.lastActivityMs) {
    return second.lastActivityMs - first.lastActivityMs;
  }
  if (first.location.createdAt === second.location.createdAt) {
    return 0;
  }
  return first.location.createdAt > second.location.createdAt ? -1 : 1;
}

/** Prefixes each number with its digit count, so that "Base 2" precedes "Base 10". */
function createNameKey({name}: Location): string {
  return foldText(name).replace(
    /0*(\d+)/g,
    (_match, digits: string) => String(digits.length).padStart(2, '0') + digits,
  );
}

/** Returns a sorted copy. `nearest` lists the locations without a distance last. */
export function sortLocations(
  locations: Location[],
  sortOrder: SortOrder,
  calculateDistance: DistanceCalculator | null,
): Location[] {
  const keyFactories: Record<
    SortOrder,
    (location: Location) => SortEntry['key']
  > = {
    recent: () => 0,
    name: createNameKey,
    mostUsed: location => -location.useCount,
    nearest: location => calculateDistance?.(location)?.distance ?? Infinity,
  };
  return locations
    .map(location => ({
      location,
      key: keyFactories[sortOrder](location),
      lastActivityMs: Date.parse(location.lastUsedAt ?? location.createdAt),
    }))
    .sort(compareEntries)
    .map(entry => entry.location);
}
