import {launchImageLibrary} from 'react-native-image-picker';

import {imagePicker} from './imagePicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const ASSET = {
  uri: 'file:///tmp/picked%20image.png',
  fileName: 'picked image.png',
  type: 'image/png',
  fileSize: 2048,
  width: 1920,
  height: 1080,
};

function pickWithResponse(response) {
  launchImageLibrary.mockResolvedValue(response);
  return imagePicker.pickImages(2);
}

test('converts an asset to a picked image with a decoded path', async () => {
  expect(await pickWithResponse({assets: [ASSET]})).toEqual({
    status: 'picked',
    images: [
      {
        filePath: '/tmp/picked image.png',
        mimeType: 'image/png',
        byteCount: 2048,
        width: 1920,
        height: 1080,
      },
    ],
  });
});

test('converts the image/jpg type of iOS to image/jpeg', async () => {
  const {images} = await pickWithResponse({
    assets: [{...ASSET, type: 'image/jpg'}],
  });

  expect(images[0].mimeType).toBe('image/jpeg');
});

test('returns at most selectionLimit images', async () => {
  const {images} = await pickWithResponse({assets: [ASSET, ASSET, ASSET]});

  expect(images).toHaveLength(2);
});

test.each([
  ['a dismissed picker', 'cancelled', {didCancel: true}],
  ['a permission error', 'denied', {errorCode: 'permission'}],
  ['any other error', 'failed', {errorCode: 'others', errorMessage: 'Error'}],
  ['an unwritten file', 'failed', {assets: [{...ASSET, fileSize: undefined}]}],
  [
    'an undecodable file',
    'failed',
    {assets: [{...ASSET, width: -1, height: -1}]},
  ],
  [
    'an unsupported format',
    'failed',
    {assets: [{...ASSET, type: 'image/tiff'}]},
  ],
])('reports %s as %s', async (_description, status, response) => {
  expect(await pickWithResponse(response)).toEqual({status});
});
