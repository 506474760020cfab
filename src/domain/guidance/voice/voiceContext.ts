import type {PlayerPose} from '@/models/playerPosition';

import {calculateBearing, calculateRelativeTurn} from '../angles';
import {calculateDistance} from '../distance';
import type {PortalStep, Waypoint} from '../route';
import {getNextPortal, isAtPortal, type RouteProgress} from '../routeProgress';
import type {PositionSource} from '../trip';

export interface PositionUpdate {
  pose: PlayerPose;
  source: PositionSource | 'live';
  timestamp: number;
}

/** A position update, relative to the current leg. */
export interface VoiceContext extends PositionUpdate {
  destination: Waypoint;
  distance: number;
  bearingDeg: number;
  /** Null when the facing is unknown. */
  turnDeg: number | null;
  portal: PortalStep | null;
  isAtPortal: boolean;
  isFirstLeg: boolean;
}

export function createVoiceContext(
  update: PositionUpdate,
  progress: RouteProgress,
): VoiceContext {
  const {pose} = update;
  const {destination, stepIndex} = progress.leg;
  const bearingDeg = calculateBearing(pose, destination);
  return {
    ...update,
    destination,
    distance: calculateDistance(pose, destination),
    bearingDeg,
    turnDeg:
      pose.facingDeg === null
        ? null
        : calculateRelativeTurn(bearingDeg, pose.facingDeg),
    portal: getNextPortal(progress),
    isAtPortal: isAtPortal(progress, pose),
    isFirstLeg: stepIndex === 0,
  };
}
