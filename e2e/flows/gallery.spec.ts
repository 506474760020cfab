import {expect, test} from '../fixtures';
import {drawJavaScreenshot, F3_LINES, pickImage} from '../galleryActions';
import {
  fillFields,
  getPhone,
  getVisibleText,
  pressButtons,
} from '../pageActions';

test('a picked screenshot is read and saved with the new location', async ({
  page,
}) => {
  const screenshot = drawJavaScreenshot(F3_LINES);
  await page.goto('/');
  await pressButtons(page, 'Survival', 'Add');

  await pickImage(page, 'From gallery', screenshot);
  await expect(getVisibleText(page, 'Facing W 92.4°')).toBeVisible();
  await pressButtons(page, 'Use');
  await fillFields(page, {Name: 'Axolotl pool'});
  await pressButtons(page, 'Save');

  await expect(
    getPhone(page).getByRole('heading', {name: 'Axolotl pool'}),
  ).toBeVisible();
  for (const text of ['402', '−54', '−188', /Lush Caves/]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await expect(
    getPhone(page).getByRole('img', {name: 'Screenshot'}),
  ).toHaveJSProperty('naturalWidth', screenshot.width);
});
