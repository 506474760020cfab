import {screen} from '@testing-library/react-native';

import {resolveDocumentPath} from '@/storage/screenshotFiles';

import {
  getCoordinateTexts,
  openCaptureScreen,
  queuePickedImage,
} from '../../../test/captureActions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {drawScreenshot} from '../../../test/overlay/drawScreenshot';
import {createImage} from '../../../test/overlay/images';
import {getStoredDatabase} from '../../../test/renderApp';
import {enterText, pressButton} from '../../../test/userActions';

const SCREENSHOT = drawScreenshot('bedrock', ['Position: 120, 64, -340']);
const SCENERY = createImage(64, 36, [130, 170, 255]);

let services;

beforeEach(() => {
  services = createFakeServices();
});

function openGallery() {
  return openCaptureScreen('From gallery', services);
}

async function openImage(pixels, overrides) {
  const image = await queuePickedImage(services, pixels, overrides);
  await openGallery();
  return image;
}

async function enterCoordinates(x, y, z) {
  await enterText('X', x);
  await enterText('Y', y);
  await enterText('Z', z);
}

async function saveLocation() {
  await pressButton('Use');
  await enterText('Name', 'Camp');
  await pressButton('Save');
  return getStoredDatabase(services);
}

describe('an image with coordinates', () => {
  test('shows the result panel', async () => {
    await openImage(SCREENSHOT);

    expect(screen.getByText('Coordinates found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Z -340')).toBeOnTheScreen();
  });

  test('is not discarded with the form without a question', async () => {
    await openImage(SCREENSHOT);
    await pressButton('Use');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test("becomes the location's screenshot", async () => {
    const {fileSystem} = services;
    const image = await openImage(SCREENSHOT);

    const {screenshots} = await saveLocation();

    const storedPath = resolveDocumentPath(fileSystem, screenshots[0].filePath);
    expect(await fileSystem.readBase64(storedPath)).toBe(
      await fileSystem.readBase64(image.filePath),
    );
  });

  test('lets the player correct the numbers', async () => {
    await openImage(SCREENSHOT);

    await pressButton('Edit the numbers');
    await pressButton('Change the sign of X');
    await pressButton('Set as my position');

    expect(getStoredDatabase(services).playerPositions).toMatchObject([
      {x: -120, y: 64, z: -340},
    ]);
  });
});

test('shows progress while the recognizer runs', async () => {
  services.textRecognizer.recognizeText.mockReturnValue(new Promise(() => {}));

  await openImage(SCENERY);

  expect(screen.getByText('Reading your screenshot…')).toBeOnTheScreen();
});

test('ignores the late result for an image that was replaced', async () => {
  let resolveText;
  services.textRecognizer.recognizeText.mockReturnValue(
    new Promise(resolve => (resolveText = resolve)),
  );
  await openImage(SCENERY);
  await queuePickedImage(services, SCREENSHOT);
  await pressButton('Choose another image');

  resolveText('Position: 1, 2, 3');
  await pressButton('Use');

  expect(getCoordinateTexts()).toEqual(['120', '64', '-340']);
});

describe('an image without coordinates', () => {
  beforeEach(() => openImage(SCENERY));

  test('stays in view', () => {
    expect(screen.getByText('No coordinates found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Screenshot')).toBeOnTheScreen();
  });

  test('is saved with the typed numbers', async () => {
    await enterCoordinates('5', '70', '-9');

    const {locations, screenshots} = await saveLocation();

    expect(locations).toMatchObject([{x: 5, y: 70, z: -9}]);
    expect(screenshots).toHaveLength(1);
  });

  test('refuses a missing number', async () => {
    await enterCoordinates('5', '70', '');

    await pressButton('Use');

    expect(screen.getByText('Enter a whole number for Z.')).toBeOnTheScreen();
  });

  test('accepts pasted coordinates', async () => {
    services.clipboard.getText.mockResolvedValue('5 70 -9');

    await pressButton('Paste');

    expect(getCoordinateTexts()).toEqual(['5', '70', '-9']);
  });

  test('asks before discarding typed numbers', async () => {
    await enterText('X', '5');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('keeps typed numbers when Retry is cancelled', async () => {
    await enterCoordinates('5', '70', '-9');

    await pressButton('Retry');

    expect(getCoordinateTexts()).toEqual(['5', '70', '-9']);
  });
});

describe('no usable image', () => {
  test('cancelling the picker goes back', async () => {
    await openGallery();

    expect(screen.queryByText('Choose a screenshot')).not.toBeOnTheScreen();
  });

  test('denied access leads to the system settings', async () => {
    services.imagePicker.pickImages.mockResolvedValue({status: 'denied'});
    await openGallery();

    await pressButton('Open settings');

    expect(services.camera.openPermissionSettings).toHaveBeenCalledTimes(1);
  });

  test('denied access leaves manual entry available', async () => {
    services.imagePicker.pickImages.mockResolvedValue({status: 'denied'});
    await openGallery();

    await pressButton('Manual entry');

    expect(
      screen.getByRole('heading', {name: 'New location'}),
    ).toBeOnTheScreen();
  });

  test('reports a file that the picker cannot open', async () => {
    services.imagePicker.pickImages.mockResolvedValue({status: 'failed'});

    await openGallery();

    expect(screen.getByText('Couldn’t open this image')).toBeOnTheScreen();
  });

  test('reports an undecodable file', async () => {
    const image = await queuePickedImage(services, SCREENSHOT);
    await services.fileSystem.writeBase64(image.filePath, 'AAAA');

    await openGallery();

    expect(screen.getByText('Couldn’t open this image')).toBeOnTheScreen();
  });

  test.each([
    ['file size', {byteCount: 50 * 1024 ** 2 + 1}],
    ['pixel count', {width: 10_000, height: 6501}],
  ])('refuses an image over the %s limit', async (_title, overrides) => {
    await openImage(SCREENSHOT, overrides);

    expect(screen.getByText(/up to 50 MB and 65 megapixels/)).toBeOnTheScreen();
  });
});

describe('opened from Scan', () => {
  beforeEach(() => openCaptureScreen('Scan', services));

  test('cancelling the picker returns to the camera', async () => {
    await pressButton('From gallery');

    expect(services.imagePicker.pickImages).toHaveBeenCalledTimes(1);
    expect(services.camera.getActivePreview()).toBeDefined();
  });

  test('Set as my position closes both screens', async () => {
    await queuePickedImage(services, SCREENSHOT);
    await pressButton('From gallery');

    await pressButton('Set as my position');

    expect(await screen.findByRole('button', {name: 'Add'})).toBeOnTheScreen();
  });

  test('Back from the saved location skips both screens', async () => {
    await queuePickedImage(services, SCREENSHOT);
    await pressButton('From gallery');
    await saveLocation();

    await pressButton('Back');

    expect(await screen.findByRole('button', {name: 'Add'})).toBeOnTheScreen();
  });
});
