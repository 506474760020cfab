import {screen} from '@testing-library/react-native';

import {getLocationTags} from '@/domain/locations/locationTags';

import {buildDatabase, buildLocation, buildTag} from '../builders';
import {getStoredDatabase, renderApp} from '../renderApp';
import {offerDocument, readText} from '../storage/device';
import {pressButton} from '../userActions';

const TAGS = [buildTag({label: 'loot'}), buildTag({label: 'trading'})];
const LOCATIONS = ['Home', 'Mine', 'Village', 'Temple', 'Farm'].map(
  (name, index) => buildLocation({name, x: index * 100}),
);
const DATABASE = buildDatabase({
  locations: LOCATIONS,
  tags: TAGS,
  locationTags: LOCATIONS.map(({id}, index) => ({
    locationId: id,
    tagId: TAGS[index % 2].id,
  })),
});

function listTaggedLocations(database) {
  return database.locations.map(({id, name, x}) => ({
    name,
    x,
    tagLabels: getLocationTags(database, id).map(tag => tag.label),
  }));
}

async function openRestore() {
  await pressButton('Menu');
  await pressButton('Backups');
  await pressButton('Restore');
}

test('check 9: a deleted world returns from its backup with all 5 locations and their tags', async () => {
  const services = await renderApp(DATABASE);
  await pressButton('Actions for Survival');
  await pressButton('Back up');
  const [savedPath] = services.documentPicker.saveDocument.mock.lastCall;
  await offerDocument(services, await readText(services, savedPath));
  await pressButton('Back');
  await pressButton('Actions for Survival');
  await pressButton('Delete');
  await pressButton('Delete world');
  expect(getStoredDatabase(services).locations).toEqual([]);

  await openRestore();
  await pressButton('Add as new world');
  await pressButton('See your worlds');

  expect(screen.getByRole('button', {name: 'Survival'})).toHaveTextContent(
    /5 locations/,
  );
  expect(listTaggedLocations(getStoredDatabase(services))).toEqual(
    listTaggedLocations(DATABASE),
  );
});

test('check 10: a corrupt file shows an error and changes nothing', async () => {
  const services = await renderApp(DATABASE);
  await offerDocument(
    services,
    '{"format":"coordkeeper-backup","version":1,"worlds":[{]}',
  );

  await openRestore();

  expect(screen.getByText('This backup is damaged')).toBeOnTheScreen();
  expect(getStoredDatabase(services)).toEqual(DATABASE);
});
