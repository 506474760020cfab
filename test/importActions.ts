import {buildDatabase} from './builders';
import type {FakeServices} from './fakes/createFakeServices';
import {renderApp} from './renderApp';
import {offerDocument} from './storage/device';
import {enterText, pressButton} from './userActions';

export async function openImport(database = buildDatabase()) {
  const services = await renderApp(database);
  await pressButton('Menu');
  await pressButton('Import');
  return services;
}

export async function chooseImportFile(services: FakeServices, text: string) {
  await offerDocument(services, text);
  await pressButton('Choose a file');
}

export async function submitImportText(text: string) {
  await enterText('Or paste text', text);
  await pressButton('Continue');
}
