import type {Database} from '@/models/database';

import {
  buildDatabase,
  buildLocation,
  buildPlayerPosition,
  buildPortalLink,
  buildPortalPair,
  buildScreenshot,
  buildTag,
} from '../builders';

/**
 * Returns one world with a record in every collection. Its locations are a linked
 * Overworld portal with a tag and a screenshot, the Nether partner, and "Home".
 */
export function buildFullDatabase(): Database {
  const pair = buildPortalPair();
  const tag = buildTag();
  return buildDatabase({
    locations: [pair.overworld, pair.nether, buildLocation()],
    tags: [tag],
    locationTags: [{locationId: pair.overworld.id, tagId: tag.id}],
    screenshots: [buildScreenshot(pair.overworld.id)],
    portalLinks: [buildPortalLink(pair)],
    playerPositions: [buildPlayerPosition()],
  });
}
