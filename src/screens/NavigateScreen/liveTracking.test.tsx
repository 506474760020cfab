import {screen} from '@testing-library/react-native';

import {openGuide} from '../../../test/guideActions';
import {getStoredDatabase} from '../../../test/renderApp';
import {advanceTime, captureText, pressButton} from '../../../test/userActions';

async function startLiveTracking(scenario) {
  const services = await openGuide({edition: 'bedrock', ...scenario});
  await pressButton('Go live');
  await pressButton('Start');
  return services;
}

async function captureZValues(services, zValues) {
  for (const z of zValues) {
    await captureText(services, `Position: 0, 64, ${z}`);
  }
}

describe('aiming', () => {
  test.each([
    ['java', /Press F3/],
    ['bedrock', /Show Coordinates/],
  ])(
    'explains how to show coordinates in %s',
    async (edition, expectedText) => {
      await openGuide({edition});

      await pressButton('Go live');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('shows what the camera reads', async () => {
    const services = await openGuide();
    await pressButton('Go live');

    await captureText(services, 'XYZ: 12.5 / 70.0 / -3.2');

    expect(screen.getByText('Reading 12 70 −4')).toBeOnTheScreen();
  });

  test('offers manual entry when the camera is denied', async () => {
    const services = await openGuide();
    services.camera.permissionStatus = 'denied';
    await pressButton('Go live');

    await pressButton('Manual entry');

    expect(screen.getByText('Your position')).toBeOnTheScreen();
  });

  test('turns the camera off when cancelled', async () => {
    const services = await openGuide();
    await pressButton('Go live');

    await pressButton('Close');

    expect(services.camera.getActivePreview()).toBeUndefined();
  });
});

test('readings update the guide without a tap', async () => {
  const services = await startLiveTracking();

  await captureZValues(services, [2, 4, 6, 8, 10]);

  expect(screen.getByLabelText('90 blocks')).toBeOnTheScreen();
});

test.each([
  [false, 500],
  [true, 1000],
])(
  'with lowPower %s, captures every %i ms',
  async (lowPower, expectedIntervalMs) => {
    const services = await startLiveTracking({settings: {lowPower}});

    expect(services.camera.getActivePreview().captureIntervalMs).toBe(
      expectedIntervalMs,
    );
  },
);

test('shows that tracking is lost when readings stop', async () => {
  const services = await startLiveTracking();
  await captureZValues(services, [2, 4, 6, 8]);

  await advanceTime(10_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/Tracking lost/);
});

test('does not store every reading', async () => {
  const services = await startLiveTracking();

  await captureZValues(services, [2, 4, 6, 8]);

  expect(getStoredDatabase(services).playerPositions[0].z).toBe(0);
});

test('stores the live position within five seconds', async () => {
  const services = await startLiveTracking();
  await captureZValues(services, [2, 4, 6, 8]);

  await advanceTime(5000);

  expect(getStoredDatabase(services).playerPositions[0].z).toBe(8);
});

test('stores the live position on leaving', async () => {
  const services = await startLiveTracking();
  await captureZValues(services, [2, 4, 6, 8]);

  await pressButton('Close');

  expect(getStoredDatabase(services).playerPositions[0].z).toBe(8);
});

test('keeps the screen on while it runs', async () => {
  const {wakeLock} = await startLiveTracking();

  expect(wakeLock.acquireLock).toHaveBeenCalledTimes(1);
  expect(wakeLock.releaseLock).not.toHaveBeenCalled();
});

test('Stop live releases the camera and the wake lock', async () => {
  const {camera, wakeLock} = await startLiveTracking();

  await pressButton('Stop live');

  expect(camera.getActivePreview()).toBeUndefined();
  expect(wakeLock.releaseLock).toHaveBeenCalledTimes(1);
});

test('stops by itself after five minutes without a reading', async () => {
  await startLiveTracking();

  await advanceTime(301_000);

  expect(screen.getByRole('button', {name: 'Go live'})).toBeOnTheScreen();
});

test('turns the camera off on arrival', async () => {
  const services = await startLiveTracking({player: {z: 80}});

  await captureZValues(services, [82, 84, 86, 88, 90, 92, 94, 96]);

  expect(screen.getByText('Arrived')).toBeOnTheScreen();
  expect(services.camera.getActivePreview()).toBeUndefined();
});
