import {DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';

import {createKeyValueStore} from './createKeyValueStore';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../test/fakes/reactNativeFs'),
);
// Under Jest, MMKV uses its own in-memory store but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

test('returns a stored string', () => {
  const store = createKeyValueStore();

  store.setString('manifest', '{}');

  expect(store.getString('manifest')).toBe('{}');
});

test('no longer lists a removed key', () => {
  const store = createKeyValueStore();
  store.setString('first', '1');
  store.setString('second', '2');

  store.removeKey('first');

  expect(store.getAllKeys()).toEqual(['second']);
});

test('excludes the MMKV directory from iCloud backup', () => {
  createKeyValueStore();

  expect(mkdir).toHaveBeenCalledWith(`${DocumentDirectoryPath}/mmkv`, {
    NSURLIsExcludedFromBackupKey: true,
  });
});
