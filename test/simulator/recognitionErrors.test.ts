import {createRandom} from '../createRandom';
import {createNoisyRecognizer} from './recognitionErrors';

const OVERLAY_TEXT = 'Position: 120, 64, -341';
const FRAME_COUNT = 50_000;

const recognizeText = createNoisyRecognizer(createRandom(1));
const texts = Array.from({length: FRAME_COUNT}, () =>
  recognizeText(OVERLAY_TEXT),
);

test('leaves 20% of frames unreadable', () => {
  expect(texts.filter(text => text === '').length / FRAME_COUNT).toBeCloseTo(
    0.2,
  );
});

test('misreads 10% of frames', () => {
  const misreads = texts.filter(text => text !== '' && text !== OVERLAY_TEXT);
  expect(misreads.length / FRAME_COUNT).toBeCloseTo(0.1);
});

test.each([
  ['a lost minus', 'Position: 120, 64, 341'],
  ['a substituted digit', 'Position: 128, 64, -341'],
  ['an inserted digit', 'Position: 120, 674, -341'],
  ['a dropped digit', 'Position: 120, 64, -31'],
])('produces %s', (_name, expected) => {
  expect(texts.includes(expected)).toBe(true);
});
