import type {CoordinateReading} from '@/models/coordinateReading';
import type {Dimension} from '@/models/dimension';
import type {PlayerPose} from '@/models/playerPosition';
import type {PortalPair} from '@/models/portalLink';
import type {TravelMode} from '@/models/travelMode';
import type {Edition} from '@/models/world';

import type {Nudge} from './nudgePosition';
import type {Waypoint} from './route';
import type {RouteProgress} from './routeProgress';
import type {Tracker} from './tracking/tracker';
import type {VoiceState} from './voice/voiceState';

/** The values that are constant during a trip. */
export interface TripConfig {
  target: Waypoint;
  portalPairs: PortalPair[];
  edition: Edition;
  arrivalRadius: number;
}

/** Every timestamp of a trip is in milliseconds since the Unix epoch. */
export interface TripState {
  config: TripConfig;
  travelMode: TravelMode;
  /** The route that the player selected, or null to select automatically. */
  selectedRouteId: string | null;
  pose: PlayerPose | null;
  poseUpdatedAt: number;
  isPoseStale: boolean;
  /** False while `pose` is the stored position that the trip was created with. */
  hasPositionUpdate: boolean;
  /** Null without a pose, and when exactly one of player and target is in the End. */
  progress: RouteProgress | null;
  /** Null while live tracking is off. */
  tracker: Tracker | null;
  voice: VoiceState;
  hasArrived: boolean;
}

/** `manual` is a typed or scanned position. Nudges come in series, so most are not spoken. */
export type PositionSource = 'manual' | 'nudge';

export type TripAction =
  /** The screen opened. Speaks the first instruction if the stored position is recent. */
  | {type: 'opened'}
  | {type: 'position-set'; pose: PlayerPose; source: PositionSource}
  | {type: 'nudged'; nudge: Nudge}
  | {type: 'reading-received'; reading: CoordinateReading}
  | {type: 'tick'}
  /** `dimension` is for overlay text without a dimension line. It defaults to that of the pose. */
  | {type: 'live-started'; dimension?: Dimension}
  | {type: 'live-stopped'}
  /** Moves the player to the exit of the route's next portal. */
  | {type: 'portal-crossed'}
  | {type: 'route-selected'; routeId: string}
  | {type: 'travel-mode-changed'; travelMode: TravelMode};

export type TripEvent = TripAction & {timestamp: number};

/** The caller applies the voice and vibration settings. */
export type TripEffect =
  | {type: 'speak'; text: string}
  | {type: 'vibrate'}
  | {type: 'record-arrival'; locationId: string};

export interface TripTransition {
  state: TripState;
  effects: TripEffect[];
}
