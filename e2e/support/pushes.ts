import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { AppDriver } from './app-driver';
import type { ApiUser } from './test-server';

/**
 * The server pushes only to a user with a token, and an app registers its own shortly after Home
 * appears. Call this first where a push can be sent before that.
 */
export function registerDevice(user: ApiUser) {
  return user.callApi('PUT', '/me/device', { pushToken: randomUUID(), platform: 'ios' });
}

async function waitForLatestPush(user: ApiUser) {
  await expect.poll(() => user.listPushes()).not.toEqual([]);
  return (await user.listPushes()).at(-1);
}

/** Waits until `user` has a push, and taps the latest one in the running `app`. */
export async function openLatestPush(app: AppDriver, user: ApiUser) {
  const push = await waitForLatestPush(user);
  await app.page.evaluate(
    (data) => window.standIns.notifications.openNotification(data),
    push.data,
  );
}

/** Launches `app` with the tap reported before its first render, as on a cold start. */
export async function launchFromLatestPush(app: AppDriver, user: ApiUser) {
  const push = await waitForLatestPush(user);
  const initScript = await app.page.addInitScript((data) => {
    Object.defineProperty(window, 'standIns', {
      configurable: true,
      set(standIns) {
        Object.defineProperty(window, 'standIns', { value: standIns });
        standIns.notifications.openNotification(data);
      },
    });
  }, push.data);
  await app.page.goto(app.server.url);
  await initScript.dispose();
}
