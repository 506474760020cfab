import type {Page} from '@playwright/test';

import {chooseFile, pressButtons} from './pageActions';

/** Three valid rows, one of them without Y, and one row whose X is not a number. */
export const SAMPLE_CSV = `name,x,y,z,dimension,category,tags
Jungle temple,-1204,68,880,overworld,structure,loot
Piglin farm,12,128,-40,nether,farm,xp;gold
Witch hut,abc,64,310,overworld,structure,
Snow village,2210,,-3105,overworld,village,trading`;

export async function openImport(page: Page, url = '/') {
  await page.goto(url);
  await pressButtons(page, 'Menu', 'Import');
}

export async function chooseImportFile(
  page: Page,
  name: string,
  contents: string,
) {
  await chooseFile(page, /^Choose (a|another) file$/, {
    name,
    mimeType: 'text/plain',
    buffer: Buffer.from(contents),
  });
}
