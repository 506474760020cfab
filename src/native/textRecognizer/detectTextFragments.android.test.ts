import {PhotoRecognizer} from 'react-native-vision-camera-ocr-plus';

import {detectTextFragments} from './detectTextFragments.android';

jest.mock('react-native-vision-camera-ocr-plus', () => ({
  PhotoRecognizer: jest.fn(),
}));

const CORNER_POINTS = [
  {x: 10, y: 20},
  {x: 90, y: 20},
  {x: 90, y: 40},
  {x: 10, y: 40},
];

function detectWithLines(lines) {
  PhotoRecognizer.mockResolvedValue({blocks: [{lines}]});
  return detectTextFragments('/cache/my image.jpg');
}

test('converts a line to a fragment', async () => {
  const fragments = await detectWithLines([
    {lineText: 'XYZ:', lineCornerPoints: CORNER_POINTS},
  ]);

  expect(fragments).toEqual([
    {
      text: 'XYZ:',
      topLeft: {x: 10, y: 20},
      topRight: {x: 90, y: 20},
      bottomLeft: {x: 10, y: 40},
    },
  ]);
});

test('skips a line without corner points', async () => {
  const fragments = await detectWithLines([
    {lineText: '64', lineCornerPoints: []},
  ]);

  expect(fragments).toEqual([]);
});

test('passes the path without percent-encoding', async () => {
  await detectWithLines([]);

  expect(PhotoRecognizer).toHaveBeenLastCalledWith({
    uri: '/cache/my image.jpg',
  });
});
