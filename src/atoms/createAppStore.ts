import {createStore} from 'jotai';

import type {Services} from '@/services/Services';

import {servicesAtom} from './services';
import {loadStoreAtom} from './storageState';

export type AppStore = ReturnType<typeof createStore>;

export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(servicesAtom, services);
  store.set(loadStoreAtom);
  return store;
}
