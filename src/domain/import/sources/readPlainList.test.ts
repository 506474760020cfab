import {previewText, summarizeImport} from '../../../../test/importHelpers';

test.each([
  'Base: 120 70 -340',
  'Base 120, 70, -340',
  'Base 120,70,-340',
  '- Base - 120 / 70 / -340',
  '1. Base (120, 70, -340)',
  'Base z=-340 x=120 y=70',
  'Base 120.5 70 -339.5',
  '120 70 -340 Base',
])('reads the line %j', line => {
  expect(summarizeImport(line)).toEqual(['Base: 120 70 -340 overworld']);
});

test('reads a dimension and notes after the coordinates', () => {
  expect(
    previewText('Gate 2: 1 2 3 (Nether) bring gold').validRows,
  ).toMatchObject([{name: 'Gate 2', dimension: 'nether', notes: 'bring gold'}]);
});

test('applies a dimension heading to the lines below it', () => {
  expect(summarizeImport('== The End ==\nCity: 1 3')).toEqual([
    'City: 1 64 3 end',
  ]);
});

test('follows the axis order of an "X Z Y" heading', () => {
  expect(summarizeImport('name x z y\nMill 410 200 68')).toContain(
    'Mill: 410 68 200 overworld',
  );
});

test('follows an "X Z Y" heading below a title', () => {
  expect(summarizeImport('Bases\nx z y\nMill 410 200 68')).toContain(
    'Mill: 410 68 200 overworld',
  );
});

test.each([
  'Gate 2 100 64 200',
  'Hut 12abc 64 5',
  'Hut: 12 64 5abc',
  'find a temple',
  'Updated 1/9/27',
])('rejects the line %j', line => {
  expect(summarizeImport(`Base: 1 2 3\n${line}`)).toContain(
    `Row 2: “${line}” has no clear coordinates`,
  );
});

test('reads every line when one resembles share text', () => {
  expect(summarizeImport('Fort - 1 2 3 (Nether)\nBase - 4 5 6')).toEqual([
    'Fort: 1 2 3 nether',
    'Base: 4 5 6 overworld',
  ]);
});
