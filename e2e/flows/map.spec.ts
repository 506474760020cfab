import type {Page} from '@playwright/test';

import {expect, test} from '../fixtures';
import {dragElement, pinchElement} from '../gestures';
import {getVisibleText, pressButtons} from '../pageActions';

function getMarker(page: Page, name: string) {
  return page.getByRole('button', {name, exact: true});
}

test.beforeEach(async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival', 'Map');
});

test('navigates to a location from its marker', async ({page}) => {
  await pressButtons(page, 'Diamond cave');
  await expect(
    getVisibleText(page, '402 −54 −188 · 211 blocks northeast'),
  ).toBeVisible();

  await pressButtons(page, 'Navigate');

  await expect(getVisibleText(page, /^Turn right/)).toBeVisible();
});

test('selects another marker while the sheet is open', async ({page}) => {
  await pressButtons(page, 'Diamond cave', 'Iron farm');

  await expect(page.getByRole('dialog', {name: 'Iron farm'})).toBeVisible();
});

test('pans west on a drag to the right', async ({page}) => {
  await dragElement(getMarker(page, 'Iron farm'), 150, 0);

  await expect(page.getByLabel(/^Map centered on X −\d+, Z −96/)).toBeVisible();
});

test('separates a cluster on a pinch', async ({page}) => {
  await pinchElement(getMarker(page, '2 locations around Home'), 10, 280);

  await expect(getMarker(page, 'Home portal')).toBeVisible();
});

test('starts a new location on a long press', async ({page}) => {
  await page.getByTestId('map').click({delay: 1000});

  await expect(page.getByRole('textbox', {name: 'X', exact: true})).toHaveValue(
    '212',
  );
});
