import {createTrip} from '@/domain/guidance/createTrip';
import {calculateDistance} from '@/domain/guidance/distance';
import {getGuidance} from '@/domain/guidance/getGuidance';
import {planRoutes, selectDefaultRoute} from '@/domain/guidance/planRoutes';
import {reduceTrip} from '@/domain/guidance/reduceTrip';
import type {TripState, TripTransition} from '@/domain/guidance/trip';
import {parseCoordinateText} from '@/domain/scan/parseCoordinateText';
import {TRAVEL_SPEEDS} from '@/models/travelMode';

import type {Random} from '../createRandom';
import type {Scenario} from './createScenario';
import {createGame, getBlockCenter} from './game';
import {parseUtterance, readScreen} from './instructions';
import {formatOverlayText} from './overlayText';
import {
  advancePlayer,
  createPlayer,
  type Player,
  queueInstruction,
  queueScreenInstruction,
  STEP_MS,
} from './player';
import {pickNumber} from './randomValues';
import {createNoisyRecognizer} from './recognitionErrors';

const FRAME_INTERVAL_MS = 500;
/** A trip fails after twice its planned time plus this allowance for portals. */
const TIMEOUT_ALLOWANCE_MS = 90_000;
/** Frames continue this long after an arrival, to detect a second one. */
const POST_ARRIVAL_MS = 5000;

type Steering = 'screen' | 'voice';

/** The distances and the duration end at the first arrival. */
export interface TripResult {
  scenario: Scenario;
  arrivalCount: number;
  /** The least true distance to the target. */
  closestDistance: number;
  travelledDistance: number;
  plannedDistance: number;
  durationMs: number;
  utterances: string[];
}

function startLiveTrip(scenario: Scenario): TripState {
  const state = createTrip({
    ...scenario,
    selectedRouteId: null,
    timestamp: 0,
  });
  return reduceTrip(state, {type: 'live-started', timestamp: 0}).state;
}

function processFrame(
  state: TripState,
  text: string,
  timestamp: number,
): TripTransition {
  const tick = reduceTrip(state, {type: 'tick', timestamp});
  const reading = parseCoordinateText(text);
  if (!reading) {
    return tick;
  }
  const next = reduceTrip(tick.state, {
    type: 'reading-received',
    reading,
    timestamp,
  });
  return {state: next.state, effects: [...tick.effects, ...next.effects]};
}

/** Moves the player until the next frame and adds the true path to result. */
function advanceFrame(
  player: Player,
  {target}: Scenario,
  result: TripResult,
): void {
  for (let elapsedMs = 0; elapsedMs < FRAME_INTERVAL_MS; elapsedMs += STEP_MS) {
    result.travelledDistance += advancePlayer(player);
    const {position} = player.game;
    if (position.dimension === target.dimension) {
      const distance = calculateDistance(position, getBlockCenter(target));
      result.closestDistance = Math.min(result.closestDistance, distance);
    }
  }
  result.durationMs += FRAME_INTERVAL_MS;
}

/** Runs one live trip: game → overlay text → recognition errors → parser → reduceTrip → player. */
export function simulateTrip(
  scenario: Scenario,
  steering: Steering,
  random: Random,
): TripResult {
  const speed = TRAVEL_SPEEDS[scenario.travelMode];
  const game = createGame(
    scenario.start,
    pickNumber(random, 0, 360),
    scenario.portalPairs,
  );
  const player = createPlayer(game, speed, random);
  const recognizeText = createNoisyRecognizer(random);
  const route = selectDefaultRoute(
    planRoutes({...scenario, player: scenario.start}),
  );
  const result: TripResult = {
    scenario,
    arrivalCount: 0,
    closestDistance: Infinity,
    travelledDistance: 0,
    plannedDistance: route?.totalDistance ?? 0,
    durationMs: 0,
    utterances: [],
  };
  const timeoutMs =
    (2000 * result.plannedDistance) / speed + TIMEOUT_ALLOWANCE_MS;

  let state = startLiveTrip(scenario);
  let timestamp = 0;
  while (timestamp < Math.min(timeoutMs, result.durationMs + POST_ARRIVAL_MS)) {
    timestamp += FRAME_INTERVAL_MS;
    const text = recognizeText(formatOverlayText(game, scenario.overlayFormat));
    const {state: nextState, effects} = processFrame(state, text, timestamp);
    state = nextState;

    const utterances = effects.flatMap(effect =>
      effect.type === 'speak' ? [effect.text] : [],
    );
    result.utterances.push(...utterances);
    result.arrivalCount += effects.filter(
      ({type}) => type === 'record-arrival',
    ).length;
    if (steering === 'screen') {
      queueScreenInstruction(player, readScreen(getGuidance(state)));
    } else {
      utterances.forEach(utterance =>
        queueInstruction(player, parseUtterance(utterance)),
      );
    }
    if (result.arrivalCount === 0) {
      advanceFrame(player, scenario, result);
    }
  }
  return result;
}
