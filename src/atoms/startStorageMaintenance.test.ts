import {createShareCopies} from '@/storage/createShareCopies';
import {listScreenshotFiles} from '@/storage/screenshotFiles';
import {listSnapshotRevisions, readSnapshot} from '@/storage/snapshots';

import {writeBackupAtom} from './backups';
import {databaseAtom} from './database';
import {deleteLocationAtom, undoToastAtom} from './deleteLocation';
import {savePlayerPositionAtom} from './playerPosition';
import {openStagingAtom} from './screenshotFiles';
import {updateSettingsAtom} from './settings';
import {deleteWorldAtom} from './worlds';
import {buildPlayerPosition, WORLD_ID} from '../../test/builders';
import {buildFullDatabase} from '../../test/storage/buildFullDatabase';
import {
  createDevice,
  createTransferOptions,
  launchStore,
  waitForMaintenance,
} from '../../test/storage/device';

const DATABASE = buildFullDatabase();
const [SCREENSHOT] = DATABASE.screenshots;

let services;
let fileSystem;
let store;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createDevice(DATABASE);
  fileSystem = services.fileSystem;
  store = await launchStore(services);
  await waitForMaintenance();
});

describe('snapshots', () => {
  test('a change is written after a delay, not during the transaction', async () => {
    store.set(updateSettingsAtom, {voice: false});
    await jest.advanceTimersByTimeAsync(0);
    expect(await listSnapshotRevisions(fileSystem)).toEqual([1]);

    await waitForMaintenance();

    expect((await readSnapshot(fileSystem, 2)).database).toEqual(
      store.get(databaseAtom),
    );
  });

  test('changes in quick succession share one snapshot', async () => {
    store.set(updateSettingsAtom, {voice: false});
    store.set(updateSettingsAtom, {vibrate: false});
    await waitForMaintenance();

    expect(await listSnapshotRevisions(fileSystem)).toEqual([3, 1]);
  });

  test('the newest two are kept', async () => {
    for (let arrivalRadius = 2; arrivalRadius <= 11; arrivalRadius += 1) {
      store.set(updateSettingsAtom, {arrivalRadius});
      await waitForMaintenance();
    }

    expect(await listSnapshotRevisions(fileSystem)).toEqual([11, 10]);
  });

  test('a position update writes none, even at the next launch', async () => {
    store.set(savePlayerPositionAtom, buildPlayerPosition({x: 5}));
    await waitForMaintenance();
    await launchStore(services);
    await waitForMaintenance();

    expect(await listSnapshotRevisions(fileSystem)).toEqual([1]);
  });

  test('one that was due when the app closed is written at the next launch', async () => {
    store.set(updateSettingsAtom, {voice: false});
    await launchStore(services);
    await waitForMaintenance();

    expect(await listSnapshotRevisions(fileSystem)).toEqual([2, 1]);
  });
});

describe('cleanup', () => {
  test('deletes the images of a deleted world', async () => {
    store.set(deleteWorldAtom, WORLD_ID);
    await waitForMaintenance();

    expect(await listScreenshotFiles(fileSystem)).toEqual([]);
  });

  test('keeps an image until a snapshot without it exists', async () => {
    jest
      .spyOn(fileSystem, 'appendBase64')
      .mockRejectedValue(new Error('ENOSPC'));
    store.set(deleteWorldAtom, WORLD_ID);
    await waitForMaintenance();

    expect(await listScreenshotFiles(fileSystem)).toEqual([
      SCREENSHOT.filePath,
    ]);
  });

  test('keeps an image that loses its record while a snapshot with it is being written', async () => {
    jest
      .spyOn(fileSystem, 'createDirectory')
      .mockImplementationOnce(async () => store.set(deleteWorldAtom, WORLD_ID));
    store.set(updateSettingsAtom, {voice: false});
    await waitForMaintenance();

    expect(store.get(databaseAtom).screenshots).toEqual([]);
    expect(await listScreenshotFiles(fileSystem)).toEqual([
      SCREENSHOT.filePath,
    ]);
  });

  test('keeps an image for as long as Undo is offered', async () => {
    store.set(deleteLocationAtom, SCREENSHOT.locationId);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await listScreenshotFiles(fileSystem)).toEqual([
      SCREENSHOT.filePath,
    ]);
  });

  test('deletes an image once Undo is no longer offered', async () => {
    store.set(deleteLocationAtom, SCREENSHOT.locationId);
    await waitForMaintenance();

    store.set(undoToastAtom, null);
    await waitForMaintenance();

    expect(await listScreenshotFiles(fileSystem)).toEqual([]);
  });

  test('keeps a staged image that has no record yet', async () => {
    const filePath = await store
      .set(openStagingAtom)
      .stageFile('image/png', path => fileSystem.writeBase64(path, 'AAAA'));
    store.set(updateSettingsAtom, {voice: false});
    await waitForMaintenance();

    expect(await listScreenshotFiles(fileSystem)).toContain(filePath);
  });

  test('deletes the backup file of the previous launch', async () => {
    const {filePath} = await store.set(
      writeBackupAtom,
      null,
      createTransferOptions(),
    );

    await launchStore(services);

    expect(await fileSystem.hasFile(filePath)).toBe(false);
  });

  test('deletes the share copies of the previous launch', async () => {
    const [copyPath] = await createShareCopies(fileSystem, [SCREENSHOT]);

    await launchStore(services);

    expect(await fileSystem.hasFile(copyPath)).toBe(false);
  });
});
