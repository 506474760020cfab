import type {Location} from '@/models/location';
import type {World} from '@/models/world';

export interface WorldSummary {
  world: World;
  locationCount: number;
}

function getActivityTime(world: World): number {
  return Date.parse(world.lastUsedAt ?? world.createdAt);
}

/** Returns each world with its location count, most recently used first. */
export function summarizeWorlds(
  worlds: World[],
  locations: Location[],
): WorldSummary[] {
  const locationCounts = new Map<string, number>();
  for (const {worldId} of locations) {
    locationCounts.set(worldId, (locationCounts.get(worldId) ?? 0) + 1);
  }
  return worlds
    .map(world => ({world, locationCount: locationCounts.get(world.id) ?? 0}))
    .sort(
      (first, second) =>
        getActivityTime(second.world) - getActivityTime(first.world),
    );
}
