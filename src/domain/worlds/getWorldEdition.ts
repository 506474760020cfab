import type {Edition, World} from '@/models/world';

/** Returns 'java' when no world has `worldId`. */
export function getWorldEdition(
  worlds: World[],
  worldId: string | undefined,
): Edition {
  return worlds.find(world => world.id === worldId)?.edition ?? 'java';
}
