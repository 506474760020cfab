import {databaseSchema} from '@/models/database';

import {importLocations} from './importLocations';
import {
  buildDatabase,
  buildLocation,
  buildTag,
  CHANGE_CONTEXT,
  WORLD_ID,
} from '../../../test/builders';
import {previewText} from '../../../test/importHelpers';

const database = buildDatabase({
  locations: [buildLocation()],
  tags: [buildTag({label: 'Loot'})],
});
const {validRows} = previewText(
  'name,x,z,tags\nTemple,1,2,loot;LOOT;danger\nFort,3,4,Danger',
);
const changes = importLocations(
  database,
  {worldId: WORLD_ID, rows: validRows},
  CHANGE_CONTEXT,
);

test('appends the rows to the existing locations', () => {
  expect(changes.locations.map(({name}) => name)).toEqual([
    'Home',
    'Temple',
    'Fort',
  ]);
});

test('creates records with exactly the fields of the data model', () => {
  const nextDatabase = {...database, ...changes};

  expect(databaseSchema.parse(nextDatabase)).toEqual(nextDatabase);
});

test('reuses tags regardless of case', () => {
  expect(changes.tags.map(({label}) => label)).toEqual(['Loot', 'danger']);
});

test('links each location to each of its tags once', () => {
  const [, temple, fort] = changes.locations;
  const [loot, danger] = changes.tags;

  expect(changes.locationTags).toEqual([
    {locationId: temple.id, tagId: loot.id},
    {locationId: temple.id, tagId: danger.id},
    {locationId: fort.id, tagId: danger.id},
  ]);
});
