import {act, render, screen} from '@testing-library/react-native';

import {App} from '@/App';
import type {Database} from '@/models/database';
import {commitTransaction} from '@/storage/commitTransaction';
import {loadDatabase} from '@/storage/loadDatabase';

import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';

/** Renders the real app on fakes. Without `database` it starts from whatever `services` has stored. */
export async function renderApp(
  database?: Database,
  services = createFakeServices(),
) {
  if (database) {
    commitTransaction(services.keyValueStore, database);
  }
  render(<App services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return services;
}

export async function restartApp(services: FakeServices) {
  screen.unmount();
  await renderApp(undefined, services);
}

export function getStoredDatabase(services: FakeServices): Database {
  return loadDatabase(services.keyValueStore);
}
