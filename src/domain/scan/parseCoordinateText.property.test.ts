import fc from 'fast-check';

import {MAX_HORIZONTAL_COORDINATE} from '@/models/coordinates';

import {parseCoordinateText} from './parseCoordinateText';

const OPTIONS = {seed: 1, numRuns: 2000};
// prettier-ignore
const BEDROCK_LABELS = [
  'Position: ', 'Position\u00a0: ', 'Coordenadas: ', 'Posição: ', 'Posizione: ', 'Positie: ',
  'Posisjon: ', 'Posisi: ', 'Pozycja: ', 'Pozice: ', 'Pozícia: ', 'Asema: ', 'Hely: ', 'Konum: ',
  'Позиция: ', 'Позиція: ', 'Θέση: ', '위치: ', '位置: ', '位置：', '',
];
const OTHER_OVERLAY_LINES = [
  'Minecraft 1.20.1 (1.20.1/vanilla)',
  'Chunks[C] W: 961, 609 E: 153,94,481',
  'Targeted Block: 118, 63, -341',
  'Targeted Fluid: 118, 63, -341',
  'Looking at: 118 63 -341',
  'Looking at liquid: 118 63 -341',
  'Chunk: 8 0 11 in 7 4 -22',
  'Chunk: 7 4 -22 [7 10 in r.0.-1.mca]',
  'Chunk-relative: 8 0 11',
  'Section-relative: 10 12 11',
];

/** Generates values with three decimals, as F3 prints them. */
function createCoordinateArbitrary(min, max) {
  return fc
    .tuple(fc.integer({min, max: max - 1}), fc.integer({min: 0, max: 999}))
    .map(([block, thousandths]) => block + thousandths / 1000);
}

const horizontalArbitrary = fc.oneof(
  createCoordinateArbitrary(-2000, 2000),
  createCoordinateArbitrary(
    -MAX_HORIZONTAL_COORDINATE,
    MAX_HORIZONTAL_COORDINATE,
  ),
);
const positionArbitrary = fc.record({
  x: horizontalArbitrary,
  y: createCoordinateArbitrary(-128, 3000),
  z: horizontalArbitrary,
});

function getBlock({x, y, z}) {
  return {x: Math.floor(x), y: Math.floor(y), z: Math.floor(z)};
}

function formatXyzLine({x, y, z}) {
  return `XYZ: ${x.toFixed(3)} / ${y.toFixed(5)} / ${z.toFixed(3)}`;
}

function joinBlock(position, separator) {
  return Object.values(getBlock(position)).join(separator);
}

test('reads the XYZ line among other overlay lines in any order', () => {
  const linesArbitrary = fc.shuffledSubarray(OTHER_OVERLAY_LINES);
  fc.assert(
    fc.property(
      positionArbitrary,
      linesArbitrary,
      linesArbitrary,
      (position, before, after) => {
        const text = [...before, formatXyzLine(position), ...after].join('\n');
        expect(parseCoordinateText(text)).toMatchObject(getBlock(position));
      },
    ),
    OPTIONS,
  );
});

test('reads no position from the other overlay lines', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(OTHER_OVERLAY_LINES), lines => {
      expect(parseCoordinateText(lines.join('\n'))).toBeNull();
    }),
    OPTIONS,
  );
});

test('reads an XYZ line with decimal commas', () => {
  fc.assert(
    fc.property(positionArbitrary, position => {
      const text = formatXyzLine(position).replaceAll('.', ',');
      expect(parseCoordinateText(text)).toMatchObject(getBlock(position));
    }),
    OPTIONS,
  );
});

test('reads the Bedrock line in every language', () => {
  fc.assert(
    fc.property(
      positionArbitrary,
      fc.constantFrom(...BEDROCK_LABELS),
      (position, label) => {
        const text = `12 64 3\n${label}${joinBlock(position, ', ')}\nDays played: 12`;
        expect(parseCoordinateText(text)).toMatchObject(getBlock(position));
      },
    ),
    OPTIONS,
  );
});

test('never returns a wrong position for XYZ and Block lines with one misread character', () => {
  const editArbitrary = fc.record({
    index: fc.nat(70),
    deleteCount: fc.nat(1),
    insertion: fc.constantFrom('', ...'0178-., /Ol~=:'),
  });
  fc.assert(
    fc.property(
      positionArbitrary,
      editArbitrary,
      (position, {index, deleteCount, insertion}) => {
        const characters = [
          ...`${formatXyzLine(position)}\nBlock: ${joinBlock(position, ' ')}`,
        ];
        characters.splice(index, deleteCount, insertion);
        const text = characters.join('');
        // A whole value lies on the boundary of two blocks, so it confirms either.
        fc.pre(!Object.values(position).some(Number.isInteger));

        expect(parseCoordinateText(text) ?? getBlock(position)).toMatchObject(
          getBlock(position),
        );
      },
    ),
    {...OPTIONS, numRuns: 10_000},
  );
});

test('never returns a wrong position for an XYZ line cropped on the right', () => {
  fc.assert(
    fc.property(positionArbitrary, fc.nat(50), (position, length) => {
      const text = formatXyzLine(position).slice(0, length);
      // Cropping "-5.001" to "-5.0" leaves a valid value on the block boundary.
      fc.pre(!/\.0+$/.test(text));

      expect(parseCoordinateText(text) ?? getBlock(position)).toMatchObject(
        getBlock(position),
      );
    }),
    OPTIONS,
  );
});

test('returns null or whole coordinates inside the world border for any text', () => {
  const tokenArbitrary = fc.oneof(
    fc.constantFrom(
      'XYZ: ',
      'Position: ',
      'x:',
      ' z:',
      '/tp ',
      ' ~ ',
      '-0',
      '\n',
    ),
    fc
      .tuple(fc.integer(), fc.constantFrom(' ', ', ', ' / ', '.', ','))
      .map(parts => parts.join('')),
  );
  fc.assert(
    fc.property(fc.array(tokenArbitrary), tokens => {
      const {x = 0, z = 0} = parseCoordinateText(tokens.join('')) ?? {};
      return [x, z].every(
        value =>
          Number.isInteger(value) &&
          !Object.is(value, -0) &&
          Math.abs(value) <= MAX_HORIZONTAL_COORDINATE,
      );
    }),
    OPTIONS,
  );
});

// A pattern with quadratic backtracking would take minutes on each of these.
test.each([
  '1',
  '1 ',
  '1,',
  '1.',
  '1 / ',
  '- ',
  ' ',
  '\n',
  '(1',
  'x:1,',
  'b: A',
  'a ',
  '!',
])('reads a position after 100,000 repetitions of %j', filler => {
  const text = `${filler.repeat(100_000)}\nbase at 100 64 -200`;
  expect(parseCoordinateText(text)).toMatchObject({x: 100, y: 64, z: -200});
});
