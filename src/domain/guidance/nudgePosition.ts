import {match} from 'ts-pattern';

import type {Axis} from '@/models/coordinates';
import type {PlayerPose} from '@/models/playerPosition';

import {normalizeDegrees, projectPoint} from './angles';
import {NORTH_YAW_DEG} from './compassDirections';
import {clampToWorldBorder} from './worldBorder';

/** A negative `distance` moves back or down the axis. A negative `angleDeg` turns left. */
export type Nudge =
  | {kind: 'forward'; distance: number}
  | {kind: 'axis'; axis: Axis; distance: number}
  | {kind: 'turn'; angleDeg: number};

/** An unknown facing counts as north, which is then the top of the dial. */
export function nudgePosition(pose: PlayerPose, nudge: Nudge): PlayerPose {
  const facingDeg = pose.facingDeg ?? NORTH_YAW_DEG;
  return match(nudge)
    .with({kind: 'forward'}, ({distance}) => {
      const {x, z} = projectPoint(pose, facingDeg, distance);
      return {...pose, x: clampToWorldBorder(x), z: clampToWorldBorder(z)};
    })
    .with({kind: 'axis'}, ({axis, distance}) => ({
      ...pose,
      [axis]: clampToWorldBorder(pose[axis] + distance),
    }))
    .with({kind: 'turn'}, ({angleDeg}) => ({
      ...pose,
      facingDeg: normalizeDegrees(facingDeg + angleDeg),
    }))
    .exhaustive();
}
