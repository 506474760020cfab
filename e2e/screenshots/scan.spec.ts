import type {Page} from '@playwright/test';

import type {CameraSettings} from '../../dev/camera/cameraSettings';
import {updateCamera} from '../cameraControls';
import {test} from '../fixtures';
import {captureState, pressButtons} from '../pageActions';

async function openScan(
  page: Page,
  worldName: string | RegExp,
  settings: Partial<CameraSettings> = {},
) {
  await updateCamera(page, {motion: 'still', ...settings});
  await pressButtons(page, worldName, 'Add', 'Scan');
}

test('permission states', async ({page}) => {
  await page.goto('/');
  await openScan(page, 'Survival', {access: 'undetermined'});
  await captureState(page, 'Scan with your camera', 'scan-permission');
  await updateCamera(page, {access: 'denied'});
  await captureState(page, 'Camera access is off', 'scan-denied');
  await updateCamera(page, {access: 'no-camera'});
  await captureState(page, 'No camera found', 'scan-no-camera');
});

test('recognition states', async ({page}) => {
  await page.goto('/');
  await openScan(page, 'Survival', {recognition: 'covered'});
  await captureState(page, 'Looking for coordinates…', 'scan-searching');
  await captureState(page, /^No coordinates found/, 'scan-nothing-found');
  await updateCamera(page, {recognition: 'exact'});
  await captureState(page, 'Coordinates found', 'scan-found');
  await updateCamera(page, {recognition: 'failing'});
  await pressButtons(page, 'Retry');
  await captureState(page, 'Couldn’t read the camera', 'scan-failed');
});

test('setting a position in Bedrock', async ({page}) => {
  await page.goto('/');
  await updateCamera(page, {motion: 'still'});
  await pressButtons(page, 'Family Realm', 'Update position', 'Scan');
  await captureState(page, 'Coordinates found', 'scan-found-position');
  await updateCamera(page, {motion: 'forward', speed: 8});
  await pressButtons(page, 'Retry');
  await captureState(page, 'Checking the numbers…', 'scan-confirming');
});

test('extreme coordinates', async ({page}) => {
  await page.goto('/?data=extreme');
  await openScan(page, /^The Wonderfully/);
  await captureState(page, 'Coordinates found', 'scan-extreme');
});
