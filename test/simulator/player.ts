import {calculateBearing} from '@/domain/guidance/angles';
import {calculateDistance} from '@/domain/guidance/distance';
import {convertThroughPortal} from '@/domain/guidance/netherScale';
import type {WorldPoint} from '@/models/coordinates';

import type {Random} from '../createRandom';
import {
  advanceGame,
  type Game,
  getBlockCenter,
  startPortalTransit,
} from './game';
import type {Instruction} from './instructions';
import {pickNumber} from './randomValues';

export const STEP_MS = 100;
const REACTION_TIME_MS = 500;
const MAX_TURN_ERROR_DEG = 10;
/** After a turn, a player who watches the arrow waits this long for it to settle. */
const SETTLE_TIME_MS = 3000;
/** The player slows down so that the end of the leg stays at least this far ahead. */
const BRAKING_TIME_SECONDS = 2;
/** Blocks per second. */
const APPROACH_SPEED = 3.5;
const PORTAL_SIGHT_DISTANCE = 16;

export interface Player {
  game: Game;
  /** Blocks per second. */
  cruiseSpeed: number;
  random: Random;
  elapsedMs: number;
  settledAtMs: number;
  pendingInstructions: {instruction: Instruction; dueAtMs: number}[];
  /** The last distance from the guide, less the blocks travelled since. Null while waiting for one. */
  expectedDistance: number | null;
  visiblePortal: {entry: WorldPoint; exit: WorldPoint} | null;
}

export function createPlayer(
  game: Game,
  cruiseSpeed: number,
  random: Random,
): Player {
  return {
    game,
    cruiseSpeed,
    random,
    elapsedMs: 0,
    settledAtMs: 0,
    pendingInstructions: [],
    expectedDistance: null,
    visiblePortal: null,
  };
}

/** Schedules instruction for after the reaction time. */
export function queueInstruction(
  player: Player,
  instruction: Instruction,
): void {
  player.pendingInstructions.push({
    instruction,
    dueAtMs: player.elapsedMs + REACTION_TIME_MS,
  });
}

/** The screen keeps showing a turn until readings reflect it, so the player does not repeat it at once. */
export function queueScreenInstruction(
  player: Player,
  instruction: Instruction,
): void {
  const {turnDeg, yawDeg, ...withoutTurn} = instruction;
  if (
    (turnDeg ?? yawDeg) === undefined ||
    player.elapsedMs < player.settledAtMs
  ) {
    queueInstruction(player, withoutTurn);
    return;
  }
  player.settledAtMs = player.elapsedMs + SETTLE_TIME_MS;
  queueInstruction(player, instruction);
}

function findVisiblePortal({
  position,
  portalPairs,
}: Game): Player['visiblePortal'] {
  const portals = portalPairs.map(({overworld, nether}) =>
    position.dimension === 'nether'
      ? {entry: getBlockCenter(nether), exit: overworld}
      : {entry: getBlockCenter(overworld), exit: nether},
  );
  const getDistance = ({entry}: {entry: WorldPoint}) =>
    calculateDistance(position, entry);
  const [nearest] = portals.sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  return nearest && getDistance(nearest) <= PORTAL_SIGHT_DISTANCE
    ? nearest
    : null;
}

function enterPortal(player: Player, exit: WorldPoint): void {
  startPortalTransit(player.game, exit);
  // The orientation of the exit portal determines the new facing.
  player.game.input.yawDeg = pickNumber(player.random, 0, 360);
  player.expectedDistance = null;
  player.visiblePortal = null;
}

function executeInstruction(
  player: Player,
  {turnDeg, yawDeg, distance, portal}: Instruction,
): void {
  const {game, random} = player;
  if (game.transit || portal?.exitDimension === game.position.dimension) {
    return;
  }
  if (portal?.isNew) {
    enterPortal(player, convertThroughPortal(game.position));
    return;
  }
  if (portal) {
    player.visiblePortal = findVisiblePortal(game);
  }
  const intendedYawDeg = turnDeg === undefined ? yawDeg : game.yawDeg + turnDeg;
  if (intendedYawDeg !== undefined) {
    game.input.yawDeg =
      intendedYawDeg +
      pickNumber(random, -MAX_TURN_ERROR_DEG, MAX_TURN_ERROR_DEG);
  }
  player.expectedDistance = distance ?? player.expectedDistance;
}

function updateInput(player: Player): void {
  const {game, visiblePortal, expectedDistance} = player;
  if (
    visiblePortal &&
    calculateDistance(game.position, visiblePortal.entry) < 1
  ) {
    enterPortal(player, visiblePortal.exit);
  } else if (visiblePortal) {
    game.input = {
      yawDeg: calculateBearing(game.position, visiblePortal.entry),
      speed: APPROACH_SPEED,
    };
  } else if (expectedDistance !== null) {
    game.input.speed = Math.min(
      player.cruiseSpeed,
      Math.max(APPROACH_SPEED, expectedDistance / BRAKING_TIME_SECONDS),
    );
  }
}

/** Advances the player and the game by STEP_MS. Returns the blocks travelled. */
export function advancePlayer(player: Player): number {
  const {pendingInstructions, game} = player;
  while (
    pendingInstructions[0] &&
    pendingInstructions[0].dueAtMs <= player.elapsedMs
  ) {
    executeInstruction(player, pendingInstructions[0].instruction);
    pendingInstructions.shift();
  }
  updateInput(player);
  advanceGame(game, STEP_MS);
  player.elapsedMs += STEP_MS;

  const distance = (game.speed * STEP_MS) / 1000;
  if (player.expectedDistance !== null) {
    player.expectedDistance -= distance;
  }
  return distance;
}
