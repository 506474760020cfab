import type {Database} from '@/models/database';
import type {PickedImage} from '@/models/screenshot';

import {buildDatabase} from './builders';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import {PORTAL_WORLD} from './portalWorld';
import {renderApp} from './renderApp';
import {enterText, pressButton} from './userActions';
import {writePickedImage} from './writePickedImage';

/** The contents of every image file that these actions write. */
export const IMAGE_BASE64 = 'aW1hZ2U=';

/** Launches the app, with a file for each screenshot, and opens the detail of a location. */
export async function openDetail(
  name: string,
  database: Database = PORTAL_WORLD,
) {
  const services = createFakeServices();
  for (const {filePath} of database.screenshots) {
    await services.fileSystem.writeBase64(
      `/documents/${filePath}`,
      IMAGE_BASE64,
    );
  }
  await renderApp(database, services);
  await pressButton('Survival');
  await pressButton(name);
  return services;
}

export async function openEditForm(name: string, database?: Database) {
  const services = await openDetail(name, database);
  await pressButton('Edit');
  return services;
}

export async function openNewForm(database = buildDatabase()) {
  const services = await renderApp(database);
  await pressButton('Survival');
  await pressButton('Add');
  await pressButton('Manual');
  return services;
}

/** Enters "Cave" at 402 −54 −188, except where `overrides` has other text for a label. */
export async function fillForm(overrides: Record<string, string> = {}) {
  const texts = {Name: 'Cave', X: '402', Y: '-54', Z: '-188', ...overrides};
  for (const [label, text] of Object.entries(texts)) {
    await enterText(label, text);
  }
}

/** Writes image files and makes the image picker return them. */
export async function preparePickedImages(
  services: FakeServices,
  imageCount: number,
  overrides: Partial<PickedImage> = {},
) {
  const images = await Promise.all(
    Array.from({length: imageCount}, () =>
      writePickedImage(services, IMAGE_BASE64, overrides),
    ),
  );
  services.imagePicker.pickImages.mockResolvedValue({status: 'picked', images});
}
