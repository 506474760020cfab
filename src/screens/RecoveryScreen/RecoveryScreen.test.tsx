import {screen} from '@testing-library/react-native';

import {listScreenshotFiles} from '@/storage/screenshotFiles';

import {renderApp, restartApp} from '../../../test/renderApp';
import {buildFullDatabase} from '../../../test/storage/buildFullDatabase';
import {
  createDevice,
  discardStore,
  getStoredValues,
} from '../../../test/storage/device';
import {advanceTime, pressButton} from '../../../test/userActions';

const SESSION_DURATION_MS = 60_000;
const UNREFERENCED_PATH = '/documents/screenshots/unreferenced.png';

let services;

async function discardStoreAfterSession() {
  await renderApp(undefined, services);
  await advanceTime(SESSION_DURATION_MS);
  discardStore(services);
}

beforeEach(async () => {
  services = await createDevice(buildFullDatabase());
});

test('tells the player about a recovery, then shows the worlds', async () => {
  await discardStoreAfterSession();

  await restartApp(services);
  expect(
    screen.getByText(/1 world, 3 locations and 1 screenshot/),
  ).toBeOnTheScreen();
  await pressButton('Continue');

  expect(screen.getByRole('button', {name: 'Survival'})).toBeOnTheScreen();
});

test('a recovery that fails on a full disk can be repeated', async () => {
  await discardStoreAfterSession();
  jest.spyOn(services.keyValueStore, 'setString').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await restartApp(services);
  expect(screen.getByText('This phone’s storage is full')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('Your worlds were recovered')).toBeOnTheScreen();
});

test.each([
  ['Your worlds couldn’t be opened', '{'],
  ['Update Wayblock to open your worlds', '{"formatVersion":2}'],
])('changes no key or image while it shows %p', async (title, manifest) => {
  services.keyValueStore.setString('manifest', manifest);
  const valuesBefore = getStoredValues(services);

  await renderApp(undefined, services);
  await advanceTime(SESSION_DURATION_MS);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(getStoredValues(services)).toEqual(valuesBefore);
  expect(await listScreenshotFiles(services.fileSystem)).toHaveLength(1);
});

test('starting over from unreadable data leads to an empty app', async () => {
  services.keyValueStore.setString('manifest', '{');
  await renderApp(undefined, services);

  await pressButton('Start over');
  await pressButton('Erase and start over');

  expect(screen.getByText('Create your first world')).toBeOnTheScreen();
});

describe('an image that a recovery left unreferenced', () => {
  beforeEach(async () => {
    await discardStoreAfterSession();
    await services.fileSystem.writeBase64(UNREFERENCED_PATH, 'AAAA');
    await restartApp(services);
    for (const buttonName of [
      'Continue',
      'Menu',
      'Backups',
      'Recovered screenshots',
    ]) {
      await pressButton(buttonName);
    }
  });

  test('can be shared from Backups', async () => {
    await pressButton('Share');

    const [[copyPath]] = services.shareSheet.shareFiles.mock.lastCall;
    expect(await services.fileSystem.readBase64(copyPath)).toBe('AAAA');
  });

  test('can be deleted from Backups', async () => {
    await pressButton('Delete');
    await pressButton('Delete screenshots');

    expect(await services.fileSystem.hasFile(UNREFERENCED_PATH)).toBe(false);
    expect(await listScreenshotFiles(services.fileSystem)).toHaveLength(1);
  });
});
