import {createStore, del, entries, set} from 'idb-keyval';

/** Returns a Map that mirrors `set` and `delete` to IndexedDB, so that it survives a reload. */
export async function loadPersistentMap<Value>(
  name: string,
  isPersistent: (key: string) => boolean = () => true,
): Promise<Map<string, Value>> {
  const store = createStore(`wayblock-${name}`, name);
  const map = new Map(await entries<string, Value>(store));
  return Object.assign(map, {
    set(key: string, value: Value) {
      if (isPersistent(key)) {
        set(key, value, store);
      }
      return Map.prototype.set.call(map, key, value);
    },
    delete(key: string) {
      del(key, store);
      return Map.prototype.delete.call(map, key);
    },
  });
}
