import {z} from 'zod';

import {idSchema} from './common';
import {travelModeSchema} from './travelMode';

/** The unfinished trip, stored so that it can continue after a restart. */
export const activeTripSchema = z.object({
  targetLocationId: idSchema,
  travelMode: travelModeSchema,
  /** The route that the player selected, or null to select automatically. */
  selectedRouteId: z.string().nullable(),
});
export type ActiveTrip = z.infer<typeof activeTripSchema>;
