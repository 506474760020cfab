import fc from 'fast-check';

import {
  MAX_HORIZONTAL_COORDINATE,
  MAX_LOCATION_Y,
  MIN_LOCATION_Y,
} from '@/models/coordinates';
import {DIMENSIONS} from '@/models/dimension';
import {MAX_TAG_LENGTH} from '@/models/tag';

/** Text that has a meaning in share text, CSV or JSON. */
const SYNTAX_FRAGMENTS = [
  ' · ',
  '#',
  'Name: ',
  'Biome: ',
  'Notes: ',
  ' — 1 2 3 (End)',
  '<Alex> ',
  '[9:41] Alex: ',
  ', x, y, z,',
  '[{"',
  '😀',
];

function createTextArbitrary(excludedCharacters: string[] = []) {
  return fc
    .array(fc.oneof(fc.constantFrom(...SYNTAX_FRAGMENTS), fc.string()), {
      minLength: 1,
      maxLength: 3,
    })
    .map(fragments => fragments.join('').trim())
    .filter(text => text !== '' && text.length <= MAX_TAG_LENGTH)
    .filter(
      text => !excludedCharacters.some(character => text.includes(character)),
    );
}

const horizontalCoordinateArbitrary = fc.integer({
  min: -MAX_HORIZONTAL_COORDINATE,
  max: MAX_HORIZONTAL_COORDINATE,
});

/** Locations without the characters that share text writes as a space. */
export const shareableLocationArbitrary = fc.record({
  name: createTextArbitrary().filter(
    name => !(name.includes('(End)') && name.includes('·')),
  ),
  x: horizontalCoordinateArbitrary,
  y: fc.integer({min: MIN_LOCATION_Y, max: MAX_LOCATION_Y}),
  z: horizontalCoordinateArbitrary,
  dimension: fc.constantFrom(...DIMENSIONS),
  biome: fc.oneof(fc.constant(null), createTextArbitrary(['·'])),
  tags: fc.uniqueArray(createTextArbitrary(['·', '#']), {
    maxLength: 2,
    selector: label => label.toLowerCase(),
  }),
  notes: fc.oneof(fc.constant(''), createTextArbitrary()),
});
