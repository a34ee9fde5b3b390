import { existsSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { TestServer } from './test-server';

export const WEB_EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

function getExportedFilePath({ pathname }: URL) {
  return path.join(
    WEB_EXPORT_DIRECTORY,
    pathname === '/' ? 'index.html' : decodeURIComponent(pathname),
  );
}

/** Drives the app as its user does, by role and label. */
export class AppDriver {
  constructor(
    readonly page: Page,
    readonly server: TestServer,
  ) {}

  /** Ignores text on inactive tabs and beneath sheets. */
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({
      visible: true,
      hasNot: this.page.locator('xpath=ancestor::*[@aria-hidden="true"]'),
    });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  /** Selects a tab or a segment. Its label can continue, as in "Together, your turn". */
  openTab(name: string) {
    return this.page.getByRole('tab', { name: new RegExp(`^${name}\\b`) }).click();
  }

  async pickDate(label: string, date: string) {
    await this.pressButton(new RegExp(`^${label}:`));
    await this.page.getByLabel(label, { exact: true }).fill(date);
  }

  async signIn(email: string, translate = (source: string) => source) {
    await this.getField(translate('Email')).fill(email);
    await this.pressButton(translate('Email me a code'));
    const codeField = this.getField(translate('Sign-in code'));
    await codeField.waitFor();
    await codeField.fill(await this.server.getEmailedCode(email));
    await expect(codeField).toBeHidden();
  }

  /** The app's own files stay available offline, as they do on a phone. */
  async setOffline(isOffline: boolean) {
    await this.page.route(
      (url) => existsSync(getExportedFilePath(url)),
      (route) => route.fulfill({ path: getExportedFilePath(new URL(route.request().url())) }),
    );
    await this.page.context().setOffline(isOffline);
  }

  /** Moves the page's clock to `time`, and the server's too, because the app follows the server. */
  async advanceClocks(time: string) {
    await this.server.setClock(new Date(time));
    await this.page.clock.setSystemTime(new Date(time));
    // The app reads its clock once a minute.
    await this.page.clock.fastForward('01:00');
  }

  async restartApp() {
    await this.page.reload();
  }
}
