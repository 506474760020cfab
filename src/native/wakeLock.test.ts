import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import {wakeLock} from './wakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('acquiring the lock disables the screen timeout', () => {
  wakeLock.acquireLock();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('releasing the lock restores the screen timeout', () => {
  wakeLock.releaseLock();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
