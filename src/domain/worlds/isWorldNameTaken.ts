import type {World} from '@/models/world';

/** World names are unique, ignoring case. */
export function isWorldNameTaken(name: string, otherWorlds: World[]): boolean {
  const lowercaseName = name.toLowerCase();
  return otherWorlds.some(world => world.name.toLowerCase() === lowercaseName);
}
