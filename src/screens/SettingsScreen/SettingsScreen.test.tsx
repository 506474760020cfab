import {screen} from '@testing-library/react-native';

import {WRITE_FAILURE_MESSAGE} from '@/atoms/commitChanges';
import {DEFAULT_SETTINGS} from '@/models/settings';

import appManifest from '../../../package.json';
import {buildDatabase} from '../../../test/builders';
import {
  getStoredDatabase,
  renderApp,
  restartApp,
} from '../../../test/renderApp';
import {pressButton, pressControl} from '../../../test/userActions';

async function openSettings() {
  await pressButton('Menu');
  await pressButton(/^Settings/);
}

async function renderSettings(settings = {}) {
  const services = await renderApp(
    buildDatabase({settings: {...DEFAULT_SETTINGS, ...settings}}),
  );
  await openSettings();
  return services;
}

test('keeps the default travel mode after a restart', async () => {
  const services = await renderSettings();

  await pressControl('radio', 'Elytra');
  await restartApp(services);
  await openSettings();

  expect(screen.getByRole('radio', {name: 'Elytra'})).toBeChecked();
});

test.each([
  [/^Voice guidance/, {voice: false}],
  [/^Vibration/, {vibrate: false}],
  [/^Low-power mode/, {lowPower: true}],
])('the switch %s stores %j and nothing else', async (name, expectedChange) => {
  const services = await renderSettings();

  await pressControl('switch', name);

  expect(getStoredDatabase(services).settings).toEqual({
    ...DEFAULT_SETTINGS,
    ...expectedChange,
  });
});

test.each([
  ['Increase', 8, 9],
  ['Decrease', 8, 7],
  ['Increase', 64, 64],
  ['Decrease', 2, 2],
])(
  '%s at an arrival radius of %i stores %i',
  async (action, arrivalRadius, expectedRadius) => {
    const services = await renderSettings({arrivalRadius});

    await pressButton(`${action} arrival radius`);

    expect(getStoredDatabase(services).settings.arrivalRadius).toBe(
      expectedRadius,
    );
  },
);

test('a preset sets the arrival radius', async () => {
  await renderSettings();

  await pressControl('radio', '32');

  expect(screen.getByText('Within 32 blocks')).toBeOnTheScreen();
});

test('a failed write shows a toast and keeps the setting', async () => {
  const services = await renderSettings();
  jest.spyOn(services.keyValueStore, 'setString').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await pressControl('switch', /^Voice guidance/);

  expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: /^Voice guidance/})).toBeChecked();
});

test.each([
  ['the distance unit', 'Blocks'],
  ['the version', `Version ${appManifest.version}`],
  ['the disclaimer', /not an official Minecraft product/],
])('shows %s', async (_description, text) => {
  await renderSettings();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  ['Java', /Press F3/],
  ['Bedrock', /Turn on Show Coordinates/],
])('explains how to show coordinates in %s', async (edition, text) => {
  await renderSettings();

  await pressControl('radio', edition);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a license expands to its full text', async () => {
  await renderSettings();

  await pressButton(/^Open-source licenses/);
  await pressButton(/^pretendard/);

  expect(
    screen.getByText(/SIL OPEN FONT LICENSE Version 1.1/),
  ).toBeOnTheScreen();
});
