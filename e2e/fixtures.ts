import { test as baseTest, expect } from '@playwright/test';

import { createTouchscreen, type Touchscreen } from './touchscreen';

interface Fixtures {
  /** Fails the test on any console error or uncaught exception of the page. */
  errorCheck: void;
  touch: Touchscreen;
}

export const test = baseTest.extend<Fixtures>({
  errorCheck: [
    async ({ page }, runTest) => {
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        if (message.type() === 'error') {
          errors.push(message.text());
        }
      });
      await runTest();
      expect(errors, 'console errors and page errors').toEqual([]);
    },
    { auto: true },
  ],
  touch: async ({ page }, runTest) => runTest(await createTouchscreen(page)),
});

export { expect };
