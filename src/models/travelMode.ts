import {z} from 'zod';

export const TRAVEL_MODES = ['walk', 'sprint', 'boat', 'elytra'] as const;
export const travelModeSchema = z.enum(TRAVEL_MODES);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const TRAVEL_MODE_LABELS: Record<TravelMode, string> = {
  walk: 'Walk',
  sprint: 'Sprint',
  boat: 'Boat',
  elytra: 'Elytra',
};

/** Blocks per second. */
export const TRAVEL_SPEEDS: Record<TravelMode, number> = {
  walk: 4.3,
  sprint: 5.6,
  boat: 8,
  elytra: 30,
};
