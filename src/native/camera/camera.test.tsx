import {act, renderHook, waitFor} from '@testing-library/react-native';
import {
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';

import {camera} from './camera';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: jest.fn(),
  useCameraPermission: jest.fn(),
}));

function setSystemStatus(status) {
  useCameraPermission.mockReturnValue({
    status,
    hasPermission: status === 'authorized',
    canRequestPermission: status === 'not-determined',
    requestPermission: async () => status === 'authorized',
  });
}

async function renderRefusedPermission() {
  setSystemStatus('not-determined');
  const hook = renderHook(camera.usePermission);
  await act(() => hook.result.current.requestPermission());
  return hook;
}

test.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the system status %s as %s', (systemStatus, expected) => {
  setSystemStatus(systemStatus);

  const {result} = renderHook(camera.usePermission);

  expect(result.current.status).toBe(expected);
});

test('reports the first refusal on Android as denied', async () => {
  const {result} = await renderRefusedPermission();

  expect(result.current.status).toBe('denied');
});

test('reports a permission granted in Settings after a refusal', async () => {
  const {result, rerender} = await renderRefusedPermission();

  setSystemStatus('authorized');
  rerender();

  expect(result.current.status).toBe('granted');
});

test('is available while the device list loads', () => {
  getDefaultCameraDevice.mockReturnValue(new Promise(() => {}));

  const {result} = renderHook(camera.useIsAvailable);

  expect(result.current).toBe(true);
});

test('is unavailable without a back camera', async () => {
  getDefaultCameraDevice.mockResolvedValue(undefined);

  const {result} = renderHook(camera.useIsAvailable);

  await waitFor(() => expect(result.current).toBe(false));
});
