import {matchSeedGlyph} from './matchGlyph';
import {readTextLine} from './readTextLine';
import {drawScreenshot} from '../../../../test/overlay/drawScreenshot';

/** Draws `text`, and reads it from the glyph at `seedColumnIndex`. */
function readDrawnText(text, {styleName = 'java', seedColumnIndex = 0} = {}) {
  const image = drawScreenshot(styleName, [text], {scale: 1, marginCells: 4});
  const grid = {
    left: 4 + seedColumnIndex,
    top: 4,
    scale: 1,
    textBrightness: 224,
  };
  return readTextLine(image, matchSeedGlyph(image, grid)).text;
}

test.each([
  '0123456789',
  'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  'abcdefghijklmnopqrstuvwxyz',
])('reads the glyphs %s', text => {
  expect(readDrawnText(text)).toBe(text);
});

test.each(['java', 'bedrock'])('reads the punctuation of %s', styleName => {
  const text = 'A: (1.5, -2) / [a_b] <c>';

  expect(readDrawnText(text, {styleName})).toBe(text);
});

test('reads in both directions from a seed inside the line', () => {
  expect(readDrawnText('123 456', {seedColumnIndex: 22})).toBe('123 456');
});

test('marks an unknown glyph with a question mark', () => {
  expect(readDrawnText('12Ж4')).toBe('12?4');
});
