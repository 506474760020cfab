import fc from 'fast-check';

import {DIMENSION_LABELS} from '@/models/dimension';

import {formatShareText} from './formatShareText';
import {parseShareLine} from './parseShareLine';
import {shareableLocationArbitrary} from '../../../test/shareArbitraries';

const GATE_TEXT = 'Gate 2 — -45 80 130 (Nether)';
const GATE_FIELDS = {
  name: 'Gate 2',
  x: '-45',
  y: '80',
  z: '130',
  dimension: 'Nether',
  biome: '',
  tags: [],
  notes: '',
};

test('parses every formatted field into the same field', () => {
  fc.assert(
    fc.property(shareableLocationArbitrary, location => {
      expect(parseShareLine(formatShareText(location, location.tags))).toEqual({
        ...location,
        x: String(location.x),
        y: String(location.y),
        z: String(location.z),
        dimension: DIMENSION_LABELS[location.dimension],
        biome: location.biome ?? '',
      });
    }),
    {seed: 1, numRuns: 3000},
  );
});

test('keeps a trailing number in the name', () => {
  expect(parseShareLine(GATE_TEXT)).toEqual(GATE_FIELDS);
});

test.each([
  '[21:41, 09/01/2027] Alex Stone: ',
  '[1/9/27, 9:41:07 PM] Alex: ',
  '1/9/27, 9:41 PM - Alex: ',
  '<Alex_99> ',
  '> ',
])('ignores the chat sender %j', sender => {
  expect(parseShareLine(sender + GATE_TEXT)).toEqual(GATE_FIELDS);
});

test('ignores chat text after the dimension', () => {
  expect(parseShareLine(`${GATE_TEXT} see you there!`)).toEqual(GATE_FIELDS);
});

test('accepts a hyphen in place of the em dash', () => {
  expect(parseShareLine('Gate 2 - -45 80 130 (Nether)')).toEqual(GATE_FIELDS);
});

test('returns null for a chat line', () => {
  expect(parseShareLine('ok — see you there (maybe at 8)')).toBeNull();
});

test('returns null for two locations on one line', () => {
  expect(parseShareLine(`Home — 1 2 3 (End) and ${GATE_TEXT}`)).toBeNull();
});
