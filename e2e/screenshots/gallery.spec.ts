import type {Page} from '@playwright/test';

import {createImage, drawRandomTiles} from '../../test/overlay/images';
import {test} from '../fixtures';
import {
  drawJavaScreenshot,
  F3_LINES,
  pickFile,
  pickImage,
} from '../galleryActions';
import {captureState, pressButtons} from '../pageActions';

async function openAddMenu(page: Page, url = '/') {
  await page.goto(url);
  await pressButtons(page, /^(Survival|The Wonderfully)/, 'Add');
}

test('found and reading', async ({page}) => {
  await openAddMenu(page);
  await pickImage(page, 'From gallery', drawJavaScreenshot(F3_LINES));
  await captureState(page, 'Coordinates found', 'gallery-found');

  // Dense detail and a throttled CPU keep the reader busy during the capture.
  const image = createImage(1920, 1080, [0, 0, 0]);
  drawRandomTiles(image, 4, 1);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', {rate: 4});
  await pickImage(page, 'Retry', image);
  await captureState(page, 'Reading your screenshot…', 'gallery-reading');
});

test('nothing found', async ({page}) => {
  await openAddMenu(page);
  await pickImage(
    page,
    'From gallery',
    drawJavaScreenshot(['the base is near 402 and -188 at height 70 or so']),
  );
  await captureState(page, 'No coordinates found', 'gallery-nothing-found');
  await pressButtons(page, 'Use');
  await captureState(
    page,
    'Enter a whole number for X.',
    'gallery-field-errors',
  );
});

test('unusable images', async ({page}) => {
  await openAddMenu(page);
  await pickFile(page, 'From gallery', new Uint8Array(16));
  await captureState(page, 'Couldn’t open this image', 'gallery-unreadable');
  await pickImage(page, 'Choose an image', {
    data: new Uint8Array(8100 * 8100 * 4),
    width: 8100,
    height: 8100,
  });
  await captureState(page, 'This image is too large', 'gallery-oversized');
});

test('denied', async ({page}) => {
  await openAddMenu(page, '/?photos=denied');
  await pressButtons(page, 'From gallery');
  await captureState(page, 'Photo access is off', 'gallery-denied');
});

test('extreme coordinates', async ({page}) => {
  await openAddMenu(page, '/?data=extreme');
  const screenshot = drawJavaScreenshot([
    'XYZ: -29999999.500 / -64.00000 / -29999999.500',
    'Facing: north (Towards negative Z) (-143.1 / 10.3)',
  ]);
  await pickImage(page, 'From gallery', screenshot);
  await captureState(page, 'Coordinates found', 'gallery-extreme');
  await pressButtons(page, 'Edit the numbers');
  await captureState(page, 'Edit the numbers', 'gallery-extreme-edit');
});
