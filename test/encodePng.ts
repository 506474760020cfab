import type {CanvasKit} from 'canvaskit-wasm';

import type {RgbaImage} from '@/models/rgbaImage';

export function encodePng(
  canvasKit: CanvasKit,
  {data, width, height}: RgbaImage,
): Uint8Array {
  const imageInfo = {
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  const image = canvasKit.MakeImage(imageInfo, data, width * 4);
  const pngBytes = image?.encodeToBytes();
  image?.delete();
  if (!pngBytes) {
    throw new Error(
      `Skia cannot encode an image of ${width} × ${height} pixels`,
    );
  }
  return pngBytes;
}
