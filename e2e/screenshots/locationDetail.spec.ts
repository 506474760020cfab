import {EXTREME_WORLDS} from '../../dev/data/extremeWorlds';
import {expect, test} from '../fixtures';
import {dragElement} from '../gestures';
import {
  captureScreen,
  getVisibleText,
  openLocation,
  pressButtons,
} from '../pageActions';

test('a full location and its screenshots', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival', 'Home portal');
  await expect(getVisibleText(page, 'Linked to Hub')).toBeVisible();
  await captureScreen(page, 'location-detail-full');
  await pressButtons(page, 'Open screenshot 1');
  const viewer = page.getByRole('dialog', {name: 'Screenshot viewer'});
  await dragElement(viewer, -120, 0);
  await expect(getVisibleText(page, '2 of 3')).toBeVisible();
  await captureScreen(page, 'location-detail-viewer');
  await viewer.dblclick({delay: 30});
  await captureScreen(page, 'location-detail-viewer-zoomed');
  await pressButtons(page, 'Close screenshot', /^Linked to Hub/, 'Copy');
  await captureScreen(page, 'location-detail-linked');
});

test('minimal locations', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival');
  await openLocation(page, 'Pink sheep');
  await captureScreen(page, 'location-detail-minimal');
  await pressButtons(page, 'Back');
  await openLocation(page, 'End city');
  await captureScreen(page, 'location-detail-end');
});

test('an unlinked portal', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival');
  await openLocation(page, 'Swamp portal');
  await captureScreen(page, 'location-detail-unlinked');
  await pressButtons(page, 'Link portal');
  await captureScreen(page, 'location-detail-link-picker');
  await pressButtons(page, /^Hub,/);
  await captureScreen(page, 'location-detail-link-warning');
});

test('a misaligned portal', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival');
  await openLocation(page, 'Desert portal');
  await getVisibleText(page, /don’t line up/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'location-detail-misaligned');
});

test('a missing image file', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival', 'Home');
  await page.evaluate(() => indexedDB.deleteDatabase('wayblock-files'));
  await page.reload();
  await pressButtons(page, 'Survival', 'Home');
  await expect(getVisibleText(page, 'Image missing')).toBeVisible();
  await captureScreen(page, 'location-detail-missing-image');
});

test('values at their limits', async ({page}) => {
  const [world] = EXTREME_WORLDS;
  await page.goto('/?data=extreme');
  await pressButtons(page, world.name, world.locations[0].name);
  await captureScreen(page, 'location-detail-extreme');
  await getVisibleText(page, 'Change link').scrollIntoViewIfNeeded();
  await captureScreen(page, 'location-detail-extreme-link');
  await getVisibleText(page, 'Delete location').scrollIntoViewIfNeeded();
  await captureScreen(page, 'location-detail-extreme-notes');
  await pressButtons(page, 'Change link');
  await captureScreen(page, 'location-detail-extreme-picker');
});
