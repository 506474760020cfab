import {type Page, test} from '@playwright/test';

const ANIMATION_TIMEOUT_MS = 600;

export function getPhone(page: Page) {
  return page.locator('#phone');
}

/** Ignores the screens below the focused one, which stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return getPhone(page).getByText(text, {exact: true}).filter({visible: true});
}

export async function pressControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
) {
  await getPhone(page).getByRole(role, {name, exact: true}).click();
}

/** Presses each button in order. */
export async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl(page, 'button', name);
  }
}

export async function fillFields(
  page: Page,
  valuesByLabel: Record<string, string>,
) {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await getPhone(page).getByRole('textbox', {name, exact: true}).fill(value);
  }
}

export async function enterPosition(
  page: Page,
  valuesByLabel: Record<string, string>,
) {
  await pressButtons(page, 'Edit position');
  await fillFields(page, valuesByLabel);
  await pressButtons(page, 'Set position');
}

/** Writes build/screenshots/THEME-WIDTH/NAME.png. */
export async function captureScreen(page: Page, name: string) {
  const variantName = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({path: `build/screenshots/${variantName}/${name}.png`});
}

/** Opens the detail of a location from the Locations list. */
export async function openLocation(page: Page, name: string) {
  await fillFields(page, {'Search names, tags and notes': name});
  await pressButtons(page, name);
}

/** Captures the screen once `text` is visible. */
export async function captureState(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, name);
}

/** Presses the button that opens a picker, and picks `file`. */
export async function chooseFile(
  page: Page,
  buttonName: string | RegExp,
  file: {name: string; mimeType: string; buffer: Buffer},
) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButtons(page, buttonName);
  const chooser = await chooserPromise;
  await chooser.setFiles(file);
}
