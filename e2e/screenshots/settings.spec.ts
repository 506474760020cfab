import {test} from '../fixtures';
import {
  captureScreen,
  captureState,
  getVisibleText,
  pressButtons,
  pressControl,
} from '../pageActions';

test('settings, help and about', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Menu', 'Settings');
  await captureState(page, 'Default travel mode', 'settings');
  await getVisibleText(page, 'About').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-java');
  await pressControl(page, 'radio', 'Bedrock');
  await captureScreen(page, 'settings-bedrock');
  await getVisibleText(page, /not an official/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about');
  await pressButtons(page, /^Open-source licenses/);
  await captureState(page, /^Wayblock is made with/, 'settings-licenses');
  await pressButtons(page, /^pretendard/);
  await captureState(page, /SIL OPEN FONT LICENSE/, 'settings-license-text');
});
