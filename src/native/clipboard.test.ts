import SystemClipboard from '@react-native-clipboard/clipboard';

import {clipboard} from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

test('reads the copied text', async () => {
  SystemClipboard.getString.mockResolvedValue('120 64 -340');

  expect(await clipboard.getText()).toBe('120 64 -340');
});

test('reads an image copied on Android as empty text', async () => {
  SystemClipboard.getString.mockResolvedValue('null');

  expect(await clipboard.getText()).toBe('');
});

test('writes text to the system clipboard', () => {
  clipboard.setText('120 64 -340');

  expect(SystemClipboard.setString).toHaveBeenCalledWith('120 64 -340');
});
