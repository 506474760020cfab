import {z} from 'zod';

import {travelModeSchema} from './travelMode';

export const MIN_ARRIVAL_RADIUS = 2;
export const MAX_ARRIVAL_RADIUS = 64;

export const settingsSchema = z.object({
  travelMode: travelModeSchema,
  lowPower: z.boolean(),
  voice: z.boolean(),
  vibrate: z.boolean(),
  arrivalRadius: z.int().min(MIN_ARRIVAL_RADIUS).max(MAX_ARRIVAL_RADIUS),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  travelMode: 'walk',
  lowPower: false,
  voice: true,
  vibrate: true,
  arrivalRadius: 8,
};
