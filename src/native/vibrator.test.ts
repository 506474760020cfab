import {Vibration} from 'react-native';

import {vibrator} from './vibrator';

jest.mock('react-native', () => ({Vibration: {vibrate: jest.fn()}}));

test('vibrates once for 400 ms, without repeating', () => {
  vibrator.triggerVibration();

  expect(Vibration.vibrate.mock.calls).toEqual([[400]]);
});
