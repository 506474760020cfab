import {previewText} from '../../../test/importHelpers';

const VALID_CELLS = {
  name: 'Home',
  x: '1',
  y: '2',
  z: '3',
  dimension: 'end',
  biome: '',
  category: 'base',
  tags: '',
  notes: '',
};

function previewRow(overrides) {
  const cells = {...VALID_CELLS, ...overrides};
  const {validRows, rejectedRows} = previewText(
    `${Object.keys(cells).join('\t')}\n${Object.values(cells).join('\t')}`,
  );
  return validRows[0] ?? rejectedRows[0];
}

test.each([
  ['−340', -340],
  ['–340', -340],
  ['+12', 12],
  ['-0', 0],
  ['120.9', 120],
  ['-0.400', -1],
  ['-215,7', -216],
  ['1,234,567', 1234567],
  ['1.234.567,5', 1234567],
  ['12\u202F345', 12345],
  ['12’345', 12345],
  ['－１２', -12],
  ["'-12", -12],
  ['1.204E+03', 1204],
])('reads X %j as %i', (x, expectedX) => {
  expect(previewRow({x}).x).toBe(expectedX);
});

test.each(['abc', '12abc', '0x10', '1,2,3', 'Infinity', '(58)', '~'])(
  'rejects X %j as not a number',
  x => {
    expect(previewRow({x})).toEqual({
      rowNumber: 2,
      name: 'Home',
      reason: `X is “${x}”, which isn’t a number`,
      fix: 'Write a number, like 120 or -340.',
    });
  },
);

test.each([
  [{x: ''}, 'X is empty'],
  [{y: 'high'}, 'Y is “high”, which isn’t a number'],
  [{z: '1.25E+06'}, 'Z is “1.25E+06”, which may be rounded'],
  [{x: '30000001'}, 'X is “30000001”, which is out of range'],
  [{y: '-65'}, 'Y is “-65”, which is out of range'],
  [{y: '321'}, 'Y is “321”, which is out of range'],
  [{name: ' '}, 'Name is empty'],
  [{dimension: 'Aether'}, 'Dimension is “Aether”, which Wayblock doesn’t know'],
  [{dimension: '1'}, 'Dimension is “1”, which Wayblock doesn’t know'],
])('rejects %j', (overrides, expectedReason) => {
  expect(previewRow(overrides).reason).toBe(expectedReason);
});

test.each([
  ['name', 60],
  ['biome', 60],
  ['tags', 40],
  ['notes', 2000],
])('rejects %s over %i characters and names the limit', (field, maxLength) => {
  expect(previewRow({[field]: 'a'.repeat(maxLength + 1)}).fix).toContain(
    `${maxLength} characters`,
  );
});

test.each(['NETHER', 'The Nether', 'minecraft:the_nether', 'world_nether'])(
  'reads the dimension %j',
  dimension => {
    expect(previewRow({dimension}).dimension).toBe('nether');
  },
);

test('reads a plural category in any case', () => {
  expect(previewRow({category: 'Villages'}).category).toBe('village');
});

test.each([
  [{y: ''}, {y: 64}, 'Y set to 64'],
  [{y: '~'}, {y: 64}, 'Y set to 64'],
  [{dimension: ''}, {dimension: 'overworld'}, 'Dimension set to Overworld'],
  [{category: ''}, {category: 'other'}, 'Type set to Other'],
  [{category: 'Shop'}, {category: 'other'}, 'Type “Shop” set to Other'],
])('reports the default for %j', (overrides, expectedFields, description) => {
  expect(previewRow(overrides)).toMatchObject({
    ...expectedFields,
    appliedDefaults: [description],
  });
});

test('keeps a Y of 0', () => {
  expect(previewRow({y: '0'})).toMatchObject({y: 0, appliedDefaults: []});
});
