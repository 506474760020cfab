import type {ChangeContext, Database, DatabaseChanges} from '@/models/database';
import type {World} from '@/models/world';

export type WorldFields = Pick<World, 'name' | 'edition'>;

function patchWorld(
  database: Database,
  worldId: string,
  patch: Partial<World>,
): DatabaseChanges {
  return {
    worlds: database.worlds.map(world =>
      world.id === worldId ? {...world, ...patch} : world,
    ),
  };
}

export function createWorld(
  database: Database,
  fields: WorldFields,
  {timestamp, createId}: ChangeContext,
): DatabaseChanges {
  const world: World = {
    id: createId(),
    ...fields,
    createdAt: timestamp,
    updatedAt: timestamp,
    lastUsedAt: null,
  };
  return {worlds: [...database.worlds, world]};
}

export function updateWorld(
  database: Database,
  {id, ...fields}: WorldFields & {id: string},
  {timestamp}: ChangeContext,
): DatabaseChanges {
  return patchWorld(database, id, {...fields, updatedAt: timestamp});
}

/** Leaves `updatedAt` unchanged: opening a world must not override a rename during a merge. */
export function markWorldUsed(
  database: Database,
  worldId: string,
  {timestamp}: ChangeContext,
): DatabaseChanges {
  return patchWorld(database, worldId, {lastUsedAt: timestamp});
}
