import {pickBackup, saveBackup} from '../backupActions';
import {test} from '../fixtures';
import {captureState, pressButtons} from '../pageActions';

test('backing up and restoring', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Menu', 'Backups');
  await captureState(page, 'No backup saved yet', 'backups-idle');
  await pressButtons(page, 'World backup');
  await captureState(page, 'Back up which world?', 'backups-world-picker');
  const file = await saveBackup(page, 'Dismiss', 'Full backup');
  await captureState(page, 'Backup saved', 'backups-saved');
  await pressButtons(page, 'Done');
  await pickBackup(page, file);
  await captureState(page, 'Replace all', 'backups-contents');
  await pressButtons(page, 'Merge');
  await captureState(page, 'Merge this backup?', 'backups-merge');
  await pressButtons(page, 'Dismiss', 'Replace all');
  await captureState(page, 'Replace everything?', 'backups-replace');
  await pressButtons(page, 'Replace everything');
  await captureState(page, 'Backup restored', 'backups-restored');
});

test('nothing to back up and bad files', async ({page}) => {
  const header = '{"format":"coordkeeper-backup","version":';
  const textsByName = {
    foreign: 'name,x,z',
    newer: `${header}2}`,
    truncated: `${header}1,`,
    damaged: `${header}1}`,
  };
  await page.goto('/?data=empty');
  await pressButtons(page, 'Menu', 'Backups');
  await captureState(page, 'Nothing to back up yet', 'backups-empty');
  for (const [name, text] of Object.entries(textsByName)) {
    await pickBackup(page, {name, buffer: Buffer.from(text)});
    await captureState(page, 'Choose another file', `backups-file-${name}`);
    await pressButtons(page, 'Cancel');
  }
});

test('progress', async ({page}) => {
  await page.goto('/?storage=slow');
  await pressButtons(page, 'Menu', 'Backups', 'Full backup');
  await captureState(page, /^\d\d%$/, 'backups-progress');
});

test('failed save', async ({page}) => {
  await page.goto('/');
  // The preview saves a file by clicking a download link.
  await page.evaluate(() => {
    HTMLAnchorElement.prototype.click = () => {
      throw new Error('The download failed');
    };
  });
  await pressButtons(page, 'Menu', 'Backups', 'Full backup');
  await captureState(page, 'Couldn’t save it there', 'backups-not-saved');
});

test('not enough storage', async ({page}) => {
  await page.goto('/?storage=full');
  await pressButtons(page, 'Menu', 'Backups', 'Full backup');
  await captureState(page, 'Not enough storage', 'backups-no-space');
});

test('world backup with the longest name', async ({page}) => {
  await page.goto('/?data=extreme');
  const file = await saveBackup(page, /Actions for .*Wonderfully/, 'Back up');
  await pressButtons(page, 'Done');
  await pickBackup(page, file);
  await captureState(page, 'Add as new world', 'backups-contents-extreme');
});
