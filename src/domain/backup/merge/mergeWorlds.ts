import {appendSuffix} from '@/domain/format/appendSuffix';
import {isWorldNameTaken} from '@/domain/worlds/isWorldNameTaken';
import {MAX_WORLD_NAME_LENGTH, type World} from '@/models/world';

import {mergeByUpdatedAt} from './mergeByUpdatedAt';

/** Returns the first unused name of "Survival (2)", "Survival (3)"…, shortened to the length limit. */
function createUniqueName(name: string, worlds: World[]): string {
  for (let ordinal = 2; ; ordinal += 1) {
    const candidate = appendSuffix(
      name,
      ` (${ordinal})`,
      MAX_WORLD_NAME_LENGTH,
    );
    if (!isWorldNameTaken(candidate, worlds)) {
      return candidate;
    }
  }
}

/** When two worlds have one name, the world from the backup is renamed. */
export function mergeWorlds(
  deviceWorlds: World[],
  backupWorlds: World[],
): World[] {
  const {records, winners} = mergeByUpdatedAt(deviceWorlds, backupWorlds, 'id');
  const namedWorlds = records.filter(world => !winners.includes(world));
  return records.map(world => {
    if (!winners.includes(world)) {
      return world;
    }
    const name = isWorldNameTaken(world.name, namedWorlds)
      ? createUniqueName(world.name, [...namedWorlds, ...winners])
      : world.name;
    const namedWorld = {...world, name};
    namedWorlds.push(namedWorld);
    return namedWorld;
  });
}
