import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';

import {deleteTemporaryFiles} from './deleteTemporaryFiles';
import {fileSystem} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/fakes/reactNativeFs'),
);

const UUID = '3F2504E0-4F89-41D3-9A0C-0305E82C3301';

test.each([
  [
    'an Android picked image',
    `${CachesDirectoryPath}/rn_image_picker_lib_temp_${UUID}.png`,
  ],
  ['an Android capture', `${CachesDirectoryPath}/nitro_image_81726354.jpg`],
  ['an iOS picked image or capture', `${TemporaryDirectoryPath}${UUID}.jpg`],
])('deletes %s', async (_description, filePath) => {
  await fileSystem.writeBase64(filePath, '');

  await deleteTemporaryFiles();

  expect(await fileSystem.hasFile(filePath)).toBe(false);
});

test('deletes the directory of a picked document', async () => {
  const directory = `${CachesDirectoryPath}/${UUID}`;
  await fileSystem.createDirectory(directory);
  await fileSystem.writeBase64(`${directory}/document`, '');

  await deleteTemporaryFiles();

  expect(await fileSystem.hasFile(directory)).toBe(false);
});

test('keeps other cache entries', async () => {
  const directory = `${CachesDirectoryPath}/app.wayblock`;
  await fileSystem.createDirectory(directory);

  await deleteTemporaryFiles();

  expect(await fileSystem.hasFile(directory)).toBe(true);
});
