import {atom} from 'jotai';
import uuid from 'react-native-uuid';

import type {ChangeContext, Database, DatabaseChanges} from '@/models/database';
import {commitTransaction} from '@/storage/commitTransaction';

import {databaseAtom} from './database';
import {servicesAtom} from './services';
import {toastAtom} from './toast';

export const WRITE_FAILURE_MESSAGE =
  'Couldn’t save, so nothing was changed. Free up some storage and try again.';

export function createId(): string {
  return uuid.v4();
}

/** Runs one transaction. On a failed write it shows a toast, changes nothing and returns false. */
export const commitChangesAtom = atom(
  null,
  (
    get,
    set,
    buildChanges: (
      database: Database,
      context: ChangeContext,
    ) => DatabaseChanges,
  ): boolean => {
    const database = get(databaseAtom);
    const changes = buildChanges(database, {
      timestamp: new Date().toISOString(),
      createId,
    });
    try {
      commitTransaction(get(servicesAtom).keyValueStore, changes);
    } catch {
      set(toastAtom, {message: WRITE_FAILURE_MESSAGE});
      return false;
    }
    set(databaseAtom, {...database, ...changes});
    return true;
  },
);

/** Wraps a pure domain change in a write atom that commits it. */
export function createChangeAtom<Input>(
  buildChanges: (
    database: Database,
    input: Input,
    context: ChangeContext,
  ) => DatabaseChanges,
) {
  return atom(null, (_get, set, input: Input) =>
    set(commitChangesAtom, (database, context) =>
      buildChanges(database, input, context),
    ),
  );
}
