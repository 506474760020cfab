import {EXTREME_WORLDS} from '../../dev/data/extremeWorlds';
import {expect, test} from '../fixtures';
import {
  captureScreen,
  fillFields,
  getVisibleText,
  pressButtons,
  pressControl,
} from '../pageActions';

test('a new location', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival', 'Add', 'Manual');
  await captureScreen(page, 'location-form-new');
  await fillFields(page, {X: '402', Y: '-540', Z: '-188'});
  await pressControl(page, 'radio', 'Resource');
  await pressButtons(page, 'Save');
  await expect(getVisibleText(page, /^Give this location/)).toBeInViewport();
  await captureScreen(page, 'location-form-errors');
  await fillFields(page, {Name: 'Diamond cave', Y: '-54'});
  await pressButtons(page, 'Save');
  await expect(getVisibleText(page, 'Save anyway')).toBeVisible();
  await captureScreen(page, 'location-form-duplicate');
  await pressButtons(page, 'Keep editing', 'Close');
  await captureScreen(page, 'location-form-discard');
});

test('a form prefilled by a scan', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival', 'Add', 'Scan', 'Use');
  await expect(getVisibleText(page, 'New location')).toBeVisible();
  await captureScreen(page, 'location-form-prefilled');
});

test('editing a portal', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival', 'Home portal', 'Edit');
  await captureScreen(page, 'location-form-edit');
  await pressButtons(page, /^Biome/);
  await captureScreen(page, 'location-form-biomes');
  await fillFields(page, {'Search or type your own': 'cave'});
  await captureScreen(page, 'location-form-biome-search');
  await pressButtons(page, 'Dismiss', /^Tags/);
  await captureScreen(page, 'location-form-tags');
  await fillFields(page, {'Add a tag': 'sto'});
  await captureScreen(page, 'location-form-tag-search');
  await pressButtons(page, 'Add tag storage', 'Done', /^Partner portal/);
  await captureScreen(page, 'location-form-portals');
  await pressButtons(page, 'Dismiss');
  await pressControl(page, 'radio', 'Base');
  await captureScreen(page, 'location-form-unlink-notice');
  await pressButtons(page, 'Save');
  await captureScreen(page, 'location-form-unlink');
});

test('values at their limits', async ({page}) => {
  const [world] = EXTREME_WORLDS;
  await page.goto('/?data=extreme');
  await pressButtons(page, world.name, world.locations[0].name, 'Edit');
  await captureScreen(page, 'location-form-extreme');
  await page
    .getByRole('button', {name: 'Open screenshot 5'})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'location-form-five-screenshots');
});
