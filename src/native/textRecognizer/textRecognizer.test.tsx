import {NativeModules} from 'react-native';

const detectTextFragments = jest.fn();
NativeModules.VisionTextDetector = {detectTextFragments};

// Loaded after the assignment, because the spec resolves its native module on import.
// The React Native preset selects the iOS implementation.
const {textRecognizer} = require('./textRecognizer');

function buildFragment(text, left) {
  return {
    text,
    topLeft: {x: left, y: 0},
    topRight: {x: left + 80, y: 0},
    bottomLeft: {x: left, y: 20},
  };
}

test('passes the image path to the Vision module', async () => {
  detectTextFragments.mockResolvedValue([]);

  await textRecognizer.recognizeText('/tmp/my image.jpg');

  expect(detectTextFragments).toHaveBeenLastCalledWith('/tmp/my image.jpg');
});

test('returns the detected fragments in reading order', async () => {
  detectTextFragments.mockResolvedValue([
    buildFragment('120, 64, -340', 90),
    buildFragment('Position:', 0),
  ]);

  expect(await textRecognizer.recognizeText('/tmp/image.jpg')).toBe(
    'Position: 120, 64, -340',
  );
});

test('rejects when the Vision module cannot decode the image', async () => {
  detectTextFragments.mockRejectedValue({code: 'undecodable_image'});

  await expect(textRecognizer.recognizeText('/tmp/image.jpg')).rejects.toEqual({
    code: 'undecodable_image',
  });
});
