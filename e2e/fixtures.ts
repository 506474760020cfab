import {test as baseTest, expect} from '@playwright/test';

/** Fails a test on an uncaught error, and on any request that leaves the preview's origin. */
export const test = baseTest.extend({
  page: async ({page, baseURL}, runTest) => {
    const externalUrls: string[] = [];
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await page.route(
      url => url.origin !== baseURL,
      route => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );

    await runTest(page);

    expect(externalUrls).toEqual([]);
    expect(uncaughtErrors).toEqual([]);
  },
});

export {expect};
