// Ids, names and timestamps come from small sets, so that two generated databases conflict often.
import fc from 'fast-check';

import {MAX_HORIZONTAL_COORDINATE} from '@/models/coordinates';
import {
  IMAGE_EXTENSIONS,
  MAX_SCREENSHOTS_PER_LOCATION,
} from '@/models/screenshot';
import {DEFAULT_SETTINGS} from '@/models/settings';
import {MAX_WORLD_NAME_LENGTH} from '@/models/world';

import {
  buildDatabase,
  buildLocation,
  buildPlayerPosition,
  buildPortalLink,
  buildScreenshot,
  buildWorld,
  CHANGE_TIMESTAMP,
  TIMESTAMP,
} from '../builders';

const WORLD_NAMES = [
  'Survival',
  'SURVIVAL',
  'Survival (2)',
  'w'.repeat(MAX_WORLD_NAME_LENGTH),
];
const TAG_LABELS = ['iron', 'IRON', 'gold', 'décor'];
const ID_PREFIXES = {world: 1, location: 2, tag: 3, link: 4, screenshot: 5};

function formatId(entity, index) {
  return `0000000${ID_PREFIXES[entity]}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

function assignIds(entity, records) {
  return records.map((record, index) => ({
    ...record,
    id: formatId(entity, index),
  }));
}

function createUniqueTexts(texts, minLength, maxLength) {
  return fc.uniqueArray(fc.constantFrom(...texts), {
    minLength,
    maxLength,
    selector: text => text.toLowerCase(),
  });
}

const updatedAt = fc.constantFrom(TIMESTAMP, CHANGE_TIMESTAMP);
const coordinate = fc.integer({
  min: -MAX_HORIZONTAL_COORDINATE,
  max: MAX_HORIZONTAL_COORDINATE,
});

const locationSeed = fc.record({
  idIndex: fc.nat(9),
  worldIndex: fc.constantFrom(0, 0, 0, 1),
  tagIndexes: fc.uniqueArray(fc.nat(2)),
  imageExtensions: fc.array(
    fc.constantFrom(...Object.values(IMAGE_EXTENSIONS)),
    {maxLength: MAX_SCREENSHOTS_PER_LOCATION},
  ),
  fields: fc.record({
    x: coordinate,
    z: coordinate,
    dimension: fc.constantFrom('overworld', 'nether'),
    category: fc.constantFrom('portal', 'portal', 'portal', 'base'),
    notes: fc.oneof(
      fc.fullUnicodeString(),
      fc.string16bits(),
      fc.asciiString(),
      fc.constant('","base64":"'),
    ),
    updatedAt,
  }),
});

const worldSeed = fc.record({
  idIndex: fc.constantFrom(0, 0, 1, 2),
  updatedAt,
  tagLabels: createUniqueTexts(TAG_LABELS, 0, 3),
  position: fc.option(fc.record({x: coordinate, updatedAt})),
  maxLinkCount: fc.nat(3),
});

function buildLinks(locations, maxLinkCount) {
  const portals = locations.filter(({category}) => category === 'portal');
  const netherPortals = portals.filter(({dimension}) => dimension === 'nether');
  return portals
    .filter(({dimension}) => dimension === 'overworld')
    .slice(0, Math.min(maxLinkCount, netherPortals.length))
    .map((overworld, index) =>
      buildPortalLink({overworld, nether: netherPortals[index]}),
    );
}

function buildFromSeeds({worldSeeds, worldNames, locationSeeds, voice}) {
  const worlds = worldSeeds.map((seed, index) =>
    buildWorld({
      id: formatId('world', seed.idIndex),
      name: worldNames[index],
      updatedAt: seed.updatedAt,
    }),
  );
  const locations = locationSeeds.map(({idIndex, worldIndex, fields}) =>
    buildLocation({
      id: formatId('location', idIndex),
      worldId: worlds[worldIndex % worlds.length].id,
      ...fields,
    }),
  );
  const tags = assignIds(
    'tag',
    worldSeeds.flatMap(({tagLabels}, index) =>
      tagLabels.map(label => ({worldId: worlds[index].id, label})),
    ),
  );
  const locationTags = locations.flatMap(({id, worldId}, index) =>
    tags
      .filter(tag => tag.worldId === worldId)
      .filter((_tag, tagIndex) =>
        locationSeeds[index].tagIndexes.includes(tagIndex),
      )
      .map(tag => ({locationId: id, tagId: tag.id})),
  );
  const screenshots = locations.flatMap(({id}, index) =>
    locationSeeds[index].imageExtensions.map((extension, imageIndex) =>
      buildScreenshot(id, {
        filePath: `screenshots/${id}-${imageIndex}.${extension}`,
      }),
    ),
  );
  const portalLinks = worlds.flatMap(({id}, index) =>
    buildLinks(
      locations.filter(({worldId}) => worldId === id),
      worldSeeds[index].maxLinkCount,
    ),
  );
  return buildDatabase({
    worlds,
    locations,
    tags,
    locationTags,
    screenshots: assignIds('screenshot', screenshots),
    portalLinks: assignIds('link', portalLinks),
    playerPositions: worldSeeds.flatMap(({position}, index) =>
      position
        ? [buildPlayerPosition({worldId: worlds[index].id, ...position})]
        : [],
    ),
    settings: {...DEFAULT_SETTINGS, voice},
  });
}

/** Generates a database that satisfies every limit and reference of the data model. */
export const databaseArbitrary = fc
  .record({
    worldSeeds: fc.uniqueArray(worldSeed, {
      minLength: 1,
      maxLength: 2,
      selector: seed => seed.idIndex,
    }),
    worldNames: createUniqueTexts(WORLD_NAMES, 2, 2),
    locationSeeds: fc.uniqueArray(locationSeed, {
      selector: seed => seed.idIndex,
    }),
    voice: fc.boolean(),
  })
  .map(buildFromSeeds);
