import {createStoredTrip} from '@/domain/guidance/createStoredTrip';
import {getGuidance} from '@/domain/guidance/getGuidance';
import {reduceTrip} from '@/domain/guidance/reduceTrip';
import type {TripState} from '@/domain/guidance/trip';
import {findLocation} from '@/domain/locations/getLocationDetails';
import type {Database} from '@/models/database';
import type {PlayerPose} from '@/models/playerPosition';
import {MIN_ARRIVAL_RADIUS} from '@/models/settings';

import type {CameraSettings} from './cameraSettings';
import {createRandom} from '../../test/createRandom';
import {advanceGame, createGame} from '../../test/simulator/game';
import {readScreen} from '../../test/simulator/instructions';
import {
  advancePlayer,
  createPlayer,
  type Player,
  queueScreenInstruction,
  STEP_MS,
} from '../../test/simulator/player';

/** Creates a copy of the app's active trip, so that following it does not depend on the app's tracking. */
function copyActiveTrip(database: Database): TripState | null {
  const {activeTrip, locations, settings} = database;
  const target = findLocation(locations, activeTrip?.targetLocationId);
  const overrides = {
    playerPositions: [],
    settings: {...settings, arrivalRadius: MIN_ARRIVAL_RADIUS},
  };
  return target && createStoredTrip({...database, ...overrides}, target, 0);
}

/** Creates a simulated game that starts at `pose`. */
export function createPreviewGame(
  pose: PlayerPose,
  getDatabase: () => Database,
) {
  const game = createGame(pose, pose.facingDeg ?? 0, []);
  let follower: {player: Player; trip: TripState} | null = null;

  function followRoute(speed: number): void {
    const trip = follower?.trip ?? copyActiveTrip(getDatabase());
    if (!trip || trip.hasArrived) {
      return;
    }
    const player =
      follower?.player ?? createPlayer(game, speed, createRandom(1));
    const {state} = reduceTrip(trip, {
      type: 'position-set',
      source: 'nudge',
      pose: {...game.position, facingDeg: game.yawDeg},
      timestamp: player.elapsedMs,
    });
    game.portalPairs = trip.config.portalPairs;
    player.cruiseSpeed = speed;
    queueScreenInstruction(player, readScreen(getGuidance(state)));
    advancePlayer(player);
    follower = {player, trip: state};
  }

  function resetRoute(): void {
    follower = null;
  }

  /** Advances the game by STEP_MS. */
  function advanceStep({motion, speed}: CameraSettings): void {
    if (motion === 'follow') {
      followRoute(speed);
      return;
    }
    resetRoute();
    game.input.speed = motion === 'forward' ? speed : 0;
    advanceGame(game, STEP_MS);
  }

  return {game, advanceStep, resetRoute};
}
