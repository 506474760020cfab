import {defineConfig} from '@playwright/test';

import {chromiumLaunchOptions} from './e2e/chromiumLaunchOptions';

const PREVIEW_URL = 'http://127.0.0.1:8391';
const COLOR_SCHEMES = ['light', 'dark'] as const;
const PHONE_VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    launchOptions: chromiumLaunchOptions,
    permissions: ['clipboard-read', 'clipboard-write'],
  },
  webServer: {
    command: 'npm run dev',
    url: `${PREVIEW_URL}/main.js`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
  projects: [
    {
      name: 'flows',
      testDir: 'e2e/flows',
      use: {viewport: {width: 900, height: 880}},
    },
    ...COLOR_SCHEMES.flatMap(colorScheme =>
      PHONE_VIEWPORTS.map(viewport => ({
        name: `screenshots-${colorScheme}-${viewport.width}`,
        testDir: 'e2e/screenshots',
        use: {colorScheme, viewport, deviceScaleFactor: 2},
      })),
    ),
  ],
});
