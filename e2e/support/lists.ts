import { expect } from '@playwright/test';

import type { AppDriver } from './app-driver';
import { test as baseTest } from './fixtures';
import type { ApiUser } from './test-server';

interface ListFixtures {
  couple: { ann: ApiUser; ben: ApiUser };
  /** Opens the app as `user` on one segment of a tab. */
  openSegment: (user: ApiUser, tab: string, segment: string) => Promise<AppDriver>;
}

export const test = baseTest.extend<ListFixtures>({
  couple: async ({ server }, provide) => provide(await server.createPairedUsers()),
  openSegment: ({ openApp }, provide) =>
    provide(async (user, tab, segment) => {
      const app = await openApp(user);
      await app.openTab(tab);
      await app.openTab(segment);
      return app;
    }),
});

/** Fills the open editor's fields by label, saves, and waits for the editor to close. */
export async function saveEditor(app: AppDriver, textsByLabel: Record<string, string> = {}) {
  for (const [label, text] of Object.entries(textsByLabel)) await app.getField(label).fill(text);
  await app.pressButton('Save');
  await expect(app.getButton('Save')).toBeHidden();
}

/** Sends touch events, because a mouse drag ends in a click. */
export async function swipeRowLeft(app: AppDriver, text: string) {
  // Unlike raw touch events, this waits until nothing covers the row.
  await app.getText(text).hover();
  const { x, y } = await app.getText(text).boundingBox();
  const devTools = await app.page.context().newCDPSession(app.page);
  const dispatchTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x: x + 120, y: y + 8 }]);
  for (let offset = 110; offset >= 0; offset -= 10) {
    await dispatchTouch('touchMove', [{ x: x + offset, y: y + 8 }]);
  }
  await dispatchTouch('touchEnd', []);
}
