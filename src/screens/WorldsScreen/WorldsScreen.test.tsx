import {fireEvent, screen} from '@testing-library/react-native';

import {
  buildDatabase,
  buildLocation,
  buildScreenshot,
  buildWorld,
  createSequentialId,
} from '../../../test/builders';
import {getStoredDatabase, renderApp} from '../../../test/renderApp';
import {advanceTime, enterText, pressButton} from '../../../test/userActions';

async function submitNewWorld(name) {
  await pressButton('New world');
  await enterText('Name', name);
  await pressButton('Save');
}

test('shows the disclaimer', async () => {
  await renderApp();

  expect(
    screen.getByText(/not an official Minecraft product/),
  ).toBeOnTheScreen();
});

test('opening a world sets its lastUsedAt', async () => {
  const services = await renderApp(buildDatabase());

  await pressButton('Survival');

  expect(getStoredDatabase(services).worlds[0].lastUsedAt).toBe(
    new Date().toISOString(),
  );
});

test('a long press opens the actions of a world', async () => {
  await renderApp(buildDatabase());

  fireEvent(screen.getByRole('button', {name: 'Survival'}), 'longPress');

  expect(await screen.findByRole('button', {name: 'Rename'})).toBeOnTheScreen();
});

test('the delete confirmation counts what it removes', async () => {
  const location = buildLocation();
  await renderApp(
    buildDatabase({
      locations: [location, buildLocation()],
      screenshots: [buildScreenshot(location.id)],
    }),
  );

  await pressButton('Actions for Survival');
  await pressButton('Delete');

  expect(
    screen.getByText(/2 locations, 0 portal links and 1 screenshot\./),
  ).toBeOnTheScreen();
});

test('the delete confirmation of an empty world lists no counts', async () => {
  await renderApp(buildDatabase());

  await pressButton('Actions for Survival');
  await pressButton('Delete');

  expect(screen.getByText(/^This world has no locations/)).toBeOnTheScreen();
});

test('deletes a world after confirmation', async () => {
  const services = await renderApp(buildDatabase());

  await pressButton('Actions for Survival');
  await pressButton('Delete');
  await pressButton('Delete world');

  expect(getStoredDatabase(services).worlds).toEqual([]);
});

describe('world form', () => {
  test('renames only the selected world', async () => {
    const otherWorld = buildWorld({id: createSequentialId(), name: 'Creative'});
    const services = await renderApp(
      buildDatabase({worlds: [buildWorld(), otherWorld]}),
    );

    await pressButton('Actions for Survival');
    await pressButton('Rename');
    await enterText('Name', ' SURVIVAL ');
    await pressButton('Save');

    expect(getStoredDatabase(services).worlds.map(world => world.name)).toEqual(
      ['SURVIVAL', 'Creative'],
    );
  });

  test.each([
    ['  ', 'Give your world a name.'],
    ['x'.repeat(41), 'Keep the name to 40 characters.'],
    ['survival ', 'You already have a world with this name.'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await renderApp(buildDatabase());

    await submitNewWorld(name);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a double tap on Save creates one world', async () => {
    const services = await renderApp();
    await pressButton('New world');
    await enterText('Name', 'Survival');

    fireEvent.press(screen.getByRole('button', {name: 'Save'}));
    fireEvent.press(screen.getByRole('button', {name: 'Save'}));
    await advanceTime(0);

    expect(getStoredDatabase(services).worlds).toHaveLength(1);
  });

  test('asks before discarding a typed name', async () => {
    await renderApp();
    await pressButton('New world');
    await enterText('Name', 'Survival');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a failed write shows a toast and keeps the form filled', async () => {
    const services = await renderApp();
    jest.spyOn(services.keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('ENOSPC');
    });

    await submitNewWorld('Survival');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Survival');
  });
});
