import type {Page} from '@playwright/test';

import type {CameraSettings} from '../dev/camera/cameraSettings';

/** Changes the preview's camera controls until the next page load. */
export async function updateCamera(
  page: Page,
  changes: Partial<CameraSettings>,
) {
  await page.waitForFunction(() => window.previewCamera);
  await page.evaluate(
    value => window.previewCamera.updateSettings(value),
    changes,
  );
}
