import { test as baseTest } from '@playwright/test';

import { AppDriver, WEB_EXPORT_DIRECTORY } from './app-driver';
import { PagePool } from './page-pool';
import { storeSession } from './stored-session';
import { type ApiUser, TestServer } from './test-server';
import { startTemporaryServer } from '../../testing/temporary-server';

export { expect } from '@playwright/test';

const DEFAULT_START_TIME = '2027-01-08T12:00:00Z';

interface TestFixtures {
  /** Where the server's and every browser's clock start. Set it with `test.use`. */
  startTime: string;
  server: TestServer;
  /** Opens the app with empty storage of its own, signed in as `user` if one is given. */
  openApp: (user?: ApiUser, options?: { locale: string }) => Promise<AppDriver>;
}

interface WorkerFixtures {
  serverArguments: string[];
  serverUrl: string;
  pagePool: PagePool;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  startTime: [DEFAULT_START_TIME, { option: true }],
  serverArguments: [[], { scope: 'worker' }],

  // Each worker has its own server, because tests set the server's clock.
  serverUrl: [
    async ({ serverArguments }, provide) => {
      const { url, stopServer } = await startTemporaryServer([
        '--web-directory',
        WEB_EXPORT_DIRECTORY,
        ...serverArguments,
      ]);
      await provide(url);
      await stopServer();
    },
    { scope: 'worker' },
  ],

  pagePool: [
    ({ browser, serverUrl }, provide) =>
      provide(new PagePool(browser, `${serverUrl}/metadata.json`)),
    { scope: 'worker' },
  ],

  server: async ({ serverUrl, startTime }, provide) => {
    const server = new TestServer(serverUrl);
    await server.setClock(new Date(startTime));
    await provide(server);
  },

  openApp: async ({ pagePool, server, startTime, locale, viewport }, provide, testInfo) => {
    const uncaughtErrors: Error[] = [];
    await provide(async (user, options) => {
      const page = await pagePool.acquirePage(options?.locale ?? locale, viewport);
      if (user) await storeSession(page, user);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.clock.install({ time: new Date(startTime) });
      await page.goto(server.url);
      // A signed-in app has no button until its first sync is complete.
      await page.getByRole('button').first().waitFor();
      return new AppDriver(page, server);
    });
    // After a failure, Playwright records the pages and replaces the worker.
    if (testInfo.status === testInfo.expectedStatus) await pagePool.releasePages();
    baseTest.expect(uncaughtErrors).toEqual([]);
  },
});

/** Its server has the demo couple. */
export const demoTest = test.extend({
  serverArguments: [['--demo-time', DEFAULT_START_TIME], { scope: 'worker' }],
});
