import {useAtomValue} from 'jotai';

import {worldsAtom} from '@/atoms/database';
import {getWorldEdition} from '@/domain/worlds/getWorldEdition';
import type {Edition} from '@/models/world';

export function useEdition(worldId: string | undefined): Edition {
  const worlds = useAtomValue(worldsAtom);
  return getWorldEdition(worlds, worldId);
}
