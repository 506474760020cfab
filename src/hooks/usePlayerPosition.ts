import {playerPositionsAtom} from '@/atoms/database';
import type {PlayerPosition} from '@/models/playerPosition';

import {useFocusedAtomValue} from './useFocusedAtomValue';

export function usePlayerPosition(worldId: string): PlayerPosition | null {
  const positions = useFocusedAtomValue(playerPositionsAtom);
  return positions.find(position => position.worldId === worldId) ?? null;
}
