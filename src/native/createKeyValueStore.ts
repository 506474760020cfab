import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStore} from '@/services/KeyValueStore';

import {fileSystem} from './fileSystem';

export function createKeyValueStore(): KeyValueStore {
  const mmkv = createMMKV({
    id: 'wayblock',
    // A partly recovered store could pass as valid. An empty one triggers snapshot recovery.
    recoveryStrategy: 'discard-on-error',
  });
  // MMKV has created this directory. The call excludes it from iCloud backup.
  fileSystem
    .createDirectory(`${fileSystem.documentDirectory}/mmkv`)
    .catch(console.warn);

  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    removeKey: key => mmkv.remove(key),
    getAllKeys: () => mmkv.getAllKeys(),
  };
}
