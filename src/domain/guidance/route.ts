import type {WorldPoint} from '@/models/coordinates';
import type {PortalPair} from '@/models/portalLink';
import type {Edition} from '@/models/world';

import type {PortalAlignment} from './portalAlignment';

export interface Waypoint extends WorldPoint {
  id: string;
  name: string;
}

/** One leg: a straight line within one dimension. */
export interface TravelStep {
  kind: 'travel';
  origin: WorldPoint;
  destination: Waypoint;
  /** Horizontal distance in blocks, unrounded. */
  distance: number;
}

export interface PortalStep {
  kind: 'portal';
  entry: Waypoint;
  exit: Waypoint;
  /** `unlinked`: the portal does not exist yet, and `entry` is where to build it. */
  linkStatus: PortalAlignment | 'unlinked';
}

export type RouteStep = TravelStep | PortalStep;

export interface Route {
  /** Identifies the portals that the route uses. Independent of the player's position. */
  id: string;
  totalDistance: number;
  /** Travel steps at even indexes, portal steps at odd indexes. */
  steps: RouteStep[];
}

export interface RouteRequest {
  player: WorldPoint;
  target: Waypoint;
  portalPairs: PortalPair[];
  /** Determines the portal search radius. Defaults to 'java', the stricter edition. */
  edition?: Edition;
}
