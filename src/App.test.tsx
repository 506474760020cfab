import {screen} from '@testing-library/react-native';

import {buildDatabase} from '../test/builders';
import {renderApp} from '../test/renderApp';
import {pressButton} from '../test/userActions';

test('an unexpected error offers a way back to the worlds', async () => {
  const services = await renderApp(buildDatabase());
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  services.wakeLock.acquireLock.mockImplementation(() => {
    throw new Error('Unexpected');
  });
  await pressButton('Menu');
  await pressButton('Backups');
  await pressButton('Full backup');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Back to Worlds');

  expect(screen.getByRole('button', {name: 'Survival'})).toBeOnTheScreen();
});
