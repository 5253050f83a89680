import { expect, test as baseTest } from '@playwright/test';

/** Fails a test on a console error, an uncaught error or a request that leaves the preview. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const faults = [];
    page.on('console', message => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', error => faults.push(error.message));
    await page.route(
      url => url.origin !== baseURL,
      route => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      }
    );
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export { expect };
