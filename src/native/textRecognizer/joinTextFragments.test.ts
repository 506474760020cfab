import {joinTextFragments} from './joinTextFragments';

const CHARACTER_WIDTH = 12;
const LINE_HEIGHT = 20;

/** Positions `text` at (left, top), then rotates it clockwise about the origin. */
function buildFragment(text, left, top, rotationDeg = 0) {
  function buildPoint(x, y) {
    const angleRad = Math.atan2(y, x) + (rotationDeg * Math.PI) / 180;
    const radius = Math.hypot(x, y);
    return {x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad)};
  }
  return {
    text,
    topLeft: buildPoint(left, top),
    topRight: buildPoint(left + text.length * CHARACTER_WIDTH, top),
    bottomLeft: buildPoint(left, top + LINE_HEIGHT),
  };
}

test('returns an empty string without fragments', () => {
  expect(joinTextFragments([])).toBe('');
});

test('orders lines from top to bottom', () => {
  const fragments = [buildFragment('Block', 0, 22), buildFragment('XYZ', 0, 0)];

  expect(joinTextFragments(fragments)).toBe('XYZ\nBlock');
});

test('joins the fragments of one row from left to right', () => {
  const fragments = [
    buildFragment('64, -340', 180, 0),
    buildFragment('Position:', 0, 3),
    buildFragment('120,', 120, 5),
  ];

  expect(joinTextFragments(fragments)).toBe('Position: 120, 64, -340');
});

test('keeps the right column of the debug overlay on its own line', () => {
  const fragments = [
    buildFragment('Block: 120 64 -340', 0, 0),
    buildFragment('1920x1080', 900, 0),
  ];

  expect(joinTextFragments(fragments)).toBe('Block: 120 64 -340\n1920x1080');
});

test.each([-8, 8, 90, 180, 270])(
  'keeps rows intact in an image rotated by %i°',
  rotationDeg => {
    const fragments = [
      buildFragment('7 4 -22', 90, 22, rotationDeg),
      buildFragment('XYZ:', 0, 0, rotationDeg),
      buildFragment('Chunk:', 0, 22, rotationDeg),
      buildFragment('120.500 / 64.00000 / -340.500', 60, 0, rotationDeg),
    ];

    expect(joinTextFragments(fragments)).toBe(
      'XYZ: 120.500 / 64.00000 / -340.500\nChunk: 7 4 -22',
    );
  },
);
