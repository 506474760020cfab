import type {Database, DatabaseChanges} from '@/models/database';
import type {PlayerPosition} from '@/models/playerPosition';

/** Replaces the position of `position.worldId`. */
export function savePlayerPosition(
  database: Database,
  position: PlayerPosition,
): DatabaseChanges {
  const otherPositions = database.playerPositions.filter(
    ({worldId}) => worldId !== position.worldId,
  );
  return {playerPositions: [...otherPositions, position]};
}
