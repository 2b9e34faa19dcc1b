import { test as baseTest, expect } from '@playwright/test';

import { type CaptureState, createCaptureState } from './captureState';
import { PreviewPage } from './preview';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

interface Fixtures {
  preview: PreviewPage;
  captureState: CaptureState;
  /** Push a pattern for each console message that the test provokes on purpose. */
  expectedMessages: RegExp[];
}

export const test = baseTest.extend<Fixtures>({
  // Fails the test on a console error or warning, an uncaught error or a request off the machine.
  expectedMessages: [
    async ({ page }, provide) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(`Uncaught ${error.stack}`));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) problems.push(message.text());
      });
      await page.route(
        (url) => !LOOPBACK_HOSTNAMES.includes(url.hostname),
        (route) => {
          problems.push(`Blocked request to ${route.request().url()}`);
          return route.abort();
        },
      );
      // An edit to the source must not reload the page in the middle of a test.
      await page.routeWebSocket(/\/(hot|message)$/, () => undefined);

      const patterns: RegExp[] = [];
      await provide(patterns);
      expect(problems.filter((text) => !patterns.some((pattern) => pattern.test(text)))).toEqual(
        [],
      );
    },
    { auto: true },
  ],

  preview: ({ page }, provide) => provide(new PreviewPage(page)),

  captureState: async ({ page, preview }, provide) =>
    provide(await createCaptureState(page, preview)),
});

export { expect };
