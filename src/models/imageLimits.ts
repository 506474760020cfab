import type {PickedImage} from './screenshot';

// Both limits exceed a 64-megapixel camera photo.
const MAX_IMAGE_MEGABYTES = 50;
const MAX_IMAGE_MEGAPIXELS = 65;

export const IMAGE_TOO_LARGE_MESSAGE = `Choose an image of up to ${MAX_IMAGE_MEGABYTES} MB and ${MAX_IMAGE_MEGAPIXELS} megapixels, or crop this one first.`;

export function isImageTooLarge({
  width,
  height,
  byteCount,
}: PickedImage): boolean {
  return (
    byteCount > MAX_IMAGE_MEGABYTES * 1024 ** 2 ||
    width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000
  );
}
