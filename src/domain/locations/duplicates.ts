import type {WorldPoint} from '@/models/coordinates';
import type {Location} from '@/models/location';

interface NamedPoint extends WorldPoint {
  name: string;
}

/**
 * Two locations of one world are duplicates when their keys are equal: the same
 * name, ignoring case, and the same coordinates in the same dimension.
 */
export function getDuplicateKey(point: NamedPoint): string {
  return `${point.dimension} ${point.x} ${point.y} ${point.z} ${point.name.toLowerCase()}`;
}

/** Returns false for an edit that leaves the duplicate key of `draft.id` unchanged. */
export function isNewDuplicate(
  locations: Location[],
  draft: NamedPoint & Pick<Location, 'id' | 'worldId'>,
): boolean {
  const key = getDuplicateKey(draft);
  const matches = locations.filter(
    location =>
      // Comparing X first avoids building a key for most locations.
      location.x === draft.x &&
      location.worldId === draft.worldId &&
      getDuplicateKey(location) === key,
  );
  return matches.length > 0 && matches.every(({id}) => id !== draft.id);
}
