import type {Dimension} from '@/models/dimension';
import type {PlayerPose} from '@/models/playerPosition';

import type {Route} from './route';

type TrackingStatus = 'off' | 'searching' | 'tracking' | 'lost';

export interface GuidanceStep {
  /** `destination` is the last travel step. */
  kind: 'travel' | 'portal' | 'destination';
  /** The dimension in which the step ends. */
  dimension: Dimension;
  /** "Go to Home portal" */
  title: string;
  /** "244 blocks · 136 65 −328" */
  caption: string;
  /** "0:57". Null for a portal step and for a completed step. */
  durationText: string | null;
  warning: string | null;
}

export interface RouteOption {
  id: string;
  /** "Through the Nether" */
  title: string;
  /** "3:13" */
  durationText: string;
  /** "831 blocks · fastest" */
  caption: string;
  isSelected: boolean;
}

/** Directions to the end of the current leg. */
export interface LegGuidance {
  /** Clockwise from the top of the screen, in (-180, 180]. */
  arrowDeg: number;
  /** The compass heading at the top of the dial. Null when the facing is unknown: north is up. */
  headingDeg: number | null;
  /** "Turn right 45°", or "Head north" when the facing is unknown. */
  cueText: string;
  /** How to obtain a facing. Null when the facing is known. */
  facingHint: string | null;
  /** Whole blocks. */
  legDistance: number;
  /** "↓ 3" or "Level" */
  heightText: string;
  /** The yaw as F3 shows it: "161.9". Null in Bedrock worlds. */
  facingToHoldText: string | null;
  /** "North" */
  directionName: string;
  /** "X down 76 · Z down 232". Empty at distance 0. */
  axisText: string;
}

export interface RouteGuidance {
  route: Route;
  /** Time for the whole remaining route: "3:13". */
  etaText: string;
  isEtaMeasured: boolean;
  steps: GuidanceStep[];
  currentStepIndex: number;
  /** "Step 1 of 5 · the Nether saves 11:28" */
  progressText: string;
  isAtPortal: boolean;
  /** Fastest first, at most three. Empty when there is no alternative. */
  routeOptions: RouteOption[];
}

/** A state with no directions to show. */
export interface GuidanceNotice {
  kind: 'no-position' | 'target-in-end' | 'player-in-end' | 'within-radius';
  title: string;
  message: string;
}

export type GuidanceDetail =
  | GuidanceNotice
  | {
      kind: 'arrived';
      /** "Home is 5 blocks away, on your level" */
      message: string;
    }
  | ({kind: 'guiding'} & LegGuidance & RouteGuidance);

/** Everything that the Navigate screen shows. */
export type Guidance = GuidanceDetail & {
  pose: PlayerPose | null;
  /** Milliseconds since the Unix epoch. */
  poseUpdatedAt: number;
  isPoseStale: boolean;
  trackingStatus: TrackingStatus;
};

export type ActiveGuidance = Extract<Guidance, {kind: 'guiding'}>;
