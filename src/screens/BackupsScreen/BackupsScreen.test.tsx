import {screen} from '@testing-library/react-native';

import {WRITE_FAILURE_MESSAGE} from '@/atoms/commitChanges';
import {EMPTY_DATABASE} from '@/models/database';
import {listScreenshotFiles} from '@/storage/screenshotFiles';

import {
  buildLocation,
  CHANGE_TIMESTAMP,
  WORLD_ID,
} from '../../../test/builders';
import {getStoredDatabase, renderApp} from '../../../test/renderApp';
import {buildFullDatabase} from '../../../test/storage/buildFullDatabase';
import {
  createBackupText,
  createDevice,
  offerDocument,
  readText,
} from '../../../test/storage/device';
import {advanceTime, pressButton} from '../../../test/userActions';

const DATABASE = buildFullDatabase();
const [PORTAL, PARTNER, HOME] = DATABASE.locations;
const BACKUP_DATABASE = {
  ...DATABASE,
  locations: [
    PORTAL,
    PARTNER,
    {...HOME, x: 9, updatedAt: CHANGE_TIMESTAMP},
    buildLocation({name: 'Mine'}),
  ],
};

let services;

async function openBackups(database = DATABASE) {
  services = await renderApp(undefined, await createDevice(database));
  await pressButton('Menu');
  await pressButton('Backups');
}

async function openContents(worldId = null) {
  await openBackups();
  const source = await createDevice(BACKUP_DATABASE);
  await offerDocument(services, await createBackupText(source, worldId));
  await pressButton('Restore');
}

function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

describe('backing up', () => {
  test('offers only Restore when there is no world', async () => {
    await openBackups(EMPTY_DATABASE);

    expectText('Nothing to back up yet');
    expect(screen.queryByRole('button', {name: 'Full backup'})).toBeNull();
  });

  test('shows when a backup was last saved', async () => {
    await openBackups();
    expectText('No backup saved yet');

    await pressButton('Full backup');
    await pressButton('Done');

    expectText('Last saved just now');
  });

  test('hands a backup of the picked world to the save dialog', async () => {
    await openBackups();

    await pressButton('World backup');
    await pressButton('Survival');

    const [filePath] = services.documentPicker.saveDocument.mock.lastCall;
    expect(JSON.parse(await readText(services, filePath))).toMatchObject({
      scope: 'world',
      worlds: DATABASE.worlds,
    });
  });

  test.each([
    ['completed', 'Backup saved', true],
    ['unconfirmed', 'Check that it arrived', false],
    ['cancelled', 'Your backup is ready', false],
  ])(
    'a share that is %s shows %p and counts as saved: %p',
    async (outcome, title, isSaved) => {
      await openBackups();
      services.documentPicker.saveDocument.mockResolvedValue(false);
      services.shareSheet.shareFiles.mockResolvedValue(outcome);

      await pressButton('Full backup');
      await pressButton('Share');

      expectText(title);
      expect(getStoredDatabase(services).lastBackupAt !== null).toBe(isSaved);
    },
  );

  test('a failed save can be repeated', async () => {
    await openBackups();
    services.documentPicker.saveDocument.mockRejectedValueOnce(
      new Error('EIO'),
    );
    await pressButton('Full backup');
    expectText('Couldn’t save it there');

    await pressButton('Save file');

    expectText('Backup saved');
  });

  test('says how much storage to free up', async () => {
    await openBackups();
    services.fileSystem.getFreeByteCount = async () => 1_500_000;

    await pressButton('Full backup');

    expectText('Free up 4 MB on this phone and try again.');
  });

  test('Cancel stops the backup before the save dialog', async () => {
    await openBackups();
    jest
      .spyOn(services.fileSystem, 'appendBase64')
      .mockImplementationOnce(
        () => new Promise(resolve => setTimeout(resolve, 500)),
      );
    await pressButton('Full backup');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();

    await pressButton('Cancel');
    await advanceTime(500);

    expectText('No backup saved yet');
    expect(services.documentPicker.saveDocument).not.toHaveBeenCalled();
  });
});

describe('restoring', () => {
  test('returns to the overview when the picker is cancelled', async () => {
    await openBackups();

    await pressButton('Restore');

    expectText('No backup saved yet');
  });

  test('explains a file that the picker cannot copy', async () => {
    await openBackups();
    services.documentPicker.pickDocument.mockRejectedValue(new Error('EIO'));

    await pressButton('Restore');

    expectText('Couldn’t read that file');
  });

  test('shows the contents before changing anything', async () => {
    await openContents();

    expect(screen.getByLabelText('Locations: 4')).toBeOnTheScreen();
    expect(getStoredDatabase(services)).toEqual(DATABASE);
  });

  test('opens a document from Import without picking it again', async () => {
    services = await renderApp(undefined, await createDevice(DATABASE));
    await offerDocument(services, await createBackupText(services));

    for (const buttonName of [
      'Menu',
      'Import',
      /^Choose a file/,
      'Restore instead',
    ]) {
      await pressButton(buttonName);
    }

    expectText('Replace all');
    expect(services.documentPicker.pickDocument).toHaveBeenCalledTimes(1);
  });

  test('Back returns from the contents to the overview', async () => {
    await openContents();

    await pressButton('Back');

    expectText('No backup saved yet');
  });

  test('Back deletes the images that were read', async () => {
    await openContents();

    await pressButton('Back');

    expect(await listScreenshotFiles(services.fileSystem)).toEqual([
      DATABASE.screenshots[0].filePath,
    ]);
  });

  test('Replace all says what it removes, then replaces it', async () => {
    await openContents();

    await pressButton('Replace all');
    expectText(/removes the 1 world, 3 locations and 1 screenshot/);
    await pressButton('Replace everything');

    expect(getStoredDatabase(services).locations).toEqual(
      BACKUP_DATABASE.locations,
    );
  });

  test('Merge counts the added and replaced locations', async () => {
    await openContents();

    await pressButton('Merge');
    expectText(/1 location will be added, and 1 replaced/);
    await pressButton('Merge backup');

    expectText('1 location added, 1 replaced.');
  });

  test('Merge says when it changes no location', async () => {
    await openBackups();
    await offerDocument(services, await createBackupText(services));
    await pressButton('Restore');

    await pressButton('Merge');

    expectText(/^No locations will be added or replaced/);
  });

  test('Add as new world reports the name that it gave', async () => {
    await openContents(WORLD_ID);

    await pressButton('Add as new world');

    expectText('Survival (2) was added with 4 locations.');
  });

  test('a restore that fails on a full disk can be repeated', async () => {
    await openContents(WORLD_ID);
    jest
      .spyOn(services.keyValueStore, 'setString')
      .mockImplementationOnce(() => {
        throw new Error('ENOSPC');
      });
    await pressButton('Add as new world');
    expectText(WRITE_FAILURE_MESSAGE);

    await pressButton('Add as new world');

    expectText('Backup restored');
  });

  test('Back after a restore skips the screens of a world', async () => {
    services = await renderApp(undefined, await createDevice(DATABASE));
    await offerDocument(
      services,
      await createBackupText(await createDevice(EMPTY_DATABASE)),
    );
    for (const buttonName of [
      'Survival',
      'Menu',
      'Back up',
      'Done',
      'Restore',
      'Replace all',
      'Replace everything',
    ]) {
      await pressButton(buttonName);
    }

    await pressButton('Back');

    expectText('Create your first world');
  });
});
