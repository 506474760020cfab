import {toBase64} from '@exodus/bytes/base64.js';
import {screen} from '@testing-library/react-native';

import {MIN_VOTE_MARGIN} from '@/domain/scan/confirmReading';
import type {Database} from '@/models/database';
import type {RgbaImage} from '@/models/rgbaImage';
import type {PickedImage} from '@/models/screenshot';

import {buildDatabase} from './builders';
import {encodePng} from './encodePng';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import {renderApp} from './renderApp';
import {captureText, pressButton} from './userActions';
import {writePickedImage} from './writePickedImage';

const CAPTURE_INTERVAL_MS = 200;

/** Launches the app with one world, and picks `source` in its add menu. */
export async function openCaptureScreen(
  source: 'Scan' | 'From gallery',
  services = createFakeServices(),
  collections: Partial<Database> = {},
) {
  await renderApp(buildDatabase(collections), services);
  await pressButton('Survival');
  await pressButton('Add');
  await pressButton(source);
  return services;
}

/** Shows `text` to the camera for as many frames as Scan needs to confirm it. */
export async function scanText(services: FakeServices, text: string) {
  for (let index = 0; index < MIN_VOTE_MARGIN; index++) {
    await captureText(services, text, CAPTURE_INTERVAL_MS);
  }
}

/** Makes the image picker return a PNG file of `pixels` the next time it opens. */
export async function queuePickedImage(
  services: FakeServices,
  pixels: RgbaImage,
  overrides: Partial<PickedImage> = {},
) {
  const bytes = encodePng(globalThis.CanvasKit, pixels);
  const image = await writePickedImage(
    services,
    toBase64(Uint8Array.from(bytes)),
    {width: pixels.width, height: pixels.height, ...overrides},
  );
  services.imagePicker.pickImages.mockResolvedValueOnce({
    status: 'picked',
    images: [image],
  });
  return image;
}

/** Returns the contents of the X, Y and Z inputs. */
export function getCoordinateTexts(): string[] {
  return ['X', 'Y', 'Z'].map(label => screen.getByLabelText(label).props.value);
}
