import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {SCAN_TIMEOUT_MS} from './useScan';
import {buildPlayerPosition, buildWorld} from '../../../test/builders';
import {
  getCoordinateTexts,
  openCaptureScreen,
  scanText,
} from '../../../test/captureActions';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {openGuide} from '../../../test/guideActions';
import {getStoredDatabase} from '../../../test/renderApp';
import {
  advanceTime,
  captureText,
  enterText,
  pressButton,
  pressControl,
} from '../../../test/userActions';

const BEDROCK_TEXT = 'Position: 120, 64, -340';
const JAVA_TEXT = [
  'minecraft:the_nether FC: 0',
  'XYZ: 120.500 / 64.00000 / -339.250',
  'Facing: west (Towards negative X) (92.4 / 10.3)',
  'Biome: minecraft:crimson_forest',
].join('\n');
const NOT_FOUND_MESSAGE =
  'No coordinates found — try closer or use manual entry';

let services;

beforeEach(() => {
  services = createFakeServices();
  AppState.addEventListener.mockClear();
});

function openScan(collections) {
  return openCaptureScreen('Scan', services, collections);
}

function changeAppState(appState) {
  act(() => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(appState),
    );
  });
}

function getStoredPosition() {
  return getStoredDatabase(services).playerPositions[0];
}

describe('camera', () => {
  test('stays off until the player continues to the permission prompt', async () => {
    services.camera.permissionStatus = 'undetermined';
    await openScan();
    expect(services.camera.getActivePreview()).toBeUndefined();

    await pressButton('Continue');

    expect(services.camera.getActivePreview()).toBeDefined();
  });

  test('a refused prompt leads to the system settings', async () => {
    services.camera.permissionStatus = 'undetermined';
    services.camera.requestResult = 'denied';
    await openScan();

    await pressButton('Continue');
    await pressButton('Open settings');

    expect(services.camera.openPermissionSettings).toHaveBeenCalledTimes(1);
  });

  test('a device without one offers an empty location form', async () => {
    services.camera.isAvailable = false;
    await openScan();
    expect(screen.getByText('No camera found')).toBeOnTheScreen();

    await pressButton('Manual entry');

    expect(getCoordinateTexts()).toEqual(['', '', '']);
  });

  test('runs only in the foreground', async () => {
    await openScan();

    changeAppState('background');
    expect(services.camera.getActivePreview()).toBeUndefined();

    changeAppState('active');
    expect(services.camera.getActivePreview()).toBeDefined();
  });

  test('stops while the gallery covers the screen', async () => {
    services.imagePicker.pickImages.mockReturnValue(new Promise(() => {}));
    await openScan();

    await pressButton('From gallery');

    expect(services.camera.getActivePreview()).toBeUndefined();
  });
});

describe('searching', () => {
  test('explains how to show coordinates in the edition of the world', async () => {
    await openScan({worlds: [buildWorld({edition: 'bedrock'})]});

    expect(screen.getByText(/Turn on Show Coordinates/)).toBeOnTheScreen();
  });

  test('ignores a misread first frame', async () => {
    await openScan();

    await captureText(services, 'Position: 120, 64, 340');
    await captureText(services, BEDROCK_TEXT);
    await scanText(services, BEDROCK_TEXT);

    expect(screen.getByLabelText('Z -340')).toBeOnTheScreen();
  });

  test('says that nothing was found after the timeout', async () => {
    await openScan();

    await captureText(services, 'Level 30');
    await advanceTime(SCAN_TIMEOUT_MS);

    expect(screen.getByText(NOT_FOUND_MESSAGE)).toBeOnTheScreen();
  });

  test('reports a recognizer that never answers', async () => {
    services.textRecognizer.recognizeText.mockReturnValue(
      new Promise(() => {}),
    );
    await openScan();

    services.camera.emitCapture();
    await advanceTime(SCAN_TIMEOUT_MS);

    expect(screen.getByText('Couldn’t read the camera')).toBeOnTheScreen();
  });

  test('Retry recovers from a camera error', async () => {
    await openScan();
    act(() =>
      services.camera.getActivePreview().onError(new Error('Camera in use')),
    );
    await advanceTime(SCAN_TIMEOUT_MS);

    await pressButton('Retry');
    await scanText(services, BEDROCK_TEXT);

    expect(screen.getByText('Coordinates found')).toBeOnTheScreen();
  });
});

