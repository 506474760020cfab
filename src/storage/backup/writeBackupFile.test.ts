import {randomBytes} from 'node:crypto';

import {buildBackup} from '@/domain/backup/buildBackup';

import {RESERVED_BYTE_COUNT} from './transfer';
import {writeBackupFile} from './writeBackupFile';
import {CHANGE_TIMESTAMP, TIMESTAMP} from '../../../test/builders';
import {buildFullDatabase} from '../../../test/storage/buildFullDatabase';
import {
  createDevice,
  createTransferOptions,
  readText,
} from '../../../test/storage/device';

const DATABASE = buildFullDatabase();
const BACKUP = buildBackup(DATABASE, null, TIMESTAMP);
const [{filePath: IMAGE_PATH, ...SCREENSHOT_FIELDS}] = DATABASE.screenshots;
const LARGE_IMAGE = randomBytes(2_000_000).toString('base64');

let services;
let fileSystem;

function writeBackup(backup = BACKUP, options = createTransferOptions()) {
  return writeBackupFile(fileSystem, backup, options);
}

async function readJson({filePath}) {
  return JSON.parse(await readText(services, filePath));
}

beforeEach(async () => {
  services = await createDevice(DATABASE);
  fileSystem = services.fileSystem;
  await fileSystem.writeBase64(`/documents/${IMAGE_PATH}`, LARGE_IMAGE);
});

test('writes one JSON document with each image as base64', async () => {
  expect(await readJson(await writeBackup())).toEqual({
    ...BACKUP,
    format: 'coordkeeper-backup',
    version: 1,
    screenshots: [
      {...SCREENSHOT_FIELDS, mime: 'image/png', base64: LARGE_IMAGE},
    ],
  });
});

test('names the file by scope and time only', async () => {
  const {fileName} = await writeBackup();

  expect(fileName).toMatch(/^wayblock-full-2026-01-0\d-\d+\.json$/);
});

test('leaves out and counts a screenshot whose image is missing', async () => {
  await fileSystem.deletePath(`/documents/${IMAGE_PATH}`);

  const file = await writeBackup();

  expect(file.missingImageCount).toBe(1);
  expect((await readJson(file)).screenshots).toEqual([]);
});

test('deletes the previous backup file', async () => {
  await writeBackup();

  const {fileName} = await writeBackup({
    ...BACKUP,
    createdAt: CHANGE_TIMESTAMP,
  });

  expect(await fileSystem.listFileNames('/cache/backups')).toEqual([fileName]);
});

test('reports increasing progress up to 1', async () => {
  const options = createTransferOptions();

  await writeBackup(BACKUP, options);

  const fractions = options.onProgress.mock.calls.flat();
  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
  expect(fractions.at(-1)).toBe(1);
});

test('checks the free space before writing', async () => {
  fileSystem.getFreeByteCount = async () => RESERVED_BYTE_COUNT + 2_000_000;
  const appendSpy = jest.spyOn(fileSystem, 'appendBase64');

  await expect(writeBackup()).rejects.toMatchObject({
    failure: {kind: 'insufficientSpace'},
  });
  expect(appendSpy).not.toHaveBeenCalled();
});

test('leaves no file when it is aborted', async () => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: fraction => fraction > 0.3 && controller.abort(),
  };

  await expect(writeBackup(BACKUP, options)).rejects.toThrow('aborted');
  expect(await fileSystem.listFileNames('/cache/backups')).toEqual([]);
});

test('refuses to write a backup that would not restore', async () => {
  await expect(writeBackup({...BACKUP, tags: []})).rejects.toMatchObject({
    failure: {kind: 'invalidReference'},
  });
});
