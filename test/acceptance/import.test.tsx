import {screen} from '@testing-library/react-native';

import {chooseImportFile, openImport} from '../importActions';
import {getStoredDatabase} from '../renderApp';
import {pressButton} from '../userActions';

const CSV = `name,x,y,z
Desert temple,-1204,68,880
Gold farm,12,128,-40
Witch hut,abc,64,310
Snow village,2210,70,-3105`;

test('check 8: a CSV with a non-numeric X reports "3 added, 1 skipped" and the reason', async () => {
  const services = await openImport();

  await chooseImportFile(services, CSV);
  await pressButton('Preview');
  await pressButton('Add 3 locations');

  expect(screen.getByText('3 added, 1 skipped')).toBeOnTheScreen();
  expect(screen.getByText('Row 4 · Witch hut')).toBeOnTheScreen();
  expect(
    screen.getByText('X is “abc”, which isn’t a number'),
  ).toBeOnTheScreen();
  expect(getStoredDatabase(services).locations).toMatchObject([
    {name: 'Desert temple', x: -1204, y: 68, z: 880},
    {name: 'Gold farm', x: 12, y: 128, z: -40},
    {name: 'Snow village', x: 2210, y: 70, z: -3105},
  ]);
});
