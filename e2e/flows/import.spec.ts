import {expect, test} from '../fixtures';
import {chooseImportFile, openImport, SAMPLE_CSV} from '../importActions';
import {fillFields, getVisibleText, pressButtons} from '../pageActions';

test('imports a CSV file into a new world and keeps it after a reload', async ({
  page,
}) => {
  await openImport(page, '/?data=empty');
  await chooseImportFile(page, 'coords.csv', SAMPLE_CSV);
  await pressButtons(page, 'Preview', 'Create a world');
  await fillFields(page, {Name: 'Realm'});
  await pressButtons(page, 'Save', 'Add 3 locations');

  await expect(getVisibleText(page, '3 added, 1 skipped')).toBeVisible();
  await expect(
    getVisibleText(page, 'X is “abc”, which isn’t a number'),
  ).toBeVisible();

  await page.reload();
  await pressButtons(page, /^Realm/);
  await expect(getVisibleText(page, 'Snow village')).toBeVisible();
});

test('imports share text from the clipboard', async ({page}) => {
  await openImport(page);
  await page.evaluate(() =>
    navigator.clipboard.writeText(
      'Found it!\nGate 2 — -45 80 130 (Nether) · #hub',
    ),
  );
  await pressButtons(
    page,
    'Paste from clipboard',
    'Continue',
    'Add 1 location',
    'See your locations',
  );
  await fillFields(page, {'Search names, tags and notes': 'Gate'});

  await expect(getVisibleText(page, 'Gate 2')).toBeVisible();
});
