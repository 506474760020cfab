import {unlink} from '@dr.pogodin/react-native-fs';
import {render, screen} from '@testing-library/react-native';
import {HybridFrameConverter, useFrameOutput} from 'react-native-vision-camera';

import {CameraPreview} from './CameraPreview';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async () => true,
  unlink: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  HybridFrameConverter: {convertFrameToImage: jest.fn()},
  useFrameOutput: jest.fn(),
}));
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

const START_TIME = Date.parse('2026-01-01T12:00:00Z');
const CAPTURE_PATH = '/cache/nitro_image_1.jpg';
const PROPS = {
  isActive: true,
  captureIntervalMs: 500,
  framing: {
    previewWidth: 300,
    previewHeight: 400,
    box: {x: 10, y: 100, width: 280, height: 50},
  },
  onCapture: jest.fn(),
  onError: jest.fn(),
};

const frame = {dispose: jest.fn()};
const croppedImage = {saveToTemporaryFileAsync: jest.fn(), dispose: jest.fn()};
const image = {
  width: 1200,
  height: 1600,
  cropAsync: jest.fn(async () => croppedImage),
  dispose: jest.fn(),
};

async function emitFrameAfter(delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  useFrameOutput.mock.lastCall[0].onFrame?.(frame);
  await jest.advanceTimersByTimeAsync(0);
}

function setSaveDuration(durationMs) {
  croppedImage.saveToTemporaryFileAsync.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, durationMs, CAPTURE_PATH)),
  );
}

function failNextConversion() {
  HybridFrameConverter.convertFrameToImage.mockImplementationOnce(() => {
    throw new Error('Unsupported format');
  });
}

beforeEach(() => {
  jest.useFakeTimers({now: START_TIME});
  jest.clearAllMocks();
  HybridFrameConverter.convertFrameToImage.mockReturnValue(image);
  croppedImage.saveToTemporaryFileAsync.mockResolvedValue(CAPTURE_PATH);
  render(<CameraPreview {...PROPS} />);
});

test('emits a capture with the time of its frame', async () => {
  setSaveDuration(100);

  await emitFrameAfter(0);
  await jest.advanceTimersByTimeAsync(100);

  expect(PROPS.onCapture).toHaveBeenCalledWith({
    filePath: CAPTURE_PATH,
    capturedAt: START_TIME,
  });
});

test('crops to the latest framing box', async () => {
  const box = {x: 0, y: 50, width: 100, height: 100};
  screen.rerender(
    <CameraPreview {...PROPS} framing={{...PROPS.framing, box}} />,
  );

  await emitFrameAfter(0);

  expect(image.cropAsync).toHaveBeenCalledWith(0, 200, 400, 600);
});

test('captures at most once per interval', async () => {
  await emitFrameAfter(0);
  await emitFrameAfter(499);
  await emitFrameAfter(1);

  const captureTimes = PROPS.onCapture.mock.calls.map(
    ([capture]) => capture.capturedAt,
  );
  expect(captureTimes).toEqual([START_TIME, START_TIME + 500]);
});

test('skips frames while a capture is being saved', async () => {
  setSaveDuration(1000);

  await emitFrameAfter(0);
  await emitFrameAfter(600);

  expect(HybridFrameConverter.convertFrameToImage).toHaveBeenCalledTimes(1);
});

test.each([{isActive: false}, {captureIntervalMs: null}])(
  'converts no frame with %j',
  async overrides => {
    screen.rerender(<CameraPreview {...PROPS} {...overrides} />);

    await emitFrameAfter(0);

    expect(HybridFrameConverter.convertFrameToImage).not.toHaveBeenCalled();
  },
);

test('disposes of failed, skipped and captured frames', async () => {
  failNextConversion();

  await emitFrameAfter(0);
  await emitFrameAfter(100);
  await emitFrameAfter(400);

  expect(frame.dispose).toHaveBeenCalledTimes(3);
});

test('disposes of both images when saving fails', async () => {
  croppedImage.saveToTemporaryFileAsync.mockRejectedValue(new Error('ENOSPC'));

  await emitFrameAfter(0);

  expect(image.dispose).toHaveBeenCalledTimes(1);
  expect(croppedImage.dispose).toHaveBeenCalledTimes(1);
});

test('reports a failed conversion', async () => {
  failNextConversion();

  await emitFrameAfter(0);

  expect(PROPS.onError.mock.lastCall[0].message).toMatch('Unsupported format');
});

test('continues to capture after a failed save', async () => {
  croppedImage.saveToTemporaryFileAsync.mockRejectedValueOnce(
    new Error('ENOSPC'),
  );

  await emitFrameAfter(0);
  await emitFrameAfter(500);

  expect(PROPS.onCapture).toHaveBeenCalledTimes(1);
});

test('deletes a capture that finishes after unmounting', async () => {
  setSaveDuration(100);
  await emitFrameAfter(0);

  screen.unmount();
  await jest.advanceTimersByTimeAsync(100);

  expect(unlink).toHaveBeenCalledWith(CAPTURE_PATH);
  expect(PROPS.onCapture).not.toHaveBeenCalled();
});
