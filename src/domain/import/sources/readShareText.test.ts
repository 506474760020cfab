import fc from 'fast-check';

import {formatShareText} from '@/domain/share/formatShareText';

import {previewText, summarizeImport} from '../../../../test/importHelpers';
import {shareableLocationArbitrary} from '../../../../test/shareArbitraries';

const locationsArbitrary = fc.uniqueArray(shareableLocationArbitrary, {
  minLength: 1,
  maxLength: 4,
  selector: ({x}) => x,
});
const chatArbitrary = fc.constantFrom(
  '',
  '\nlook, 3 of them; at 8, 9 or 10\n',
  '\nhere are the name, coords, notes\n',
);

test('share text imports back to the same fields', () => {
  fc.assert(
    fc.property(locationsArbitrary, chatArbitrary, (locations, chat) => {
      const lines = locations.map(location =>
        formatShareText(location, location.tags),
      );

      expect(previewText(chat + lines.join('\n') + chat)).toMatchObject({
        validRows: locations,
        rejectedRows: [],
      });
    }),
    {seed: 1, numRuns: 1000},
  );
});

test('keeps Nether coordinates unscaled and a trailing number in the name', () => {
  expect(summarizeImport('Gate 2 — -45 80 130 (Nether)')).toEqual([
    'Gate 2: -45 80 130 nether',
  ]);
});

test('rejects an invalid line by its line number', () => {
  expect(summarizeImport('hi\n\nIsle — 1 2 3 (Aether)')).toEqual([
    'Row 3: Dimension is “Aether”, which Wayblock doesn’t know',
  ]);
});

test('does not take a chat line for a CSV header', () => {
  expect(summarizeImport('name, coords\nGate 2 — -45 80 130 (Nether)')).toEqual(
    ['Gate 2: -45 80 130 nether'],
  );
});

test('reads share text in the notes of a CSV row as notes', () => {
  expect(
    summarizeImport('name,x,y,z,notes\nHome,1,2,3,Gate — 4 5 6 (End)'),
  ).toEqual(['Home: 1 2 3 overworld']);
});

test.each(['Mine: -45 12 130', 'Mine — -45 130 (Nether)'])(
  'rejects the line %j instead of ignoring it as chat',
  line => {
    expect(summarizeImport(`Home — 1 2 3 (End)\n${line}`)).toContain(
      `Row 2: “${line}” isn’t written like a shared location`,
    );
  },
);
