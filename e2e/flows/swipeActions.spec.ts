import type {Page} from '@playwright/test';

import {expect, test} from '../fixtures';
import {dragElement} from '../gestures';
import {fillFields, getVisibleText, pressButtons} from '../pageActions';

function getRow(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true});
}

async function getRowOffset(page: Page, name: string) {
  return (await getRow(page, name).boundingBox())?.x;
}

function swipeRow(page: Page, name: string) {
  return dragElement(getRow(page, name), -140, 0);
}

test.beforeEach(async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival');
});

test('deletes a swiped row and restores it with Undo', async ({page}) => {
  await swipeRow(page, 'Home');
  await pressButtons(page, 'Delete');
  await expect(getRow(page, 'Home')).toBeHidden();

  await pressButtons(page, 'Undo');

  await expect(getRow(page, 'Home')).toBeVisible();
});

test('navigates to a swiped row', async ({page}) => {
  await swipeRow(page, 'Home');

  await pressButtons(page, 'Navigate');

  await expect(getVisibleText(page, /^Turn right/)).toBeVisible();
});

test('closes a swiped row that is recycled for another location', async ({
  page,
}) => {
  const closedOffset = await getRowOffset(page, 'Home');
  await swipeRow(page, 'Home');

  await fillFields(page, {'Search names, tags and notes': 'elytra'});

  await expect.poll(() => getRowOffset(page, 'End city')).toBe(closedOffset);
});
