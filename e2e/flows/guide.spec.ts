import {updateCamera} from '../cameraControls';
import {expect, test} from '../fixtures';
import {
  enterPosition,
  fillFields,
  getVisibleText,
  pressButtons,
  pressControl,
} from '../pageActions';

async function saveLocation(page, fields, radioNames) {
  await pressButtons(page, 'Add', 'Manual');
  await fillFields(page, fields);
  for (const name of radioNames) {
    await pressControl(page, 'radio', name);
  }
  await pressButtons(page, 'Save');
}

test('a new player links two portals and is guided to a Nether target', async ({
  page,
}) => {
  await test.step('create a world', async () => {
    await page.goto('/?data=empty');
    await pressButtons(page, 'New world');
    await fillFields(page, {Name: 'Survival'});
    await pressButtons(page, 'Save', 'Survival');
  });

  await test.step('save and link two portals', async () => {
    await saveLocation(page, {Name: 'Hub', X: '100', Y: '70', Z: '100'}, [
      'Nether',
      'Portal',
    ]);
    await pressButtons(page, 'Back');
    await saveLocation(page, {Name: 'Gate', X: '800', Y: '70', Z: '800'}, [
      'Overworld',
      'Portal',
    ]);
    await pressButtons(page, 'Link portal', /^Hub,/, 'Back');
  });

  await test.step('follow the guide', async () => {
    await saveLocation(page, {Name: 'Fortress', X: '100', Y: '70', Z: '300'}, [
      'Nether',
    ]);
    await pressButtons(page, 'Navigate');
    await enterPosition(page, {X: '800', Y: '70', Z: '700', 'F3 number': '0'});
    await expect(getVisibleText(page, 'Go to Gate')).toBeVisible();
    await enterPosition(page, {Z: '800'});
    await pressButtons(page, 'I’m in the Nether', 'Nudge');
    await pressControl(page, 'radio', '100');
    await pressButtons(page, 'Z up 100', 'Z up 100');
    await expect(getVisibleText(page, 'Arrived')).toBeVisible();
  });

  await test.step('find the data after a reload', async () => {
    await page.reload();
    await pressButtons(page, 'Survival', 'Gate');
    await expect(getVisibleText(page, 'Linked to Hub')).toBeVisible();
  });
});

for (const edition of ['java', 'bedrock']) {
  test(`live tracking arrives through two portals without a tap on ${edition}`, async ({
    page,
  }) => {
    await page.goto('/');
    await pressButtons(page, 'Survival', 'Cherry Village', 'Navigate');
    await updateCamera(page, {edition});
    await pressButtons(page, 'Go live', 'Start');

    await updateCamera(page, {motion: 'follow', speed: 30});

    const legTimeout = {timeout: 90_000};
    await expect(getVisibleText(page, 'Go to East gate')).toBeVisible(
      legTimeout,
    );
    await expect(getVisibleText(page, 'Arrived')).toBeVisible(legTimeout);
  });
}
