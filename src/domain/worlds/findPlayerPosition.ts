import type {PlayerPosition} from '@/models/playerPosition';

export function findPlayerPosition(
  positions: PlayerPosition[],
  worldId: string,
): PlayerPosition | null {
  return positions.find(position => position.worldId === worldId) ?? null;
}
