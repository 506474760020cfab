import {summarizeImport} from '../../../../test/importHelpers';

function summarizeCell(text) {
  return summarizeImport(`Name,Coordinates\nHome,"${text}"`)[0];
}

test.each([
  ['120 70 -340', '120 70 -340'],
  ['120, 70, -340', '120 70 -340'],
  ['100,120,300', '100 120 300'],
  ['1,234, 70, -567', '1234 70 -567'],
  ['XYZ: 120.500 / 70.00000 / -340.250', '120 70 -341'],
  ['XYZ: 120,500 / 70,00000 / -340,250', '120 70 -341'],
  ['(120, -340)', '120 64 -340'],
  ['X: 1,234 Z: -567', '1234 64 -567'],
  ['x120 z-340 y70', '120 70 -340'],
  ['/tp 1234 ~ -567', '1234 64 -567'],
])('reads the cell %j', (text, expectedCoordinates) => {
  expect(summarizeCell(text)).toBe(`Home: ${expectedCoordinates} overworld`);
});

test.each(['120', '1 2 3 4', '120 - 340', 'x1 z2 x3'])(
  'rejects the cell %j',
  text => {
    expect(summarizeCell(text)).toBe(
      `Row 2: X Y Z is “${text}”, which isn’t two or three numbers`,
    );
  },
);

test('names the axis that is not a number', () => {
  expect(summarizeCell('12abc 64 5')).toBe(
    'Row 2: X is “12abc”, which isn’t a number',
  );
});
