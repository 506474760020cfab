import {setUpTests} from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Every test that renders the app runs offline and fails on any network call.
const networkCall = jest.fn(() => {
  throw new Error('The network is unavailable');
});
Object.assign(globalThis, {
  fetch: networkCall,
  XMLHttpRequest: networkCall,
  WebSocket: networkCall,
});

beforeEach(() => {
  jest.useFakeTimers();
  networkCall.mockClear();
});

afterEach(() => {
  jest.clearAllTimers();
  expect(networkCall).not.toHaveBeenCalled();
});
