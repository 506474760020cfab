import {findPlayerPosition} from '@/domain/worlds/findPlayerPosition';
import type {Dimension} from '@/models/dimension';
import type {PlayerPose} from '@/models/playerPosition';
import type {Edition} from '@/models/world';
import type {KeyValueStore} from '@/services/KeyValueStore';
import {loadDatabase} from '@/storage/loadDatabase';

import {getCameraSettings} from './cameraSettings';
import {createPreviewGame} from './createPreviewGame';
import {formatOverlayText} from '../../test/simulator/overlayText';

const DEFAULT_POSE: PlayerPose = {
  x: 120,
  y: 64,
  z: -340,
  dimension: 'overworld',
  facingDeg: 0,
};

export interface GameFrame {
  overlayText: string;
  dimension: Dimension;
  yawDeg: number;
}

export type GameSession = ReturnType<typeof createGameSession>;

/** Connects a simulated game to the app's stored data and to the controls. */
export function createGameSession(keyValueStore: KeyValueStore) {
  const getDatabase = () => loadDatabase(keyValueStore);
  let previewGame = createPreviewGame(DEFAULT_POSE, getDatabase);
  let worldEdition: Edition = 'java';
  let hasCustomPose = false;

  return {
    /** Restarts in the world that was opened last, at its stored position unless setPose was called. */
    syncWithApp(): void {
      const {worlds, playerPositions} = getDatabase();
      const world = worlds
        .toSorted((first, second) =>
          (first.lastUsedAt ?? '').localeCompare(second.lastUsedAt ?? ''),
        )
        .at(-1);
      const position = world && findPlayerPosition(playerPositions, world.id);
      worldEdition = world?.edition ?? 'java';
      if (position && !hasCustomPose) {
        previewGame = createPreviewGame(position, getDatabase);
      }
      previewGame.resetRoute();
    },
    setPose(pose: PlayerPose): void {
      hasCustomPose = true;
      previewGame = createPreviewGame(pose, getDatabase);
    },
    turnPlayer(angleDeg: number): void {
      previewGame.game.input.yawDeg += angleDeg;
    },
    advanceStep: () => previewGame.advanceStep(getCameraSettings()),
    getFrame(): GameFrame {
      const {game} = previewGame;
      const {edition} = getCameraSettings();
      return {
        overlayText: formatOverlayText(
          game,
          edition === 'auto' ? worldEdition : edition,
        ),
        dimension: game.position.dimension,
        yawDeg: game.yawDeg,
      };
    },
  };
}
