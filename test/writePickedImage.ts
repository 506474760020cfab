import type {PickedImage} from '@/models/screenshot';

import {createSequentialId} from './builders';
import type {FakeServices} from './fakes/createFakeServices';

/** Writes a file to the cache directory, as the image picker does. */
export async function writePickedImage(
  {fileSystem}: FakeServices,
  base64: string,
  overrides: Partial<PickedImage> = {},
): Promise<PickedImage> {
  const image: PickedImage = {
    filePath: `/cache/${createSequentialId()}.png`,
    mimeType: 'image/png',
    width: 640,
    height: 360,
    byteCount: atob(base64).length,
    ...overrides,
  };
  await fileSystem.writeBase64(image.filePath, base64);
  return image;
}
