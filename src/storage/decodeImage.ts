import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';

import type {RgbaImage} from '@/models/rgbaImage';

/** Decodes the bytes of an image file. Returns null when Skia cannot decode them. */
export function decodeImage(base64: string): RgbaImage | null {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
  if (image === null) {
    return null;
  }
  try {
    const width = image.width();
    const height = image.height();
    const data = image.readPixels(0, 0, {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Unpremul,
    });
    return data instanceof Uint8Array ? {data, width, height} : null;
  } finally {
    image.dispose();
  }
}
