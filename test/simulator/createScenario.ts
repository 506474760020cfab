import {projectPoint} from '@/domain/guidance/angles';
import {convertThroughPortal} from '@/domain/guidance/netherScale';
import type {TripConfig} from '@/domain/guidance/trip';
import type {WorldPoint} from '@/models/coordinates';
import type {PlayerPosition} from '@/models/playerPosition';
import type {TravelMode} from '@/models/travelMode';
import {EDITIONS} from '@/models/world';

import {buildLocation, buildPlayerPosition, buildPortalPair} from '../builders';
import type {Random} from '../createRandom';
import type {OverlayFormat} from './overlayText';
import {pickItem, pickNumber} from './randomValues';

export const ROUTE_KINDS = [
  'direct',
  'to-nether',
  'from-nether',
  'shortcut',
  'unlinked',
] as const;
export type RouteKind = (typeof ROUTE_KINDS)[number];

const JAVA_FORMATS = ['java', 'java-legacy', 'java-partial'] as const;
/** Half of the trips use the default radius. */
const ARRIVAL_RADII = [2, 4, 8, 8, 8, 16];
/** A simulated trip starts at timestamp 0. */
const STORED_POSITION_AGE_MS = 600_000;
const WORLD_ORIGIN: WorldPoint = {x: 0, y: 64, z: 0, dimension: 'overworld'};

export interface Scenario extends TripConfig {
  start: WorldPoint;
  /** The app's stored position: outdated, but in the dimension of `start`. */
  position: PlayerPosition;
  routeKind: RouteKind;
  travelMode: TravelMode;
  overlayFormat: OverlayFormat;
}

/** Returns a block between minDistance and maxDistance from center, in its dimension. */
function pickPoint(
  random: Random,
  center: WorldPoint,
  minDistance: number,
  maxDistance: number,
): WorldPoint {
  const {x, z} = projectPoint(
    center,
    pickNumber(random, 0, 360),
    pickNumber(random, minDistance, maxDistance),
  );
  const y = pickNumber(random, 55, 90);
  return {
    x: Math.floor(x),
    y: Math.floor(y),
    z: Math.floor(z),
    dimension: center.dimension,
  };
}

/** The Nether portal is up to 10 blocks from the converted coordinates, as generated portals are. */
function createPortalPair(random: Random, overworld: WorldPoint) {
  return buildPortalPair(
    overworld,
    pickPoint(random, convertThroughPortal(overworld), 0, 10),
  );
}

function createWorld(random: Random, routeKind: RouteKind) {
  const home = pickPoint(random, WORLD_ORIGIN, 0, 3000);
  const outpost = pickPoint(random, home, 1500, 6000);
  const homePair = createPortalPair(random, pickPoint(random, home, 30, 400));
  const outpostPair = createPortalPair(
    random,
    pickPoint(random, outpost, 30, 400),
  );
  const otherPair = createPortalPair(
    random,
    pickPoint(random, home, 1000, 6000),
  );
  const portalPairs = [homePair, outpostPair, otherPair];
  const fortress = pickPoint(random, homePair.nether, 100, 800);
  const village = pickPoint(random, home, 100, 1500);
  return {
    direct: {start: home, end: village, portalPairs: []},
    'to-nether': {start: home, end: fortress, portalPairs},
    'from-nether': {start: fortress, end: home, portalPairs},
    shortcut: {start: home, end: outpost, portalPairs},
    unlinked: {
      start: home,
      end: convertThroughPortal(village),
      portalPairs: [],
    },
  }[routeKind];
}

export function createScenario(
  random: Random,
  routeKind: RouteKind,
  travelMode: TravelMode,
): Scenario {
  const {start, end, portalPairs} = createWorld(random, routeKind);
  const edition = pickItem(random, EDITIONS);
  return {
    start,
    position: buildPlayerPosition({
      ...pickPoint(random, start, 0, 200),
      updatedAt: new Date(-STORED_POSITION_AGE_MS).toISOString(),
    }),
    target: buildLocation({...end, name: 'Target'}),
    portalPairs,
    edition,
    arrivalRadius: pickItem(random, ARRIVAL_RADII),
    routeKind,
    travelMode,
    overlayFormat:
      edition === 'java' ? pickItem(random, JAVA_FORMATS) : 'bedrock',
  };
}
