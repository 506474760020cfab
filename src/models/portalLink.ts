import {z} from 'zod';

import {idSchema} from './common';
import type {Location} from './location';

/** Both locations have the category `portal`, and each belongs to at most one link. */
export const portalLinkSchema = z.object({
  id: idSchema,
  worldId: idSchema,
  overworldLocationId: idSchema,
  netherLocationId: idSchema,
});
export type PortalLink = z.infer<typeof portalLinkSchema>;

/** A link with both of its locations resolved. */
export interface PortalPair {
  overworld: Location;
  nether: Location;
}
