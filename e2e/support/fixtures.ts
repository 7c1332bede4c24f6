import { expect, test as baseTest } from '@playwright/test';

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend<{ pageProblems: string[] }>({
  pageProblems: [
    async ({ page, baseURL }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(`Uncaught exception: ${error.stack}`));
      page.on('console', (message) => {
        if (message.type() === 'error')
          problems.push(`Console error at ${message.location().url}: ${message.text()}`);
      });
      page.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && new URL(url).origin !== baseURL) {
          problems.push(`Request to another origin: ${url}`);
        }
      });
      // Against the dev server, this stops a hot reload from interrupting the test.
      await page.routeWebSocket(/\/(hot|message)/, () => {});

      await runTest(problems);

      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
