import {projectPoint} from '@/domain/guidance/angles';
import {createTrip, type TripOptions} from '@/domain/guidance/createTrip';
import {getGuidance} from '@/domain/guidance/getGuidance';
import type {ActiveGuidance} from '@/domain/guidance/guidance';
import {reduceTrip} from '@/domain/guidance/reduceTrip';
import type {
  PositionSource,
  TripAction,
  TripEffect,
} from '@/domain/guidance/trip';
import type {CoordinateReading} from '@/models/coordinateReading';
import type {PlayerPose} from '@/models/playerPosition';

import {
  buildLocation,
  buildPlayerPosition,
  buildPortalPair,
  TIMESTAMP,
} from '../builders';

const FRAME_INTERVAL_MS = 500;
const ORIGIN = {x: 0, y: 64, z: 0, facingDeg: null};

export const HOME_PAIR = buildPortalPair(
  {x: 136, y: 65, z: -328},
  {x: 17, y: 70, z: -41},
);
export const GROVE_PAIR = buildPortalPair(
  {name: 'Grove portal', x: 3410, y: 88, z: 1743},
  {name: 'East gate', x: 426, y: 72, z: 217},
);
/** 3,790 blocks directly, and 244 + 484 + 103 blocks through the Nether. */
export const SHORTCUT_TRIP = {
  position: buildPlayerPosition({x: 212, y: 68, z: -96, facingDeg: 116.9}),
  target: buildLocation({name: 'Cherry Village', x: 3488, y: 92, z: 1810}),
  portalPairs: [HOME_PAIR, GROVE_PAIR],
};

/** Feeds events to reduceTrip on a manual clock. By default the target is 1,000 blocks south of the player. */
export function createTripReplay(options: Partial<TripOptions> = {}) {
  let timestamp = Date.parse(TIMESTAMP);
  let trueReading: CoordinateReading = {
    ...ORIGIN,
    dimension: null,
    biome: null,
  };

  const replay = {
    state: createTrip({
      target: buildLocation({z: 1000}),
      portalPairs: [],
      edition: 'java',
      arrivalRadius: 8,
      travelMode: 'walk',
      selectedRouteId: null,
      position: buildPlayerPosition(),
      timestamp,
      ...options,
    }),
    effects: [] as TripEffect[],

    dispatchAction(action: TripAction): void {
      const {state, effects} = reduceTrip(replay.state, {...action, timestamp});
      replay.state = state;
      replay.effects.push(...effects);
    },
    setPosition(
      overrides: Partial<PlayerPose>,
      source: PositionSource = 'manual',
    ): void {
      const pose: PlayerPose = {
        ...ORIGIN,
        dimension: 'overworld',
        ...overrides,
      };
      replay.dispatchAction({type: 'position-set', pose, source});
    },
    advanceClock(durationMs: number): void {
      timestamp += durationMs;
      replay.dispatchAction({type: 'tick'});
    },
    /** Emits readings with `errors` applied. The true position does not change. */
    emitMisreads(errors: Partial<CoordinateReading>, frameCount = 1): void {
      const block = {
        x: Math.round(trueReading.x) + 0,
        z: Math.round(trueReading.z) + 0,
      };
      for (let index = 0; index < frameCount; index++) {
        replay.advanceClock(FRAME_INTERVAL_MS);
        replay.dispatchAction({
          type: 'reading-received',
          reading: {...trueReading, ...block, ...errors},
        });
      }
    },
    /** Applies `changes` to the true position and emits correct readings of it. */
    emitReadings(changes: Partial<CoordinateReading>, frameCount = 1): void {
      trueReading = {...trueReading, ...changes};
      replay.emitMisreads({}, frameCount);
    },
    /** Moves the true position along yawDeg at `speed` blocks per second, with one reading per frame. */
    emitMovement({yawDeg = 0, speed = 4, frameCount = 8} = {}): void {
      for (let index = 0; index < frameCount; index++) {
        replay.emitReadings(
          projectPoint(trueReading, yawDeg, (speed * FRAME_INTERVAL_MS) / 1000),
        );
      }
    },
    getGuidance: () => getGuidance(replay.state),
    getActiveGuidance(): ActiveGuidance {
      const guidance = getGuidance(replay.state);
      if (guidance.kind !== 'guiding') {
        throw new Error(
          `Expected guidance.kind 'guiding', received '${guidance.kind}'`,
        );
      }
      return guidance;
    },
    /** Returns the utterances since the previous call, and clears `effects`. */
    takeUtterances: () =>
      replay.effects
        .splice(0)
        .flatMap(effect => (effect.type === 'speak' ? [effect.text] : [])),
  };
  return replay;
}

export function createLiveReplay(options: Partial<TripOptions> = {}) {
  const replay = createTripReplay(options);
  replay.dispatchAction({type: 'live-started'});
  return replay;
}
