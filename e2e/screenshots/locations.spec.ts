import {expect, test} from '../fixtures';
import {dragElement} from '../gestures';
import {
  captureScreen,
  fillFields,
  getVisibleText,
  pressButtons,
  pressControl,
} from '../pageActions';

test('empty list', async ({page}) => {
  await page.goto('/?data=empty');
  await pressButtons(page, 'New world');
  await fillFields(page, {Name: 'Survival'});
  await pressButtons(page, 'Save', 'Survival');
  await expect(getVisibleText(page, 'Save your first location')).toBeVisible();
  await captureScreen(page, 'locations-empty');
});

test('list and its menus', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival');
  await expect(getVisibleText(page, '595 via portal')).toBeVisible();
  await captureScreen(page, 'locations-filled');
  await pressButtons(page, 'Add');
  await captureScreen(page, 'locations-add-menu');
  await pressButtons(page, 'Dismiss', 'Menu');
  await captureScreen(page, 'locations-menu');
  await pressButtons(page, 'Dismiss', 'Sort: Recent');
  await captureScreen(page, 'locations-sort');
});

test('filters and search', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival', 'Dimension');
  await captureScreen(page, 'locations-filter-dimension');
  await pressButtons(page, 'Dismiss', 'Type');
  await pressControl(page, 'checkbox', 'Base');
  await pressControl(page, 'checkbox', 'Portal');
  await captureScreen(page, 'locations-filter-type');
  await pressButtons(page, 'Done', 'Tags');
  await pressControl(page, 'checkbox', 'hub');
  await captureScreen(page, 'locations-filter-tags');
  await pressButtons(page, 'Done');
  await captureScreen(page, 'locations-filtered');
  await fillFields(page, {'Search names, tags and notes': 'mansion'});
  await expect(getVisibleText(page, 'No locations match')).toBeVisible();
  await captureScreen(page, 'locations-no-match');
});

test('swiping to delete', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival');
  await dragElement(page.getByRole('button', {name: 'Home portal'}), -140, 0);
  await captureScreen(page, 'locations-swiped');
  await pressButtons(page, 'Delete');
  await expect(getVisibleText(page, 'Undo')).toBeVisible();
  await captureScreen(page, 'locations-undo');
});

test('no position', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Hardcore');
  await expect(getVisibleText(page, /to see distances/)).toBeVisible();
  await captureScreen(page, 'locations-no-position');
});

test('longest names and coordinates', async ({page}) => {
  await page.goto('/?data=extreme');
  await pressButtons(page, /^The Wonderfully/);
  await expect(getVisibleText(page, /^Woodland/)).toBeVisible();
  await captureScreen(page, 'locations-extreme');
});

test('10,000 locations', async ({page}) => {
  await page.goto('/?data=large');
  await pressButtons(page, 'Survival');
  await fillFields(page, {'Search names, tags and notes': 'zoe chateau'});
  await expect(getVisibleText(page, /^Zoë's château/).first()).toBeVisible();
  await captureScreen(page, 'locations-search');
  await pressButtons(page, 'Tags');
  await captureScreen(page, 'locations-filter-many-tags');
});
