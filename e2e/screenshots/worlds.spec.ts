import {expect, test} from '../fixtures';
import {
  captureScreen,
  fillFields,
  getVisibleText,
  pressButtons,
} from '../pageActions';

test('fresh install', async ({page}) => {
  await page.goto('/?data=empty');
  await expect(getVisibleText(page, 'Create your first world')).toBeVisible();
  await captureScreen(page, 'worlds-empty');
  await pressButtons(page, 'New world');
  await captureScreen(page, 'world-form-new');
});

test('worlds and their menus', async ({page}) => {
  await page.goto('/');
  await expect(getVisibleText(page, 'Survival')).toBeVisible();
  await captureScreen(page, 'worlds-filled');
  await pressButtons(page, 'Menu');
  await captureScreen(page, 'worlds-menu');
  await pressButtons(page, 'Dismiss', 'Actions for Survival');
  await captureScreen(page, 'worlds-actions');
  await pressButtons(page, 'Delete');
  await captureScreen(page, 'worlds-delete');
});

test('renaming a world', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Actions for Survival', 'Rename');
  await captureScreen(page, 'world-form-rename');
  await fillFields(page, {Name: 'hardcore'});
  await pressButtons(page, 'Save');
  await expect(getVisibleText(page, /already have a world/)).toBeVisible();
  await captureScreen(page, 'world-form-duplicate');
});

test('longest world name', async ({page}) => {
  await page.goto('/?data=extreme');
  await expect(getVisibleText(page, /Wonderfully/)).toBeVisible();
  await captureScreen(page, 'worlds-extreme');
});
