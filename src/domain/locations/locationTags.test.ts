import {
  getLocationTags,
  listTagSuggestions,
  setLocationTags,
} from './locationTags';
import {
  CHANGE_CONTEXT,
  createSequentialId,
  WORLD_ID,
} from '../../../test/builders';
import {
  homePortal,
  hub,
  PORTAL_WORLD,
  safeTag,
} from '../../../test/portalWorld';

function setHomeTags(labels) {
  return setLocationTags(PORTAL_WORLD, homePortal, labels, CHANGE_CONTEXT);
}

test('stores the labels in the given order', () => {
  const tags = getLocationTags(setHomeTags(['loot', 'Safe']), homePortal.id);

  expect(tags.map(tag => tag.label)).toEqual(['loot', 'Safe']);
});

test('leaves the tags of other locations unchanged', () => {
  expect(getLocationTags(setHomeTags([]), hub.id)).toEqual([safeTag]);
});

test('removes only the tags that lose their last location', () => {
  expect(setHomeTags([]).tags).toEqual([safeTag]);
});

test('suggests the most used tag first', () => {
  expect(listTagSuggestions(PORTAL_WORLD, WORLD_ID)).toEqual(['Safe', 'spawn']);
});

test('suggests no tag of another world', () => {
  expect(listTagSuggestions(PORTAL_WORLD, createSequentialId())).toEqual([]);
});
