import {Platform, Share} from 'react-native';
import FileShare from 'react-native-share';

import {shareSheet} from './shareSheet';

jest.mock('react-native', () => ({Platform: {}, Share: {share: jest.fn()}}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

beforeEach(() => {
  FileShare.open.mockResolvedValue({success: true, message: 'OK'});
});

test('shares text as a message', async () => {
  await shareSheet.shareText('Home');

  expect(Share.share).toHaveBeenCalledWith({message: 'Home'});
});

test('shares one file as a single URI', async () => {
  await shareSheet.shareFiles(['/cache/backup.json']);

  expect(FileShare.open).toHaveBeenLastCalledWith(
    expect.objectContaining({url: 'file:///cache/backup.json'}),
  );
});

test('shares several files with their text', async () => {
  await shareSheet.shareFiles(['/cache/1.png', '/cache/2.png'], 'Home');

  expect(FileShare.open).toHaveBeenLastCalledWith(
    expect.objectContaining({
      urls: ['file:///cache/1.png', 'file:///cache/2.png'],
      message: 'Home',
    }),
  );
});

test.each([
  ['ios', 'completed'],
  ['android', 'unconfirmed'],
])('reports a successful share on %s as %s', async (platform, expected) => {
  Platform.OS = platform;

  expect(await shareSheet.shareFiles(['/cache/1.png'])).toBe(expected);
});

test.each([
  ['ios', 'cancelled'],
  ['android', 'unconfirmed'],
])('reports a cancelled result on %s as %s', async (platform, expected) => {
  Platform.OS = platform;
  FileShare.open.mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {dismissedAction: true, success: false, message: 'CANCELED'};
  });

  expect(await shareSheet.shareFiles(['/cache/1.png'])).toBe(expected);
});
