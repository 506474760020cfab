import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';

import {chooseFile, pressButtons} from './pageActions';

/** Presses `buttonNames` to make a backup, and resolves to the saved file. */
export async function saveBackup(
  page: Page,
  ...buttonNames: (string | RegExp)[]
) {
  const downloadPromise = page.waitForEvent('download');
  await pressButtons(page, ...buttonNames);
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
  };
}

/** Presses Restore and picks `file`. */
export async function pickBackup(
  page: Page,
  file: {name: string; buffer: Buffer},
) {
  await chooseFile(page, 'Restore', {...file, mimeType: 'application/json'});
}
