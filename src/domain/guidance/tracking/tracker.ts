import {DEFAULT_Y} from '@/models/coordinates';
import type {PlayerPose} from '@/models/playerPosition';
import type {PortalPair} from '@/models/portalLink';

import {type TrackedFacing, UNKNOWN_FACING, updateFacing} from './facing';
import {estimateHeight} from './height';
import {filterReading, type MisreadFilter} from './misreadFilter';
import {isPortalJumpUnambiguous} from './portalJump';
import {updateSteadySpeed} from './speed';
import type {TimedReading} from './track';

export interface Tracker {
  status: 'searching' | 'tracking' | 'lost';
  /** The time of the last accepted reading, or of the start before there is one. */
  updatedAt: number;
  filter: MisreadFilter;
  facing: TrackedFacing;
  /** Retained for readings without a Y. */
  y: number;
  /** Blocks per second. Null while the speed is not steady. */
  steadySpeed: number | null;
}

export function createTracker(
  pose: PlayerPose | null,
  timestamp: number,
  dimension = pose?.dimension ?? 'overworld',
): Tracker {
  return {
    status: 'searching',
    updatedAt: timestamp,
    filter: {
      track: [],
      dimension,
      candidate: null,
      confirmedPoint:
        pose?.dimension === dimension && isPortalJumpUnambiguous(pose)
          ? pose
          : null,
    },
    facing: UNKNOWN_FACING,
    y: pose?.y ?? DEFAULT_Y,
    steadySpeed: null,
  };
}

/** Returns the next tracker, with the player's pose when reading is accepted. */
export function trackReading(
  tracker: Tracker,
  reading: TimedReading,
  portalPairs: PortalPair[],
): {tracker: Tracker; pose: PlayerPose | null} {
  const newest = (tracker.filter.candidate ?? tracker.filter).track.at(-1);
  // A frame that is delivered twice is not an independent reading.
  if (newest && reading.timestamp <= newest.timestamp) {
    return {tracker, pose: null};
  }
  const filter = filterReading(tracker.filter, reading, portalPairs);
  const {track, dimension} = filter;
  const last = track.at(-1);
  if (last?.timestamp !== reading.timestamp) {
    return {tracker: {...tracker, filter}, pose: null};
  }

  const isSameTrack = track.at(-2) === tracker.filter.track.at(-1);
  const facing = updateFacing(
    isSameTrack ? tracker.facing : UNKNOWN_FACING,
    track,
    last,
  );
  const steadySpeed = updateSteadySpeed(tracker.steadySpeed, track, last);
  const y = estimateHeight(track) ?? tracker.y;
  return {
    tracker: {
      status: 'tracking',
      updatedAt: last.timestamp,
      filter,
      facing,
      y,
      steadySpeed,
    },
    pose: {x: last.x, y, z: last.z, dimension, facingDeg: facing.yawDeg},
  };
}
