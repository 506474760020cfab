import {playerPositionsAtom} from '@/atoms/database';
import {findPlayerPosition} from '@/domain/worlds/findPlayerPosition';
import type {PlayerPosition} from '@/models/playerPosition';

import {useFocusedAtomValue} from './useFocusedAtomValue';

export function usePlayerPosition(worldId: string): PlayerPosition | null {
  const positions = useFocusedAtomValue(playerPositionsAtom);
  return findPlayerPosition(positions, worldId);
}
