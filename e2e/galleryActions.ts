import type {Page} from '@playwright/test';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import type {RgbaImage} from '@/models/rgbaImage';

import {chooseFile} from './pageActions';
import {encodePng} from '../test/encodePng';
import {drawScreenshot} from '../test/overlay/drawScreenshot';
import {fillRectangle} from '../test/overlay/images';

/** Pads the overlay with empty lines, to about 16:9. */
const SCREEN_LINE_COUNT = 17;
const BLOCK_SIZE_PX = 60;

export const F3_LINES = [
  'minecraft:overworld FC: 0',
  '',
  'XYZ: 402.500 / -54.00000 / -187.250',
  'Block: 402 -54 -188',
  'Facing: west (Towards negative X) (92.4 / 10.3)',
  'Biome: minecraft:lush_caves',
];

function drawTerrain(image: RgbaImage) {
  for (let left = 0; left < image.width; left += BLOCK_SIZE_PX) {
    const top = (6 + Math.round(Math.sin(left / 150))) * BLOCK_SIZE_PX;
    const column = {left, top, width: BLOCK_SIZE_PX, height: image.height};
    fillRectangle(image, column, [154, 115, 78]);
    fillRectangle(
      image,
      {...column, height: BLOCK_SIZE_PX / 2},
      [91, 178, 102],
    );
  }
}

export function drawJavaScreenshot(lines: string[]): RgbaImage {
  const screenLines = Array.from(
    {length: SCREEN_LINE_COUNT},
    (_, index) => lines[index] ?? '',
  );
  return drawScreenshot('java', screenLines, {
    scale: 3,
    drawScenery: drawTerrain,
  });
}

/** Presses the button that opens the picker, and picks a PNG file with the contents `bytes`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  bytes: Uint8Array,
) {
  await chooseFile(page, buttonName, {
    name: 'screenshot.png',
    mimeType: 'image/png',
    buffer: Buffer.from(bytes),
  });
}

export async function pickImage(
  page: Page,
  buttonName: string,
  image: RgbaImage,
) {
  await pickFile(
    page,
    buttonName,
    encodePng(await initializeCanvasKit(), image),
  );
}
