import {useAtomValue} from 'jotai';

import {worldsAtom} from '@/atoms/database';
import type {Edition} from '@/models/world';

export function useEdition(worldId: string | undefined): Edition {
  const worlds = useAtomValue(worldsAtom);
  return worlds.find(world => world.id === worldId)?.edition ?? 'java';
}
