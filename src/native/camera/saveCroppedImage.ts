import type {Image} from 'react-native-nitro-image';

import type {CameraFraming} from '@/services/Camera';

import {calculateCropBounds} from './calculateCropBounds';

const JPEG_QUALITY_PERCENT = 90;

/** Writes the framed part of `image` to a temporary file, and resolves to its path. */
export async function saveCroppedImage(
  image: Image,
  framing: CameraFraming,
): Promise<string> {
  const {left, top, right, bottom} = calculateCropBounds(framing, image);
  const croppedImage = await image.cropAsync(left, top, right, bottom);
  try {
    return await croppedImage.saveToTemporaryFileAsync(
      'jpg',
      JPEG_QUALITY_PERCENT,
    );
  } finally {
    croppedImage.dispose();
  }
}
