import type {PlayerPose} from '@/models/playerPosition';
import {TRAVEL_SPEEDS} from '@/models/travelMode';

import {
  calculateBearing,
  calculateRelativeTurn,
  convertYawToHeading,
} from './angles';
import {isWithinRadius} from './arrival';
import {getCompassDirection, NORTH_YAW_DEG} from './compassDirections';
import {describeRoute} from './describeRoute';
import {calculateDistance} from './distance';
import type {Guidance, GuidanceDetail, LegGuidance} from './guidance';
import type {Waypoint} from './route';
import {
  formatAxisChanges,
  formatDirectionName,
  formatTurnCue,
  formatYaw,
} from './text/directionText';
import {formatArrivalMessage, formatHeightDifference} from './text/heightText';
import {
  describeMissingRoute,
  describeOpeningWithinRadius,
  NO_POSITION_NOTICE,
} from './text/noticeText';
import type {TripState} from './trip';

const LIVE_FACING_HINT = 'Take a few steps';
const MANUAL_FACING_HINT = 'Take a few steps and scan';

function describeLeg(
  {config, tracker}: TripState,
  pose: PlayerPose,
  destination: Waypoint,
): LegGuidance {
  const bearingDeg = calculateBearing(pose, destination);
  const legDistance = Math.round(calculateDistance(pose, destination));
  const heightDifference = destination.y - pose.y;
  const topYawDeg = pose.facingDeg ?? NORTH_YAW_DEG;
  // The bearing is undefined at distance 0.
  const yawDeg = legDistance === 0 ? topYawDeg : bearingDeg;
  const arrowDeg = calculateRelativeTurn(yawDeg, topYawDeg);
  const orientation =
    pose.facingDeg === null
      ? {
          headingDeg: null,
          cueText: `Head ${getCompassDirection(yawDeg).name}`,
          facingHint: tracker ? LIVE_FACING_HINT : MANUAL_FACING_HINT,
        }
      : {
          headingDeg: convertYawToHeading(pose.facingDeg),
          cueText: formatTurnCue(arrowDeg),
          facingHint: null,
        };
  return {
    ...orientation,
    arrowDeg,
    legDistance,
    heightText: formatHeightDifference(heightDifference),
    facingToHoldText: config.edition === 'java' ? formatYaw(yawDeg) : null,
    directionName: formatDirectionName(yawDeg),
    axisText: formatAxisChanges(pose, destination),
  };
}

function describeArrival(pose: PlayerPose, target: Waypoint): GuidanceDetail {
  const distance = Math.round(calculateDistance(pose, target));
  const heightDifference = target.y - pose.y;
  const message = formatArrivalMessage(target.name, distance, heightDifference);
  return {kind: 'arrived', message};
}

function getGuidanceDetail(state: TripState): GuidanceDetail {
  const {config, pose, progress} = state;
  if (!pose) {
    return NO_POSITION_NOTICE;
  }
  if (state.hasArrived) {
    return describeArrival(pose, config.target);
  }
  if (!progress) {
    return describeMissingRoute(config.target);
  }
  if (!state.hasPositionUpdate && isWithinRadius(pose, config)) {
    return describeOpeningWithinRadius(config.target, config.arrivalRadius);
  }
  const steadySpeed = state.tracker?.steadySpeed ?? null;
  return {
    kind: 'guiding',
    ...describeLeg(state, pose, progress.leg.destination),
    ...describeRoute(
      progress,
      pose,
      steadySpeed ?? TRAVEL_SPEEDS[state.travelMode],
    ),
    isEtaMeasured: steadySpeed !== null,
  };
}

export function getGuidance(state: TripState): Guidance {
  return {
    ...getGuidanceDetail(state),
    pose: state.pose,
    poseUpdatedAt: state.poseUpdatedAt,
    isPoseStale: state.isPoseStale,
    trackingStatus: state.tracker?.status ?? 'off',
  };
}
