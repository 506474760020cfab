import {previewImport} from './previewImport';
import {buildLocation} from '../../../test/builders';
import {summarizeImport} from '../../../test/importHelpers';

test('skips a repeat within the file and names the first row', () => {
  expect(summarizeImport('Home,1,2,-3\nHOME,1,2,-3')).toEqual([
    'Home: 1 2 -3 overworld',
    'Row 2: Already in row 1, at 1 2 −3',
  ]);
});

test('skips a location that the world has', () => {
  const preview = previewImport(Buffer.from('Home,0,64,0'), {}, [
    buildLocation(),
  ]);

  expect(preview).toMatchObject({
    validRows: [],
    rejectedRows: [{reason: 'Already in this world, at 0 64 0'}],
  });
});

test('keeps the same name at other coordinates', () => {
  expect(summarizeImport('Mine,1,2,3\nMine,1,2,4')).toEqual([
    'Mine: 1 2 3 overworld',
    'Mine: 1 2 4 overworld',
  ]);
});

test('orders duplicates and invalid rows by row number', () => {
  const {rejectedRows} = previewImport(Buffer.from('A,1,2,3\nA,1,2,3\nB,,2,3'));

  expect(rejectedRows.map(row => row.rowNumber)).toEqual([2, 3]);
});
