import {readFileSync} from 'node:fs';

import {test} from '../fixtures';
import {chooseImportFile, openImport, SAMPLE_CSV} from '../importActions';
import {captureState, fillFields, pressButtons} from '../pageActions';

const BACKUP_JSON = readFileSync(
  'test/fixtures/version1/fullBackup.json',
  'utf8',
);
const PADDING_OVER_LIMIT = ' '.repeat(6 * 1024 * 1024);

test('importing a file', async ({page}) => {
  await openImport(page);
  await captureState(page, 'Bring in your locations', 'import-source');
  await chooseImportFile(page, 'coords.csv', SAMPLE_CSV);
  await captureState(page, 'Match the columns', 'import-mapping');
  await pressButtons(page, 'y: Y');
  await captureState(page, 'What’s in “y”?', 'import-mapping-sheet');
  await pressButtons(page, 'Dismiss', 'Preview');
  await captureState(page, '3 ready, 1 will be skipped', 'import-preview');
  await pressButtons(page, 'Add to Survival');
  await captureState(page, 'Add to which world?', 'import-world-picker');
  await pressButtons(page, 'Dismiss', 'Add 3 locations');
  await captureState(page, '3 added, 1 skipped', 'import-result');
});

test('pasted share text without a world', async ({page}) => {
  await openImport(page, '/?data=empty');
  await fillFields(page, {
    'Or paste text':
      'Found it!\nGate 2 — -45 80 130 (Nether) · #hub\nSee you there',
  });
  await captureState(page, 'Or paste text', 'import-source-text');
  await pressButtons(page, 'Continue');
  await captureState(page, 'Create a world', 'import-no-world');
  await pressButtons(page, 'Back', 'Back');
  await captureState(page, 'Discard changes?', 'import-discard');
});

test('columns that need a decision', async ({page}) => {
  await openImport(page);
  await chooseImportFile(
    page,
    'server.csv',
    'Place;X;Y;Owner\nMill;1.204;-880;Alex\nDock;35;12;Sam',
  );
  await captureState(
    page,
    'Choose a column for Z.',
    'import-mapping-ambiguous',
  );
});

test('refused files', async ({page}) => {
  await openImport(page);
  await chooseImportFile(page, 'coords.xlsx', 'PK\x03\x04');
  await captureState(page, 'Export it as CSV first', 'import-refused-xlsx');
  await chooseImportFile(page, 'coords.csv', SAMPLE_CSV + PADDING_OVER_LIMIT);
  await captureState(page, 'This list is too big', 'import-refused-size');
  await chooseImportFile(page, 'backup.json', BACKUP_JSON + PADDING_OVER_LIMIT);
  await captureState(
    page,
    'This backup needs Restore',
    'import-refused-backup',
  );
  await chooseImportFile(page, 'backup.json', BACKUP_JSON);
  await captureState(page, /^This is a backup/, 'import-preview-backup');
});

test('values and row count at their limits', async ({page}) => {
  const rows = Array.from({length: 10_000}, (_, index) =>
    index < 1
      ? `${'W'.repeat(61)},1,2,3`
      : `Woodland Mansion Beyond the Western Mangrove Swamp Mill ${index},-30000000,,-30000000,,Mansion`,
  );
  await page.clock.install();
  await openImport(page, '/?data=extreme');
  await chooseImportFile(
    page,
    'every location on the weekend server (final).csv',
    ['name,x,y,z,dimension,type', ...rows].join('\n'),
  );
  await pressButtons(page, 'Preview');
  await captureState(page, '9,999 ready, 1 will be skipped', 'import-extreme');
  // Pausing the clock keeps the progress view on screen.
  await page.clock.pauseAt(Date.now() + 60_000);
  await pressButtons(page, 'Add 9,999 locations');
  await captureState(page, 'Adding 9,999 locations', 'import-progress');
});
