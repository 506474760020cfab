import {layOutLabels} from './layOutLabels';

const BELOW = 28;
const ABOVE = -28;

function buildAnchor(x, y, label = {width: 100, height: 16}) {
  return {x, y, radius: 18, label};
}

test('puts a label below its marker', () => {
  expect(layOutLabels([buildAnchor(0, 0), buildAnchor(100, 0)])).toEqual([
    BELOW,
    BELOW,
  ]);
});

test('moves a label above its marker to avoid an earlier label', () => {
  expect(layOutLabels([buildAnchor(0, 0), buildAnchor(99, 0)])).toEqual([
    BELOW,
    ABOVE,
  ]);
});

test('moves a label above its marker to avoid another marker', () => {
  expect(layOutLabels([buildAnchor(0, 0), buildAnchor(0, 44, null)])).toEqual([
    ABOVE,
    null,
  ]);
});

test('hides a label that fits on neither side', () => {
  const anchors = [buildAnchor(0, 0), buildAnchor(44, 0), buildAnchor(88, 0)];

  expect(layOutLabels(anchors)).toEqual([BELOW, ABOVE, null]);
});
