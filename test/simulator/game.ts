import {
  calculateRelativeTurn,
  normalizeDegrees,
  projectPoint,
} from '@/domain/guidance/angles';
import type {WorldPoint} from '@/models/coordinates';
import type {PortalPair} from '@/models/portalLink';

const TURN_RATE_DEG_PER_SECOND = 360;
/** Blocks per second squared. */
const ACCELERATION = 20;
const PORTAL_DELAY_MS = 4000;
const LOADING_SCREEN_MS = 2000;

/** The true state of the game, which the guide sees only through overlay text. */
export interface Game {
  /** Unrounded coordinates. */
  position: WorldPoint;
  yawDeg: number;
  /** Blocks per second. */
  speed: number;
  /** The values that yawDeg and speed approach. */
  input: {yawDeg: number; speed: number};
  portalPairs: PortalPair[];
  transit: {exit: WorldPoint; remainingMs: number} | null;
}

export function getBlockCenter({x, y, z, dimension}: WorldPoint): WorldPoint {
  return {x: x + 0.5, y, z: z + 0.5, dimension};
}

export function createGame(
  start: WorldPoint,
  yawDeg: number,
  portalPairs: PortalPair[],
): Game {
  return {
    position: getBlockCenter(start),
    yawDeg,
    speed: 0,
    input: {yawDeg, speed: 0},
    portalPairs,
    transit: null,
  };
}

export function startPortalTransit(game: Game, exit: WorldPoint): void {
  game.speed = 0;
  game.input.speed = 0;
  game.transit = {exit, remainingMs: PORTAL_DELAY_MS + LOADING_SCREEN_MS};
}

export function isLoadingScreenShown({transit}: Game): boolean {
  return transit !== null && transit.remainingMs <= LOADING_SCREEN_MS;
}

function clampMagnitude(value: number, limit: number): number {
  return Math.min(limit, Math.max(-limit, value));
}

export function advanceGame(game: Game, elapsedMs: number): void {
  if (game.transit) {
    game.transit.remainingMs -= elapsedMs;
    if (game.transit.remainingMs <= 0) {
      game.position = getBlockCenter(game.transit.exit);
      game.transit = null;
    }
    return;
  }
  const seconds = elapsedMs / 1000;
  const turnDeg = calculateRelativeTurn(game.input.yawDeg, game.yawDeg);
  game.yawDeg = normalizeDegrees(
    game.yawDeg + clampMagnitude(turnDeg, TURN_RATE_DEG_PER_SECOND * seconds),
  );
  game.speed += clampMagnitude(
    game.input.speed - game.speed,
    ACCELERATION * seconds,
  );
  game.position = {
    ...game.position,
    ...projectPoint(game.position, game.yawDeg, game.speed * seconds),
  };
}
