import {expect, test} from '../fixtures';
import {
  captureScreen,
  fillFields,
  getVisibleText,
  pressButtons,
  pressControl,
} from '../pageActions';

test('markers, clusters and filters', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival', 'Map');
  await expect(getVisibleText(page, '256 blocks')).toBeVisible();
  await captureScreen(page, 'map-filled');
  await pressButtons(page, 'Diamond cave');
  await captureScreen(page, 'map-selected');
  await pressButtons(page, 'Dismiss', '3 locations around Wheat field');
  await expect(page.getByRole('button', {name: 'Bee garden'})).toBeVisible();
  await captureScreen(page, 'map-cluster-opened');
  await pressButtons(page, 'Recenter');
  await expect(getVisibleText(page, /^Nearest/)).toBeVisible();
  await captureScreen(page, 'map-nothing-in-view');
  await pressButtons(page, 'Dimension: Overworld');
  await pressControl(page, 'radio', 'Nether');
  await pressButtons(page, 'Type');
  await pressControl(page, 'checkbox', 'Portal');
  await pressButtons(page, 'Done');
  await captureScreen(page, 'map-filtered');
});

test('locations at one point', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Survival', 'Map', 'New location at map center');
  await fillFields(page, {Name: 'Cave entrance', X: '402', Z: '-188'});
  await pressButtons(page, /^Save/);
  await expect(page.getByRole('button', {name: 'Navigate'})).toBeVisible();
  await pressButtons(page, 'Back', '2 locations around Diamond cave');
  await captureScreen(page, 'map-cluster-sheet');
});

test('route', async ({page}) => {
  await page.goto('/');
  await pressButtons(
    page,
    'Survival',
    'Fortress',
    'Navigate',
    'Show route',
    'Show on map',
  );
  await expect(getVisibleText(page, /^Part of this route/)).toBeVisible();
  await captureScreen(page, 'map-route');
  await pressButtons(page, 'Show the Nether');
  await captureScreen(page, 'map-route-nether');
});

test('no position and an empty dimension', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Hardcore', 'Map');
  await captureScreen(page, 'map-no-position');
  await pressButtons(page, 'Dimension: Overworld');
  await pressControl(page, 'radio', 'End');
  await expect(getVisibleText(page, 'Nothing in the End yet')).toBeVisible();
  await captureScreen(page, 'map-empty-dimension');
});

test('longest names and coordinates', async ({page}) => {
  await page.goto('/?data=extreme');
  await pressButtons(page, /^The Wonderfully/, 'Map');
  await captureScreen(page, 'map-extreme');
  await pressButtons(page, /^Show nearest/, /^Woodland/);
  await expect(getVisibleText(page, 'Details')).toBeVisible();
  await captureScreen(page, 'map-extreme-selected');
});

test('10,000 locations', async ({page}) => {
  await page.goto('/?data=large');
  await pressButtons(page, 'Survival', 'Map');
  const zoomOutButton = page.getByRole('button', {name: 'Zoom out'});
  await expect(async () => {
    await zoomOutButton.click({force: true});
    await expect(zoomOutButton).toBeDisabled({timeout: 1000});
  }).toPass();
  await captureScreen(page, 'map-clusters');
});
