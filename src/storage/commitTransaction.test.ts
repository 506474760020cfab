import {EMPTY_DATABASE} from '@/models/database';

import {commitTransaction, replaceDatabase} from './commitTransaction';
import {NewerFormatError} from './formatVersion';
import {loadDatabase} from './loadDatabase';
import {readManifest} from './manifest';
import {buildDatabase, buildTag, buildWorld} from '../../test/builders';
import {createMemoryKeyValueStore} from '../../test/fakes/createMemoryKeyValueStore';

const worlds = [buildWorld()];
const tags = [buildTag()];

let store;

function rejectKey(rejectedKey) {
  const {setString} = store;
  store.setString = (key, value) => {
    if (key === rejectedKey) {
      throw new Error('ENOSPC');
    }
    setString(key, value);
  };
}

beforeEach(() => {
  store = createMemoryKeyValueStore();
});

describe('commitTransaction', () => {
  test('keeps one key per collection and rewrites only the changed ones', () => {
    commitTransaction(store, {worlds, tags});
    commitTransaction(store, {tags: []});

    expect(store.getAllKeys().sort()).toEqual([
      'manifest',
      'tags.2',
      'worlds.1',
    ]);
  });

  test('stores null as a change', () => {
    commitTransaction(store, {lastBackupAt: '2026-01-01T00:00:00.000Z'});
    commitTransaction(store, {lastBackupAt: null});

    expect(loadDatabase(store).lastBackupAt).toBeNull();
  });

  test('never leaves the manifest as the only key', () => {
    commitTransaction(store, {});

    expect(store.getAllKeys()).toEqual([]);
  });

  test('removes its own keys when the manifest write fails', () => {
    commitTransaction(store, {worlds});
    rejectKey('manifest');

    expect(() => commitTransaction(store, {worlds: [], tags})).toThrow(
      'ENOSPC',
    );
    expect(store.getAllKeys().sort()).toEqual(['manifest', 'worlds.1']);
  });

  test('succeeds when removing a superseded key fails', () => {
    commitTransaction(store, {worlds: []});
    store.removeKey = () => {
      throw new Error('ENOSPC');
    };

    commitTransaction(store, {worlds});

    expect(loadDatabase(store).worlds).toEqual(worlds);
  });

  test('keeps a key that is not a collection', () => {
    store.setString('other.1', 'value');

    commitTransaction(store, {worlds});

    expect(store.getString('other.1')).toBe('value');
  });

  test('refuses to write to a store of a newer format', () => {
    store.setString('manifest', '{"formatVersion":2}');

    expect(() => commitTransaction(store, {worlds})).toThrow(NewerFormatError);
    expect(store.getAllKeys()).toEqual(['manifest']);
  });
});

describe('replaceDatabase', () => {
  test('replaces a store whose manifest is invalid', () => {
    store.setString('manifest', '{');

    replaceDatabase(store, buildDatabase(), 0);

    expect(loadDatabase(store)).toEqual(buildDatabase());
  });

  test('continues after baseRevision', () => {
    replaceDatabase(store, EMPTY_DATABASE, 41);

    expect(readManifest(store).revision).toBe(42);
  });

  test('overwrites no live key when it fails', () => {
    commitTransaction(store, {worlds});
    rejectKey('manifest');

    expect(() => replaceDatabase(store, EMPTY_DATABASE, 0)).toThrow('ENOSPC');
    expect(loadDatabase(store).worlds).toEqual(worlds);
  });
});
