import {pickBackup, saveBackup} from '../backupActions';
import {expect, test} from '../fixtures';
import {getVisibleText, pressButtons} from '../pageActions';

test('a full backup moves every record and image to a fresh install', async ({
  page,
}) => {
  await page.goto('/?data=sample');
  const file = await saveBackup(page, 'Menu', 'Backups', 'Full backup');

  await page.goto('/?data=empty');
  await pressButtons(page, 'Menu', 'Backups');
  await pickBackup(page, file);
  await pressButtons(
    page,
    'Replace all',
    'Replace everything',
    'See your worlds',
  );
  await page.reload();

  const secondFile = await saveBackup(page, 'Menu', 'Backups', 'Full backup');
  const expectedBackup = JSON.parse(file.buffer.toString());
  expect(expectedBackup.screenshots).not.toEqual([]);
  expect(JSON.parse(secondFile.buffer.toString())).toEqual({
    ...expectedBackup,
    createdAt: expect.any(String),
  });
});

test('a world backup restores beside its original', async ({page}) => {
  await page.goto('/?data=sample');
  const file = await saveBackup(page, 'Actions for Survival', 'Back up');
  await pressButtons(page, 'Done');

  await pickBackup(page, file);
  await pressButtons(page, 'Add as new world', 'See your worlds');

  await expect(getVisibleText(page, 'Survival')).toBeVisible();
  await expect(getVisibleText(page, 'Survival (2)')).toBeVisible();
});

test('a truncated backup is refused and the worlds remain', async ({page}) => {
  await page.goto('/?data=sample');
  const {name, buffer} = await saveBackup(
    page,
    'Menu',
    'Backups',
    'Full backup',
  );
  await pressButtons(page, 'Done');

  await pickBackup(page, {name, buffer: buffer.subarray(0, -100)});

  await expect(getVisibleText(page, 'This backup is incomplete')).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, 'Survival')).toBeVisible();
});
