import type { Browser, Page, ViewportSize } from '@playwright/test';

/**
 * Reuses pages between the tests of one worker. A page keeps its renderer process, and so the
 * compiled bundle, while it stays on one origin. Each page has a browser context of its own.
 */
export class PagePool {
  private readonly entries: { page: Page; locale: string; isInUse: boolean }[] = [];

  /** `blankUrl` is on the app's origin, and does not start the app. */
  constructor(
    private readonly browser: Browser,
    private readonly blankUrl: string,
  ) {}

  /** Resolves to a page that shows `blankUrl` and has empty storage. */
  async acquirePage(locale: string, viewport: ViewportSize): Promise<Page> {
    const entry = this.entries.find((item) => !item.isInUse && item.locale === locale);
    if (entry) {
      entry.isInUse = true;
      await entry.page.setViewportSize(viewport);
      return entry.page;
    }
    const page = await this.browser.newPage({ locale, viewport });
    this.entries.push({ page, locale, isInUse: true });
    await page.goto(this.blankUrl);
    return page;
  }

  async releasePages() {
    for (const entry of this.entries.filter(({ isInUse }) => isInUse)) {
      await this.resetPage(entry.page);
      entry.isInUse = false;
    }
  }

  /** Init scripts and exposed functions remain, so a test that adds one must dispose of it. */
  private async resetPage(page: Page) {
    for (const popup of page.context().pages()) if (popup !== page) await popup.close();
    await page.removeAllListeners(undefined, { behavior: 'ignoreErrors' });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().setOffline(false);
    await page.goto(this.blankUrl);
    await page.clock.resume();
    await page.evaluate(deleteDatabases);
  }
}

/** Runs in the page. The stand-ins store everything in IndexedDB. */
async function deleteDatabases() {
  for (const { name } of await indexedDB.databases()) {
    await new Promise((onsuccess, onerror) =>
      Object.assign(indexedDB.deleteDatabase(name), { onsuccess, onerror }),
    );
  }
}
