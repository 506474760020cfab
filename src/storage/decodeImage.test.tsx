import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';

import {decodeImage} from './decodeImage';

test('decodes a PNG to its RGBA pixels', () => {
  const data = Uint8Array.of(255, 0, 0, 255, 10, 20, 30, 255);
  const size = {width: 2, height: 1};
  const pngBase64 = Skia.Image.MakeImage(
    {...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul},
    Skia.Data.fromBytes(data),
    data.length,
  ).encodeToBase64();

  const image = decodeImage(pngBase64);

  expect({...image, data: [...image.data]}).toEqual({...size, data: [...data]});
});

test('returns null for bytes that are not an image', () => {
  expect(decodeImage(btoa('name,x,y,z'))).toBeNull();
});
