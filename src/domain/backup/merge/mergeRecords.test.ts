import {countMergedLocations, mergeRecords} from './mergeRecords';
import {
  buildLocation,
  buildPlayerPosition,
  buildPortalLink,
  buildPortalPair,
  buildScreenshot,
  buildTag,
  buildWorld,
  CHANGE_TIMESTAMP,
  createSequentialId,
} from '../../../../test/builders';
import {buildFullDatabase} from '../../../../test/storage/buildFullDatabase';

const DATABASE = buildFullDatabase();
const [PORTAL, PARTNER, HOME] = DATABASE.locations;

/** Both sides start from `DATABASE`. */
function mergeSides({device = {}, backup = {}}) {
  return mergeRecords(
    {...DATABASE, ...device},
    {...DATABASE, ...backup},
    createSequentialId,
  );
}

function editRecord(record, fields = {}) {
  return {...record, ...fields, updatedAt: CHANGE_TIMESTAMP};
}

function buildTagging(location, ...tags) {
  return {
    tags,
    locationTags: tags.map(tag => ({locationId: location.id, tagId: tag.id})),
  };
}

describe.each(['device', 'backup'])(
  'when the %s has the newer record',
  side => {
    test.each([
      ['world', {worlds: [editRecord(buildWorld(), {name: 'Renamed'})]}],
      ['location', {locations: [PORTAL, PARTNER, editRecord(HOME, {x: 9})]}],
      [
        'position',
        {playerPositions: [editRecord(buildPlayerPosition(), {x: 9})]},
      ],
    ])('its %s wins', (_entity, changes) => {
      expect(mergeSides({[side]: changes})).toMatchObject(changes);
    });

    test.each([
      ['tags', buildTagging(PORTAL, buildTag({label: 'travel'}))],
      ['screenshots', {screenshots: [buildScreenshot(PORTAL.id)]}],
      ['removed link', {portalLinks: []}],
    ])('the location brings its %s', (_relation, changes) => {
      const locations = [editRecord(PORTAL), editRecord(PARTNER), HOME];

      expect(mergeSides({[side]: {locations, ...changes}})).toMatchObject(
        changes,
      );
    });
  },
);

test('the device wins when updatedAt is equal', () => {
  const {locations} = mergeSides({
    backup: {locations: [PORTAL, PARTNER, {...HOME, x: 9}]},
  });

  expect(locations).toEqual(DATABASE.locations);
});

test('a deleted portal returns with its tag, screenshot and link', () => {
  const {tags, locationTags, screenshots, portalLinks} = DATABASE;
  const device = {
    locations: [PARTNER, HOME],
    tags: [],
    locationTags: [],
    screenshots: [],
    portalLinks: [],
  };

  expect(mergeSides({device})).toMatchObject({
    tags,
    locationTags,
    screenshots,
    portalLinks,
  });
});

test('renames only the backup world whose name the device uses', () => {
  const worlds = ['Survival', 'Survival (2)'].map(name =>
    buildWorld({id: createSequentialId(), name}),
  );

  const result = mergeSides({backup: {worlds}});

  expect(result.worlds.map(({name}) => name)).toEqual([
    'Survival',
    'Survival (3)',
    'Survival (2)',
  ]);
});

test('unifies tags by label, ignoring case', () => {
  const mine = buildLocation({name: 'Mine'});
  const tagging = buildTagging(
    mine,
    buildTag({label: 'MINING'}),
    buildTag({label: 'Mining'}),
  );

  const {tags, locationTags} = mergeSides({
    backup: {locations: [...DATABASE.locations, mine], ...tagging},
  });

  expect(tags).toEqual(DATABASE.tags);
  expect(locationTags).toEqual([
    ...DATABASE.locationTags,
    {locationId: mine.id, tagId: tags[0].id},
  ]);
});

test('keeps the link of the device when two links claim one portal', () => {
  const {nether} = buildPortalPair();
  const backup = {
    locations: [editRecord(PORTAL), nether],
    portalLinks: [buildPortalLink({overworld: PORTAL, nether})],
  };

  expect(mergeSides({backup}).portalLinks).toEqual(DATABASE.portalLinks);
});

test('drops a link whose location is no longer a portal', () => {
  const backup = {
    locations: [editRecord(PORTAL, {category: 'base'})],
    portalLinks: [],
  };

  expect(mergeSides({backup}).portalLinks).toEqual([]);
});

test('counts added and replaced locations', () => {
  const locations = [
    PORTAL,
    editRecord(HOME),
    buildLocation(),
    buildLocation(),
  ];

  expect(countMergedLocations(DATABASE, {...DATABASE, locations})).toEqual({
    addedCount: 2,
    replacedCount: 1,
  });
});