describe('result', () => {
  test('shows the facing and dimension of the text', async () => {
    await openScan();

    await scanText(services, JAVA_TEXT);

    expect(screen.getByText('Facing W 92.4°')).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: 'Nether'})).toBeChecked();
  });

  test("preselects the player's dimension when the text has none", async () => {
    await openScan({
      playerPositions: [buildPlayerPosition({dimension: 'end'})],
    });

    await scanText(services, BEDROCK_TEXT);

    expect(screen.getByRole('radio', {name: 'End'})).toBeChecked();
  });

  test('pauses capturing', async () => {
    await openScan();

    await scanText(services, BEDROCK_TEXT);

    expect(services.camera.getActivePreview().captureIntervalMs).toBeNull();
  });

  test('Retry scans again', async () => {
    await openScan();
    await scanText(services, BEDROCK_TEXT);

    await pressButton('Retry');
    await scanText(services, 'Position: 7, 70, 9');

    expect(screen.getByLabelText('X 7')).toBeOnTheScreen();
  });

  test('Use passes the biome and the chosen dimension to the new location', async () => {
    await openScan();
    await scanText(services, JAVA_TEXT);

    await pressControl('radio', 'End');
    await pressButton('Use');
    await enterText('Name', 'Camp');
    await pressButton('Save');

    expect(getStoredDatabase(services).locations).toMatchObject([
      {x: 120, y: 64, z: -340, dimension: 'end', biome: 'Crimson Forest'},
    ]);
  });

  test('Set as my position stores it and goes back', async () => {
    await openScan();
    await scanText(services, JAVA_TEXT);

    await pressButton('Set as my position');

    expect(getStoredPosition()).toMatchObject({
      x: 120,
      y: 64,
      z: -340,
      dimension: 'nether',
      facingDeg: 92.4,
    });
    expect(screen.getByRole('button', {name: 'Add'})).toBeOnTheScreen();
  });

  test('stays on screen when the position cannot be stored', async () => {
    await openScan();
    await scanText(services, JAVA_TEXT);
    jest.spyOn(services.keyValueStore, 'setString').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await pressButton('Set as my position');

    expect(screen.getByText(/storage/i)).toBeOnTheScreen();
    expect(screen.getByText('Coordinates found')).toBeOnTheScreen();
  });
});

describe('opened from a location form', () => {
  beforeEach(async () => {
    await openScan();
    await pressButton('Manual entry');
    await enterText('Name', 'Camp');
    await pressButton('Scan');
  });

  test('Use fills that form', async () => {
    await scanText(services, BEDROCK_TEXT);
    await pressButton('Use');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Camp');
    expect(getCoordinateTexts()).toEqual(['120', '64', '-340']);
  });

  test('Manual entry returns to that form', async () => {
    await pressButton('Manual entry');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Camp');
  });
});

describe('opened from the position editor', () => {
  beforeEach(async () => {
    services = await openGuide();
    await pressButton('Edit position');
    await pressButton('Scan');
  });

  test('Set as my position is the main action', async () => {
    await scanText(services, BEDROCK_TEXT);

    const [mainButton] = screen.getAllByRole('button', {
      name: /Set as my position|Save as location/,
    });
    expect(mainButton).toHaveAccessibleName('Set as my position');
  });

  test('a scan a short walk away gives the guide a facing', async () => {
    await scanText(services, 'Position: 0, 64, -10');
    await pressButton('Set as my position');

    expect(screen.getByText('Turn around')).toBeOnTheScreen();
  });

  test('Manual entry stores a typed position and returns to the guide', async () => {
    await pressButton('Manual entry');
    await enterText('Z', '40');
    await pressButton('Set position');

    expect(getStoredPosition().z).toBe(40);
    expect(
      screen.getByRole('button', {name: 'Edit position'}),
    ).toBeOnTheScreen();
  });
});
