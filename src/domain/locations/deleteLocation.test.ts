import {deleteLocation, prepareDeletion} from './deleteLocation';
import {CHANGE_CONTEXT, createSequentialId} from '../../../test/builders';
import {
  getUpdatedNames,
  homePortal,
  PORTAL_WORLD,
  safeTag,
} from '../../../test/portalWorld';

function deleteHomePortal(database) {
  const deletion = prepareDeletion(database, homePortal.id);
  return {...database, ...deleteLocation(database, deletion, CHANGE_CONTEXT)};
}

test('leaves no tag link, portal link, screenshot or trip that references the location', () => {
  const activeTrip = {targetLocationId: homePortal.id};

  const database = deleteHomePortal({...PORTAL_WORLD, activeTrip});

  expect(JSON.stringify(database)).not.toContain(homePortal.id);
});

test('removes the tags that no other location uses', () => {
  expect(deleteHomePortal(PORTAL_WORLD).tags).toEqual([safeTag]);
});

test('updates the partner that loses its link', () => {
  expect(getUpdatedNames(deleteHomePortal(PORTAL_WORLD))).toEqual(['Hub']);
});

test('prepares no deletion for an unknown id', () => {
  expect(prepareDeletion(PORTAL_WORLD, createSequentialId())).toBeNull();
});
