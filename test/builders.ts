import {
  type ChangeContext,
  type Database,
  EMPTY_DATABASE,
} from '@/models/database';
import type {Location} from '@/models/location';
import type {PlayerPosition} from '@/models/playerPosition';
import type {PortalLink, PortalPair} from '@/models/portalLink';
import type {Screenshot} from '@/models/screenshot';
import type {Tag} from '@/models/tag';
import type {World} from '@/models/world';

export const TIMESTAMP = '2026-01-01T12:00:00.000Z';
export const CHANGE_TIMESTAMP = '2026-02-01T12:00:00.000Z';

let idCount = 0;

export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** The default world id of every builder. */
export const WORLD_ID = createSequentialId();

export const CHANGE_CONTEXT: ChangeContext = {
  timestamp: CHANGE_TIMESTAMP,
  createId: createSequentialId,
};

export function buildWorld(overrides: Partial<World> = {}): World {
  return {
    id: WORLD_ID,
    name: 'Survival',
    edition: 'java',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    lastUsedAt: null,
    ...overrides,
  };
}

export function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    id: createSequentialId(),
    worldId: WORLD_ID,
    name: 'Home',
    x: 0,
    y: 64,
    z: 0,
    dimension: 'overworld',
    biome: null,
    category: 'other',
    notes: '',
    useCount: 0,
    lastUsedAt: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPlayerPosition(
  overrides: Partial<PlayerPosition> = {},
): PlayerPosition {
  return {
    worldId: WORLD_ID,
    x: 0,
    y: 64,
    z: 0,
    dimension: 'overworld',
    facingDeg: null,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPortalPair(
  overworld: Partial<Location> = {},
  nether: Partial<Location> = {},
): PortalPair {
  return {
    overworld: buildLocation({
      name: 'Home portal',
      category: 'portal',
      ...overworld,
    }),
    nether: buildLocation({
      name: 'Hub',
      category: 'portal',
      dimension: 'nether',
      ...nether,
    }),
  };
}

export function buildPortalLink({overworld, nether}: PortalPair): PortalLink {
  return {
    id: createSequentialId(),
    worldId: overworld.worldId,
    overworldLocationId: overworld.id,
    netherLocationId: nether.id,
  };
}

export function buildTag(overrides: Partial<Tag> = {}): Tag {
  return {
    id: createSequentialId(),
    worldId: WORLD_ID,
    label: 'mining',
    ...overrides,
  };
}

export function buildScreenshot(
  locationId: string,
  overrides: Partial<Screenshot> = {},
): Screenshot {
  const id = createSequentialId();
  return {
    id,
    locationId,
    filePath: `screenshots/${id}.png`,
    width: 1920,
    height: 1080,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** Contains the default world unless `overrides.worlds` replaces it. */
export function buildDatabase(overrides: Partial<Database> = {}): Database {
  return {...EMPTY_DATABASE, worlds: [buildWorld()], ...overrides};
}
