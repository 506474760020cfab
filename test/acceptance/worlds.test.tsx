import {screen} from '@testing-library/react-native';

import {renderApp} from '../renderApp';
import {enterText, pressButton, pressControl} from '../userActions';

test('check 1: a fresh install invites the player to create a world', async () => {
  await renderApp();

  expect(screen.getByText('Create your first world')).toBeOnTheScreen();
});

test('check 2: a new Java world appears with 0 locations', async () => {
  await renderApp();

  await pressButton('New world');
  await enterText('Name', 'Survival');
  await pressControl('radio', /Java/);
  await pressButton('Save');

  expect(screen.getByRole('button', {name: 'Survival'})).toHaveTextContent(
    /Java.*0 locations/,
  );
});
