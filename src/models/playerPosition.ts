import {z} from 'zod';

import {idSchema, timestampSchema} from './common';
import {playerYSchema, xSchema, zSchema} from './coordinates';
import {dimensionSchema} from './dimension';

export const playerPositionSchema = z.object({
  worldId: idSchema,
  x: xSchema,
  y: playerYSchema,
  z: zSchema,
  dimension: dimensionSchema,
  /** The game's yaw in [0, 360]: 0 south, 90 west, 180 north, 270 east. */
  facingDeg: z.number().min(0).max(360).nullable(),
  updatedAt: timestampSchema,
});
export type PlayerPosition = z.infer<typeof playerPositionSchema>;

/** Coordinates, dimension and facing, without the stored record's metadata. */
export type PlayerPose = Omit<PlayerPosition, 'worldId' | 'updatedAt'>;
