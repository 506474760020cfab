import {previewText} from '../../../test/importHelpers';

test.each([
  ['a decimal comma elsewhere', 'A;1,234;64;5,5', 1],
  ['a decimal point elsewhere', 'A;1,234;64;5.5', 1234],
  ['thousands points elsewhere', 'A;1.234;64;1.000.000', 1234],
  ['a comma delimiter and integers', 'A,"1,234",64,5', 1234],
  ['a comma delimiter and no integers', 'A,120.500,64,-340.250', 120],
])('resolves an ambiguous X from %s', (_description, text, expectedX) => {
  expect(previewText(text).validRows).toMatchObject([{x: expectedX}]);
});

test.each([
  ['nothing else has a separator', 'A;1.234;64;5'],
  ['a point appears among integers', 'A,1.234,64,5'],
  ['other values disagree', 'A;1.234;64,5;5.5'],
])('rejects an ambiguous X when %s', (_description, text) => {
  expect(previewText(text).rejectedRows).toMatchObject([
    {reason: 'X is “1.234”, which could be 1 or 1234'},
  ]);
});

test('the selected decimal mark overrides the inferred one', () => {
  expect(
    previewText('A,2.210,64,-3.105', {decimalMark: ','}).validRows,
  ).toMatchObject([{x: 2210, z: -3105}]);
});
