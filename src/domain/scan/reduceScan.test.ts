import {parseCoordinateText} from './parseCoordinateText';
import {INITIAL_SCAN_STATE, reduceScan} from './reduceScan';
import {createRandom} from '../../../test/createRandom';
import {createNoisyRecognizer} from '../../../test/simulator/recognitionErrors';

const TEXT = 'Position: 120, 64, -340';
const FAILED = {type: 'failed'};
const TIMED_OUT = {type: 'timed-out'};

function buildRecognizedEvents(text, count = 1) {
  return Array(count).fill({
    type: 'recognized',
    reading: parseCoordinateText(text),
  });
}

function replayEvents(...events) {
  return events.flat().reduce(reduceScan, INITIAL_SCAN_STATE);
}

test('one reading starts the confirmation', () => {
  expect(replayEvents(buildRecognizedEvents(TEXT))).toMatchObject({
    status: 'confirming',
    result: null,
  });
});

test('frames without coordinates do not interrupt the confirmation', () => {
  const state = replayEvents(
    buildRecognizedEvents(TEXT, 4),
    buildRecognizedEvents('', 10),
    buildRecognizedEvents(TEXT),
  );

  expect(state.result).toMatchObject({x: 120, y: 64, z: -340});
});

test('a minus sign that half of the frames lose confirms neither position', () => {
  const eventPair = [
    ...buildRecognizedEvents(TEXT),
    ...buildRecognizedEvents('Position: 120, 64, 340'),
  ];

  expect(replayEvents(...Array(10).fill(eventPair)).result).toBeNull();
});

test('a result is final', () => {
  const state = replayEvents(
    buildRecognizedEvents(TEXT, 5),
    buildRecognizedEvents('Position: 1, 2, 3', 12),
  );

  expect(state.result.x).toBe(120);
});

test('the search continues after the timeout', () => {
  expect(
    replayEvents(TIMED_OUT, buildRecognizedEvents(TEXT, 5)).result,
  ).not.toBeNull();
});

test('three consecutive failures end the scan', () => {
  expect(replayEvents(FAILED, FAILED, FAILED).status).toBe('failed');
});

test('a recognized frame resets the failure count', () => {
  expect(
    replayEvents(FAILED, FAILED, buildRecognizedEvents(''), FAILED).status,
  ).toBe('searching');
});

test('confirms no wrong position in 1,000 scans with recognition errors', () => {
  const addRecognitionErrors = createNoisyRecognizer(createRandom(1));

  for (let scanIndex = 0; scanIndex < 1000; scanIndex++) {
    let state = INITIAL_SCAN_STATE;
    while (state.result === null) {
      state = reduceScan(
        state,
        ...buildRecognizedEvents(addRecognitionErrors(TEXT)),
      );
    }
    expect(state.result).toMatchObject({x: 120, y: 64, z: -340});
  }
});
