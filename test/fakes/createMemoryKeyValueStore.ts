import type {KeyValueStore} from '@/services/KeyValueStore';

export function createMemoryKeyValueStore(
  values = new Map<string, string>(),
): KeyValueStore {
  return {
    getString: key => values.get(key),
    setString: (key, value) => values.set(key, value),
    removeKey: key => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}
