import type {Database} from '@/models/database';

import {
  buildDatabase,
  buildPortalLink,
  buildPortalPair,
  buildScreenshot,
  buildTag,
  CHANGE_TIMESTAMP,
} from './builders';

const homePair = buildPortalPair(
  {x: 136, y: 65, z: -328, biome: 'Plains', notes: 'Bring flint.', useCount: 9},
  {x: 17, y: 70, z: -41},
);
export const {overworld: homePortal, nether: hub} = homePair;
export const {overworld: swampPortal, nether: swampGate} = buildPortalPair(
  {name: 'Swamp portal', x: 800, y: 70, z: 800},
  {name: 'Swamp gate', x: 102, y: 70, z: 100},
);
export const homeScreenshot = buildScreenshot(homePortal.id);
export const spawnTag = buildTag({label: 'spawn'});
export const safeTag = buildTag({label: 'Safe'});

/**
 * Two aligned portal pairs, of which only Home portal and Hub are linked.
 * Home portal has a screenshot and both tags. Hub has the tag "Safe".
 */
export const PORTAL_WORLD = buildDatabase({
  locations: [homePortal, hub, swampPortal, swampGate],
  portalLinks: [buildPortalLink(homePair)],
  screenshots: [homeScreenshot],
  tags: [spawnTag, safeTag],
  locationTags: [
    {locationId: homePortal.id, tagId: spawnTag.id},
    {locationId: homePortal.id, tagId: safeTag.id},
    {locationId: hub.id, tagId: safeTag.id},
  ],
});

/** Returns the Overworld and Nether name of each link. A dangling end is undefined. */
export function getLinkedNames({locations, portalLinks}: Database) {
  return portalLinks.map(link =>
    [link.overworldLocationId, link.netherLocationId].map(
      id => locations.find(location => location.id === id)?.name,
    ),
  );
}

/** Returns the names of the locations that were updated with `CHANGE_CONTEXT`. */
export function getUpdatedNames({locations}: Database): string[] {
  return locations
    .filter(location => location.updatedAt === CHANGE_TIMESTAMP)
    .map(location => location.name);
}
