import {screen} from '@testing-library/react-native';

import {
  getCoordinateTexts,
  openCaptureScreen,
  scanText,
} from '../captureActions';
import {createFakeServices} from '../fakes/createFakeServices';
import {pressButton} from '../userActions';

test('check 3: scanned text prefills the location form', async () => {
  const services = await openCaptureScreen('Scan');

  await scanText(services, 'XYZ: 120 / 64 / -340');
  await pressButton('Use');

  expect(screen.getByRole('heading', {name: 'New location'})).toBeOnTheScreen();
  expect(getCoordinateTexts()).toEqual(['120', '64', '-340']);
  expect(screen.getByRole('radio', {name: 'Overworld'})).toBeChecked();
});

test('check 4: a denied camera is explained, with Open settings and Manual entry', async () => {
  const services = createFakeServices();
  services.camera.permissionStatus = 'denied';

  await openCaptureScreen('Scan', services);

  expect(
    screen.getByText(/needs the camera to read coordinates/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Open settings'})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Manual entry'})).toBeOnTheScreen();
});
