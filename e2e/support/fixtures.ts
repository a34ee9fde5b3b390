import { test as baseTest } from '@playwright/test';

import { AppDriver, WEB_EXPORT_DIRECTORY } from './app-driver';
import { createSignedInState } from './stored-session';
import { type ApiUser, TestServer } from './test-server';
import { startTemporaryServer } from '../../testing/temporary-server';

export { expect } from '@playwright/test';

const DEFAULT_START_TIME = '2027-01-08T12:00:00Z';

interface TestFixtures {
  /** Where the server's and every browser's clock start. Set it with `test.use`. */
  startTime: string;
  server: TestServer;
  /** Opens the app in a browser context of its own, signed in as `user` if one is given. */
  openApp: (user?: ApiUser, options?: { locale: string }) => Promise<AppDriver>;
}

interface WorkerFixtures {
  serverArguments: string[];
  serverUrl: string;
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

  server: async ({ serverUrl, startTime }, provide) => {
    const server = new TestServer(serverUrl);
    await server.setClock(new Date(startTime));
    await provide(server);
  },

  openApp: async ({ browser, server, startTime }, provide) => {
    const apps: AppDriver[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (user, options) => {
      const storageState = user && (await createSignedInState(user));
      const page = await browser.newPage({ ...options, storageState });
      const app = new AppDriver(page, server);
      apps.push(app);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.clock.install({ time: new Date(startTime) });
      await page.goto(server.url);
      // A signed-in app has no button until its first sync is complete.
      await page.getByRole('button').first().waitFor();
      return app;
    });
    await Promise.all(apps.map(({ page }) => page.close()));
    baseTest.expect(uncaughtErrors).toEqual([]);
  },
});

/** Its server has the demo couple. */
export const demoTest = test.extend({
  serverArguments: [['--demo-time', DEFAULT_START_TIME], { scope: 'worker' }],
});
