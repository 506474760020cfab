// Every later release must open these files. Add fixtures for a new version; never edit these.
import {databaseAtom} from '@/atoms/database';
import {loadDatabase} from '@/storage/loadDatabase';

import {
  launchStore,
  offerDocument,
  readStoredData,
  restoreDocument,
  restoreOnNewDevice,
} from './device';
import {createFakeServices} from '../fakes/createFakeServices';
import {createMemoryKeyValueStore} from '../fakes/createMemoryKeyValueStore';
import fullBackup from '../fixtures/version1/fullBackup.json';
import minimalWorldBackup from '../fixtures/version1/minimalWorldBackup.json';
import snapshot from '../fixtures/version1/snapshot.json';
import storeValues from '../fixtures/version1/store.json';

const EXPECTED_DATABASE = snapshot.database;
const [{base64: IMAGE_BASE64}] = fullBackup.screenshots;

beforeEach(() => {
  jest.useFakeTimers();
});

test('loads a version 1 store', () => {
  const store = createMemoryKeyValueStore(new Map(Object.entries(storeValues)));

  expect(loadDatabase(store)).toMatchObject(EXPECTED_DATABASE);
});

test('recovers from a version 1 snapshot', async () => {
  const services = createFakeServices();
  const {writeBase64} = services.fileSystem;
  await writeBase64(
    '/documents/snapshots/snapshot.1.json',
    Buffer.from(JSON.stringify(snapshot)).toString('base64'),
  );
  await writeBase64(
    `/documents/${EXPECTED_DATABASE.screenshots[0].filePath}`,
    IMAGE_BASE64,
  );

  const store = await launchStore(services);

  expect(store.get(databaseAtom)).toMatchObject(EXPECTED_DATABASE);
});

test('restores a version 1 full backup', async () => {
  const services = await restoreOnNewDevice(JSON.stringify(fullBackup));

  expect(await readStoredData(services)).toMatchObject({
    ...EXPECTED_DATABASE,
    screenshots: [{width: 1, height: 1, base64: IMAGE_BASE64}],
    activeTrip: null,
    lastBackupAt: null,
  });
});

test('restores a version 1 world backup without any optional field', async () => {
  const services = createFakeServices();
  await offerDocument(services, JSON.stringify(minimalWorldBackup));

  await restoreDocument(await launchStore(services), 'addWorld');

  expect(await readStoredData(services)).toMatchObject({
    locations: EXPECTED_DATABASE.locations.map(({name, x, y, z}) => ({
      name,
      x,
      y,
      z,
    })),
    screenshots: [{extension: 'png', base64: IMAGE_BASE64}],
  });
});
