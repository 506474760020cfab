import {calculateCropBounds} from './calculateCropBounds';

const FRAME = {width: 1200, height: 1600};
const BOX = {x: 20, y: 100, width: 360, height: 150};

test('offsets the box by the columns that a tall preview hides', () => {
  const framing = {previewWidth: 400, previewHeight: 800, box: BOX};

  expect(calculateCropBounds(framing, FRAME)).toEqual({
    left: 240,
    top: 200,
    right: 960,
    bottom: 500,
  });
});

test('offsets the box by the rows that a square preview hides', () => {
  const framing = {previewWidth: 400, previewHeight: 400, box: BOX};

  expect(calculateCropBounds(framing, FRAME)).toEqual({
    left: 60,
    top: 500,
    right: 1140,
    bottom: 950,
  });
});

test('clamps a box that exceeds the frame', () => {
  const box = {x: -10, y: -10, width: 320, height: 420};
  const framing = {previewWidth: 300, previewHeight: 400, box};

  expect(calculateCropBounds(framing, FRAME)).toEqual({
    left: 0,
    top: 0,
    right: 1200,
    bottom: 1600,
  });
});
