import {mkdir} from '@dr.pogodin/react-native-fs';

import {fileSystem} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/fakes/reactNativeFs'),
);

const FILE_PATH = `${fileSystem.documentDirectory}/file`;
const MISSING_PATH = `${fileSystem.documentDirectory}/missing`;

test('reads what was written and appended', async () => {
  await fileSystem.writeBase64(FILE_PATH, btoa('abc'));
  await fileSystem.appendBase64(FILE_PATH, btoa('de'));

  expect(await fileSystem.readBase64(FILE_PATH)).toBe(btoa('abcde'));
});

test('reads a byte range', async () => {
  await fileSystem.writeBase64(FILE_PATH, btoa('abcde'));

  const base64 = await fileSystem.readBase64(FILE_PATH, {offset: 1, length: 3});

  expect(base64).toBe(btoa('bcd'));
});

test('replaces the destination of a copy', async () => {
  const sourcePath = `${fileSystem.cacheDirectory}/source`;
  await fileSystem.writeBase64(sourcePath, btoa('new'));
  await fileSystem.writeBase64(FILE_PATH, btoa('old'));

  await fileSystem.copyFile(sourcePath, FILE_PATH);

  expect(await fileSystem.readBase64(FILE_PATH)).toBe(btoa('new'));
});

test('moves a file', async () => {
  await fileSystem.writeBase64(`${FILE_PATH}.partial`, btoa('abc'));

  await fileSystem.moveFile(`${FILE_PATH}.partial`, FILE_PATH);

  expect(await fileSystem.listFileNames(fileSystem.documentDirectory)).toEqual([
    'file',
  ]);
});

test('resolves when deleting a missing path', async () => {
  await expect(fileSystem.deletePath(MISSING_PATH)).resolves.toBeUndefined();
});

test('lists no files in a missing directory', async () => {
  expect(await fileSystem.listFileNames(MISSING_PATH)).toEqual([]);
});

test('excludes a created directory from iCloud backup', async () => {
  await fileSystem.createDirectory(MISSING_PATH);

  expect(mkdir).toHaveBeenCalledWith(MISSING_PATH, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('reports the free byte count', async () => {
  expect(await fileSystem.getFreeByteCount()).toBe(1000);
});

test('percent-encodes a file URI', () => {
  expect(fileSystem.getFileUri('/data/World #2.json')).toBe(
    'file:///data/World%20%232.json',
  );
});
