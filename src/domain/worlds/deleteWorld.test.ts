import {EMPTY_DATABASE} from '@/models/database';

import {deleteWorld} from './deleteWorld';
import {
  buildDatabase,
  buildPlayerPosition,
  buildPortalLink,
  buildPortalPair,
  buildScreenshot,
  buildTag,
  createSequentialId,
  WORLD_ID,
} from '../../../test/builders';

const pair = buildPortalPair();
const tag = buildTag();
const database = buildDatabase({
  locations: [pair.overworld, pair.nether],
  tags: [tag],
  locationTags: [{locationId: pair.overworld.id, tagId: tag.id}],
  screenshots: [buildScreenshot(pair.nether.id)],
  portalLinks: [buildPortalLink(pair)],
  playerPositions: [buildPlayerPosition()],
  activeTrip: {
    targetLocationId: pair.nether.id,
    travelMode: 'walk',
    selectedRouteId: null,
  },
});

test('leaves no record of the deleted world', () => {
  expect({...database, ...deleteWorld(database, WORLD_ID)}).toEqual(
    EMPTY_DATABASE,
  );
});

test('keeps every record of other worlds', () => {
  expect({...database, ...deleteWorld(database, createSequentialId())}).toEqual(
    database,
  );
});
