import {OVERLAY_READER_TIMEOUT_MS, readScreenshot} from './readScreenshot';
import {queuePickedImage} from '../../../test/captureActions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {drawScreenshot} from '../../../test/overlay/drawScreenshot';
import {createImage} from '../../../test/overlay/images';

const SCREENSHOT = drawScreenshot('bedrock', ['Position: 120, 64, -340']);
const SCENERY = createImage(64, 36, [130, 170, 255]);
const RECOGNIZED_POSITION = {x: 1, y: 2, z: 3};

let services;
let recognizeText;
let controller;

beforeEach(() => {
  services = createFakeServices();
  recognizeText =
    services.textRecognizer.recognizeText.mockResolvedValue(
      'Position: 1, 2, 3',
    );
  controller = new AbortController();
});

async function readPixels(pixels, overrides) {
  const image = await queuePickedImage(services, pixels, overrides);
  const resultPromise = readScreenshot(services, image, controller.signal);
  await jest.runAllTimersAsync();
  return resultPromise;
}

/** Simulates a slow phone: the clock advances by stepMs each time it is read. */
function simulateSlowReader(stepMs) {
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += stepMs));
}

test('prefers the overlay reader to the recognizer', async () => {
  expect(await readPixels(SCREENSHOT)).toMatchObject({x: 120, y: 64, z: -340});
  expect(recognizeText).not.toHaveBeenCalled();
});

test('uses the recognizer when the overlay reader finds nothing', async () => {
  expect(await readPixels(SCENERY)).toMatchObject(RECOGNIZED_POSITION);
});

test('uses the recognizer when the overlay reader times out', async () => {
  simulateSlowReader(OVERLAY_READER_TIMEOUT_MS);

  expect(await readPixels(SCREENSHOT)).toMatchObject(RECOGNIZED_POSITION);
});

test('passes a camera photo to the recognizer without decoding it', async () => {
  expect(
    await readPixels(SCREENSHOT, {width: 8064, height: 6048}),
  ).toMatchObject(RECOGNIZED_POSITION);
});

test('does not take item counts in the hotbar for coordinates', async () => {
  recognizeText.mockResolvedValue('Oak Planks\n64 12 3');

  expect(await readPixels(SCENERY)).toBeNull();
});

test('yields to a timer, which can abort the read', async () => {
  simulateSlowReader(20);
  setTimeout(() => controller.abort(), 0);

  expect(await readPixels(SCREENSHOT)).toBeNull();
});

test.each([
  ['fails', () => Promise.reject(new Error('Recognition failed'))],
  ['times out', () => new Promise(() => {})],
])('returns null when the recognizer %s', async (_title, implementation) => {
  recognizeText.mockImplementation(implementation);

  expect(await readPixels(SCENERY)).toBeNull();
});
