import {useAtomValue, useStore} from 'jotai';
import {type PropsWithChildren, useEffect} from 'react';

import {startStorageMaintenance} from '@/atoms/startStorageMaintenance';
import {checkStoreAtom, storageStateAtom} from '@/atoms/storageState';
import {RecoveryScreen} from '@/screens/RecoveryScreen';

/** Renders its children only with loaded data, so that nothing writes after a failed load. */
export function StorageGate({children}: PropsWithChildren) {
  const store = useStore();
  const state = useAtomValue(storageStateAtom);

  useEffect(() => {
    if (state.status === 'checking') {
      store.set(checkStoreAtom, state.revision);
    } else if (state.status === 'ready') {
      return startStorageMaintenance(store);
    }
  }, [state, store]);

  const isLoaded =
    state.status === 'checking'
      ? Boolean(state.revision)
      : state.status === 'ready';
  return isLoaded ? children : <RecoveryScreen state={state} />;
}
