import {EMPTY_DATABASE} from '@/models/database';

import {deleteWorld} from './deleteWorld';
import {createSequentialId, WORLD_ID} from '../../../test/builders';
import {buildFullDatabase} from '../../../test/storage/buildFullDatabase';

const records = buildFullDatabase();
const database = {
  ...records,
  activeTrip: {targetLocationId: records.locations[0].id},
};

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
