import {EMPTY_DATABASE} from '@/models/database';

import {deleteLocation, prepareDeletion} from './deleteLocation';
import {getLocationTags, setLocationTags} from './locationTags';
import {linkPortals} from './portalLinks';
import {restoreLocations} from './restoreLocations';
import {CHANGE_CONTEXT} from '../../../test/builders';
import {
  getLinkedNames,
  getUpdatedNames,
  homePortal,
  homeScreenshot,
  hub,
  PORTAL_WORLD,
  safeTag,
  spawnTag,
  swampPortal,
} from '../../../test/portalWorld';

const homeTrip = {targetLocationId: homePortal.id, travelMode: 'boat'};

/** `undoDeletions` takes the database as it is at the time of the undo. */
function deleteLocations(locations, initialDatabase = PORTAL_WORLD) {
  let database = initialDatabase;
  const deletions = [];
  for (const {id} of locations) {
    const deletion = prepareDeletion(database, id);
    deletions.push(deletion);
    database = {
      ...database,
      ...deleteLocation(database, deletion, CHANGE_CONTEXT),
    };
  }
  return {
    database,
    undoDeletions: (current = database) => ({
      ...current,
      ...restoreLocations(current, deletions, CHANGE_CONTEXT),
    }),
  };
}

test('restores an unlinked location unchanged, at its index', () => {
  expect(deleteLocations([swampPortal]).undoDeletions()).toEqual(PORTAL_WORLD);
});

test('restores the tags with their ids', () => {
  const restored = deleteLocations([homePortal]).undoDeletions();

  expect(getLocationTags(restored, homePortal.id)).toEqual([spawnTag, safeTag]);
});

test('restores the screenshots', () => {
  const restored = deleteLocations([homePortal]).undoDeletions();

  expect(restored.screenshots).toEqual([homeScreenshot]);
});

test.each([
  ['one end', [homePortal]],
  ['both ends, Overworld first', [homePortal, hub]],
  ['both ends, Nether first', [hub, homePortal]],
])('restores the link after deleting %s', (_description, locations) => {
  const restored = deleteLocations(locations).undoDeletions();

  expect(getLinkedNames(restored)).toEqual([['Home portal', 'Hub']]);
});

test('restores the trip to the location', () => {
  const database = {...PORTAL_WORLD, activeTrip: homeTrip};

  const restored = deleteLocations([homePortal], database).undoDeletions();

  expect(restored.activeTrip).toBe(homeTrip);
});

test('keeps a trip that started after the deletion', () => {
  const {database, undoDeletions} = deleteLocations([homePortal], {
    ...PORTAL_WORLD,
    activeTrip: homeTrip,
  });
  const activeTrip = {targetLocationId: hub.id};

  expect(undoDeletions({...database, activeTrip}).activeTrip).toBe(activeTrip);
});

test('reuses a tag that was created again after the deletion', () => {
  const {database, undoDeletions} = deleteLocations([homePortal]);

  const {tags} = undoDeletions(
    setLocationTags(database, swampPortal, ['SPAWN'], CHANGE_CONTEXT),
  );

  expect(tags.map(tag => tag.label)).toEqual(['Safe', 'SPAWN']);
});

test('adds no second link to a partner that was linked again', () => {
  const {database, undoDeletions} = deleteLocations([homePortal]);

  const restored = undoDeletions(
    linkPortals(database, swampPortal, hub, CHANGE_CONTEXT),
  );

  expect(getLinkedNames(restored)).toEqual([['Swamp portal', 'Hub']]);
});

test.each([
  ['was deleted', []],
  ['is no longer a portal', [{...hub, category: 'base'}]],
  ['changed dimension', [{...hub, dimension: 'overworld'}]],
])('restores no link to a partner that %s', (_description, locations) => {
  const {database, undoDeletions} = deleteLocations([homePortal]);

  expect(undoDeletions({...database, locations}).portalLinks).toEqual([]);
});

test('updates a location that returns without its link', () => {
  const {database, undoDeletions} = deleteLocations([homePortal]);

  const restored = undoDeletions({...database, locations: []});

  expect(getUpdatedNames(restored)).toEqual(['Home portal']);
});

test('restores nothing into a deleted world', () => {
  const {undoDeletions} = deleteLocations([homePortal]);

  expect(undoDeletions(EMPTY_DATABASE)).toEqual(EMPTY_DATABASE);
});

test('skips a location that a backup has restored since', () => {
  const {undoDeletions} = deleteLocations([homePortal]);

  expect(undoDeletions(PORTAL_WORLD)).toEqual(PORTAL_WORLD);
});
