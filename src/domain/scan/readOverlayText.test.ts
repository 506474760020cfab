import fc from 'fast-check';

import {readOverlayText} from './readOverlayText';
import {drawScreenshot} from '../../../test/overlay/drawScreenshot';
import {
  createImage,
  drawRandomTiles,
  resizeImage,
} from '../../../test/overlay/images';

const POSITION = 'Position: -12345, 67, 890';
const XYZ = 'XYZ: -123.456 / 78.00000 / 9.500';

test.each([1, 2, 3, 4, 6, 9, 12])('reads text at GUI scale %d', async scale => {
  expect(await readOverlayText(drawScreenshot('java', [XYZ], {scale}))).toBe(
    XYZ,
  );
});

test.each([1.33, 1.5, 2.25, 2.67, 4.5])(
  'reads text at the fractional scale %d',
  async scale => {
    const image = drawScreenshot('bedrock', [POSITION], {scale: 1});

    expect(await readOverlayText(resizeImage(image, scale))).toBe(POSITION);
  },
);

test.each([
  ['a dark cave', [0, 0, 0]],
  ['snow', [255, 255, 255]],
  ['lava', [255, 120, 0]],
])('reads text over %s', async (_name, sceneryColor) => {
  expect(
    await readOverlayText(drawScreenshot('java', [XYZ], {sceneryColor})),
  ).toBe(XYZ);
});

test('reads text over high-contrast scenery', async () => {
  const image = drawScreenshot('bedrock', [POSITION], {
    drawScenery: scenery => drawRandomTiles(scenery, 5, 1),
  });

  expect(await readOverlayText(image)).toBe(POSITION);
});

test('reads a downscaled position exactly or not at all', async () => {
  const coordinate = fc.integer({min: -99_999, max: 99_999});
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(coordinate, coordinate, coordinate),
      fc.integer({min: 35, max: 75}),
      fc.nat(),
      async (values, sizePercent, seed) => {
        const text = `Position: ${values.join(', ')}`;
        const image = drawScreenshot('bedrock', [text], {
          drawScenery: scenery => drawRandomTiles(scenery, 7, seed),
        });

        expect([text, '']).toContain(
          await readOverlayText(resizeImage(image, sizePercent / 100)),
        );
      },
    ),
    {seed: 1, numRuns: 40},
  );
});

test('returns no text for scenery alone', async () => {
  const image = createImage(200, 120, [0, 0, 0]);
  drawRandomTiles(image, 2, 1);

  expect(await readOverlayText(image)).toBe('');
});

test.each([0, 1])('returns no text for an image of size %d', async sizePx => {
  expect(
    await readOverlayText(createImage(sizePx, sizePx, [255, 255, 255])),
  ).toBe('');
});

test('calls yieldControl repeatedly in an image without text', async () => {
  const yieldControl = jest.fn().mockResolvedValue(undefined);

  await readOverlayText(createImage(100, 100, [0, 0, 0]), yieldControl);

  expect(yieldControl.mock.calls.length).toBeGreaterThan(10);
});

test('rejects with the error of yieldControl', async () => {
  const error = new Error('timeout');
  const image = drawScreenshot('bedrock', [POSITION]);

  await expect(
    readOverlayText(image, () => Promise.reject(error)),
  ).rejects.toBe(error);
});
