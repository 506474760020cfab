import {renderHook} from '@testing-library/react-native';

import {ServicesContext} from '@/services/ServicesContext';

import {
  CAPTURE_RECOGNITION_TIMEOUT_MS,
  useCaptureRecognition,
} from './useCaptureRecognition';
import {createFakeServices} from '../../test/fakes/createFakeServices';
import {advanceTime} from '../../test/userActions';

const RECOGNITION_DURATION_MS = 100;
const FIRST_CAPTURE = {filePath: '/cache/first.jpg', capturedAt: 1000};
const SECOND_CAPTURE = {filePath: '/cache/second.jpg', capturedAt: 2000};

let recognizeText;
let deletePath;
let onResult;
let onFailure;
let hook;

beforeEach(() => {
  const services = createFakeServices();
  recognizeText = services.textRecognizer.recognizeText.mockImplementation(
    () =>
      new Promise(resolve =>
        setTimeout(resolve, RECOGNITION_DURATION_MS, 'Position: 1, 2, 3'),
      ),
  );
  deletePath = jest.spyOn(services.fileSystem, 'deletePath');
  onResult = jest.fn();
  onFailure = jest.fn();
  hook = renderHook(
    ({isActive}) => useCaptureRecognition({isActive, onResult, onFailure}),
    {
      initialProps: {isActive: true},
      wrapper: ({children}) => (
        <ServicesContext value={services}>{children}</ServicesContext>
      ),
    },
  );
});

async function emitCapture(capture, elapsedMs = RECOGNITION_DURATION_MS) {
  hook.result.current(capture);
  await advanceTime(elapsedMs);
}

test('reports the reading with the time of its capture', async () => {
  await emitCapture(FIRST_CAPTURE);

  expect(onResult).toHaveBeenCalledWith(
    expect.objectContaining({x: 1, y: 2, z: 3}),
    1000,
  );
});

test('reports null for text without coordinates', async () => {
  recognizeText.mockResolvedValue('Game Menu');

  await emitCapture(FIRST_CAPTURE);

  expect(onResult).toHaveBeenCalledWith(null, 1000);
});

test('deletes a file only after its recognition', async () => {
  await emitCapture(FIRST_CAPTURE, 0);
  expect(deletePath).not.toHaveBeenCalled();

  await advanceTime(RECOGNITION_DURATION_MS);
  expect(deletePath).toHaveBeenCalledWith(FIRST_CAPTURE.filePath);
});

test('deletes a capture that arrives during a recognition without reading it', async () => {
  await emitCapture(FIRST_CAPTURE, 0);
  await emitCapture(SECOND_CAPTURE);

  expect(recognizeText).toHaveBeenCalledTimes(1);
  expect(deletePath).toHaveBeenCalledWith(SECOND_CAPTURE.filePath);
});

test('deletes the file of a failed recognition', async () => {
  recognizeText.mockRejectedValue(new Error('Recognition failed'));

  await emitCapture(FIRST_CAPTURE);

  expect(deletePath).toHaveBeenCalledWith(FIRST_CAPTURE.filePath);
});

test('reports a timeout as a failure', async () => {
  recognizeText.mockReturnValueOnce(new Promise(() => {}));

  await emitCapture(FIRST_CAPTURE, CAPTURE_RECOGNITION_TIMEOUT_MS);

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('recognizes the next capture after a timeout', async () => {
  recognizeText.mockReturnValueOnce(new Promise(() => {}));
  await emitCapture(FIRST_CAPTURE, CAPTURE_RECOGNITION_TIMEOUT_MS);

  await emitCapture(SECOND_CAPTURE);

  expect(onResult).toHaveBeenCalledWith(expect.anything(), 2000);
});

test('reports the reading when the file cannot be deleted', async () => {
  deletePath.mockRejectedValue(new Error('EBUSY'));

  await emitCapture(FIRST_CAPTURE);

  expect(onResult).toHaveBeenCalledTimes(1);
});

test('ignores a result from before a deactivation', async () => {
  await emitCapture(FIRST_CAPTURE, 0);

  hook.rerender({isActive: false});
  hook.rerender({isActive: true});
  await advanceTime(RECOGNITION_DURATION_MS);

  expect(onResult).not.toHaveBeenCalled();
});

test('ignores a result after unmounting', async () => {
  await emitCapture(FIRST_CAPTURE, 0);

  hook.unmount();
  await advanceTime(RECOGNITION_DURATION_MS);

  expect(onResult).not.toHaveBeenCalled();
});
