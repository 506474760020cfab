import {updateCamera} from '../cameraControls';
import {expect, test} from '../fixtures';
import {
  captureScreen,
  enterPosition,
  getVisibleText,
  pressButtons,
  pressControl,
} from '../pageActions';

async function openGuide(page, worldName, locationName) {
  await pressButtons(page, worldName);
  await page.getByPlaceholder(/Search/).fill(locationName);
  await pressButtons(page, locationName, 'Navigate');
}

test('a trip through the Nether', async ({page}) => {
  await page.goto('/');
  await openGuide(page, 'Survival', 'Cherry Village');
  await captureScreen(page, 'navigate-old-position');
  await pressButtons(page, 'Edit position');
  await captureScreen(page, 'navigate-position-editor');
  await pressButtons(page, 'Set position');
  await captureScreen(page, 'navigate-turn');
  await pressButtons(page, 'Show route');
  await captureScreen(page, 'navigate-route');
  await pressButtons(page, 'Done', 'Nudge');
  await captureScreen(page, 'navigate-nudge');
  await pressButtons(page, 'Done');
  await enterPosition(page, {X: '137', Y: '65', Z: '-327'});
  await captureScreen(page, 'navigate-at-portal');
  await pressButtons(page, 'I’m in the Nether');
  await captureScreen(page, 'navigate-facing-unknown');
  await page.reload();
  await expect(
    getVisibleText(page, 'Continue to Cherry Village'),
  ).toBeVisible();
  await captureScreen(page, 'worlds-continue-trip');
});

test('the last leg and the arrival', async ({page}) => {
  await page.goto('/');
  await openGuide(page, 'Survival', 'Home');
  await enterPosition(page, {X: '120', Y: '64', Z: '-140', 'F3 number': '180'});
  await captureScreen(page, 'navigate-straight');
  await enterPosition(page, {X: '123', Z: '-336'});
  await expect(getVisibleText(page, 'Arrived')).toBeVisible();
  await captureScreen(page, 'navigate-arrived');
  await pressButtons(page, 'Done', 'Navigate');
  await captureScreen(page, 'navigate-within-radius');
});

test('live tracking', async ({page}) => {
  await page.goto('/');
  await openGuide(page, 'Survival', 'Cherry Village');
  await updateCamera(page, {access: 'denied', recognition: 'covered'});
  await pressButtons(page, 'Go live');
  await captureScreen(page, 'navigate-live-denied');
  await pressButtons(page, 'Open settings');
  await captureScreen(page, 'navigate-live-searching');
  await updateCamera(page, {recognition: 'exact'});
  await expect(getVisibleText(page, /^Reading 212/)).toBeVisible();
  await captureScreen(page, 'navigate-live-setup');
  await pressButtons(page, 'Start');
  await expect(getVisibleText(page, 'Live')).toBeVisible();
  await captureScreen(page, 'navigate-live');
  await updateCamera(page, {recognition: 'covered'});
  await expect(getVisibleText(page, 'Lost')).toBeVisible();
  await captureScreen(page, 'navigate-live-lost');
});

for (const [stateName, worldName, locationName, expectedText] of [
  ['no-position', 'Hardcore', 'Igloo', 'Where are you?'],
  ['end', 'Survival', 'End city', 'Target is in the End'],
  ['no-link', 'Family Realm', 'Bastion', /No linked portal/],
]) {
  test(stateName, async ({page}) => {
    await page.goto('/');
    await openGuide(page, worldName, locationName);
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await captureScreen(page, `navigate-${stateName}`);
  });
}

test('low-power mode', async ({page}) => {
  await page.clock.install();
  await page.goto('/');
  await pressButtons(page, 'Menu', 'Settings');
  await pressControl(page, 'switch', /Low-power/);
  await pressButtons(page, 'Back');
  await openGuide(page, 'Survival', 'Iron farm');
  await enterPosition(page, {});
  await captureScreen(page, 'navigate-low-power');
  await page.clock.fastForward(30_000);
  await expect(getVisibleText(page, 'Tap to brighten')).toBeVisible();
  await captureScreen(page, 'navigate-dimmed');
});

test('longest name and distance', async ({page}) => {
  await page.goto('/?data=extreme');
  await pressButtons(page, /^The Wonderfully/, /^Woodland/, 'Navigate');
  await expect(getVisibleText(page, '59,999,999')).toBeVisible();
  await captureScreen(page, 'navigate-extreme');
  await pressButtons(page, 'Edit position');
  await captureScreen(page, 'navigate-extreme-editor');
  await pressButtons(
    page,
    'Dismiss',
    'Close',
    'Back',
    /^Westernmost/,
    'Navigate',
    'Show route',
  );
  await captureScreen(page, 'navigate-extreme-route');
});
