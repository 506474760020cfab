import {buildCsv, previewText} from '../../../../test/importHelpers';
import {MAX_IMPORT_BYTE_COUNT} from '../importLimits';
import {previewImport} from '../previewImport';

const CSV = 'name,x,y,z\nCafé,1,2,3';

test.each([
  ['UTF-8', Buffer.from(`\uFEFF${CSV}`)],
  ['UTF-16LE', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\uFEFF${CSV}`, 'utf16le').swap16()],
])('decodes %s with a byte order mark', (_encoding, bytes) => {
  expect(previewImport(bytes).validRows).toMatchObject([{name: 'Café'}]);
});

test('rejects only the row that did not decode, and names the fix', () => {
  expect(
    previewImport(Buffer.from(`${CSV}\nHut,4,5,6`, 'latin1')),
  ).toMatchObject({
    validRows: [{name: 'Hut'}],
    rejectedRows: [
      {
        rowNumber: 2,
        reason: 'Name is “Caf\uFFFD”, which has unreadable characters',
        fix: expect.stringContaining('UTF-8'),
      },
    ],
  });
});

test('accepts exactly 5 MB', () => {
  expect(
    previewText(buildCsv(1).padEnd(MAX_IMPORT_BYTE_COUNT)).validRows,
  ).toHaveLength(1);
});

test('refuses more than 5 MB', () => {
  expect(() =>
    previewImport(new Uint8Array(MAX_IMPORT_BYTE_COUNT + 1)),
  ).toThrow('up to 5 MB');
});

test('accepts exactly 10,000 rows', () => {
  expect(previewText(buildCsv(10_000)).validRows).toHaveLength(10_000);
});

test.each([
  ['CSV', buildCsv(10_001)],
  ['JSON', JSON.stringify(Array(10_001).fill({}))],
  ['share text', 'Home — 1 2 3 (End)\n'.repeat(10_001)],
])('refuses more than 10,000 rows of %s', (_format, text) => {
  expect(() => previewText(text)).toThrow('It has 10,001 rows');
});

test('refuses more than 100 columns', () => {
  expect(() => previewText(`Home${',1'.repeat(100)}`)).toThrow(
    'more than 100 columns',
  );
});

test.each([
  ['.xlsx', [0x50, 0x4b, 0x03, 0x04, 0x14]],
  ['.xls', [0xd0, 0xcf, 0x11, 0xe0, 0xa1]],
])('advises exporting an %s file as CSV', (_extension, bytes) => {
  expect(() => previewImport(Uint8Array.from(bytes))).toThrow(
    'export the sheet as CSV',
  );
});

test('refuses a binary file', () => {
  expect(() => previewText('PNG\0\0')).toThrow('isn’t text');
});

test.each(['', ' \n', '[]', 'name,x,y,z\n', 'Level 30, 12 emeralds'])(
  'refuses %j as empty',
  text => {
    expect(() => previewText(text)).toThrow(
      expect.objectContaining({code: 'empty'}),
    );
  },
);
