import {createStore} from 'jotai';

import type {Services} from '@/services/Services';
import {loadDatabase} from '@/storage/loadDatabase';

import {databaseAtom} from './database';
import {servicesAtom} from './services';

export function createAppStore(services: Services) {
  const store = createStore();
  store.set(servicesAtom, services);
  store.set(databaseAtom, loadDatabase(services.keyValueStore));
  return store;
}
