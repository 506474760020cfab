import {test} from '../fixtures';
import {captureState, fillFields, pressButtons} from '../pageActions';

test('storage full', async ({page}) => {
  await page.goto('/?storage=full');
  await pressButtons(page, 'New world');
  await fillFields(page, {Name: 'Skyblock'});
  await pressButtons(page, 'Save');
  await captureState(page, /Couldn’t save/, 'app-storage-full');
});

test('data recovered', async ({page}) => {
  await page.goto('/?storage=lost');
  await captureState(page, 'Your worlds were recovered', 'app-recovered');
  await pressButtons(
    page,
    'Continue',
    'Menu',
    'Backups',
    'Recovered screenshots',
  );
  await captureState(page, 'Share', 'app-recovered-screenshots');
});

test('no space to recover', async ({page}) => {
  await page.goto('/?storage=lost&storage=full');
  await captureState(page, /storage is full/, 'app-recovery-no-space');
});

test('unreadable data', async ({page}) => {
  await page.goto('/?storage=unreadable');
  await captureState(page, 'Your worlds couldn’t be opened', 'app-unreadable');
  await pressButtons(page, 'Start over');
  await captureState(page, 'Start over?', 'app-start-over');
});

test('data of a newer version', async ({page}) => {
  await page.goto('/?storage=newer');
  await captureState(page, /^Update Wayblock/, 'app-newer-version');
});

test('unexpected error', async ({page}) => {
  await page.goto('/');
  await pressButtons(page, 'Menu', 'Backups');
  // The preview's wake lock logs through console.info.
  await page.evaluate(() => {
    console.info = () => {
      throw new Error('Unexpected');
    };
  });
  await pressButtons(page, 'Full backup');
  await captureState(page, 'Something went wrong', 'app-unexpected-error');
});
