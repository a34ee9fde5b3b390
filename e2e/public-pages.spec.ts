import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { generateEmail, type TestServer } from './support/test-server';

const BACKGROUNDS_BY_SCHEME = { light: 'rgb(255, 247, 249)', dark: 'rgb(23, 22, 31)' };

async function requestCode(page: Page, server: TestServer, email: string) {
  await page.goto(`${server.url}/delete-account`);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Emailed code').or(page.getByRole('alert')).waitFor();
}

async function confirmDeletion(page: Page, code: string, confirmation = 'DELETE') {
  await page.getByLabel('Emailed code').fill(code);
  await page.getByLabel('Type DELETE to confirm').fill(confirmation);
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

for (const path of ['/privacy', '/delete-account']) {
  test(`${path} loads every resource from its own server`, async ({ page, server }) => {
    const origins = new Set();
    const consoleMessages = [];
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    page.on('console', (message) => consoleMessages.push(message.text()));

    await page.goto(server.url + path, { waitUntil: 'networkidle' });

    expect([...origins]).toEqual([server.url]);
    expect(consoleMessages).toEqual([]);
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the pages follow the ${colorScheme} scheme`, async ({ page, server }) => {
    await page.emulateMedia({ colorScheme });

    await page.goto(`${server.url}/privacy`);

    await expect(page.locator('body')).toHaveCSS(
      'background-color',
      BACKGROUNDS_BY_SCHEME[colorScheme],
    );
  });
}

test('Welcome opens the privacy policy', async ({ openApp }) => {
  const app = await openApp();
  const newPage = app.page.context().waitForEvent('page');

  await app.pressButton('Privacy policy');

  await expect(await newPage).toHaveTitle('Privacy policy · Twinleaf');
});

test("a deletion without the app closes the partner's space for good", async ({
  page,
  server,
  openApp,
}) => {
  const { ann, ben } = await server.createPairedUsers();
  const benApp = await openApp(ben);
  await requestCode(page, server, ann.email);

  await confirmDeletion(page, await server.getEmailedCode(ann.email));

  await expect(benApp.getText(/^It can no longer be restored/)).toBeVisible();
  await expect(ann.callApi('GET', '/me')).rejects.toThrow('account_deleted');
});

test('a mistyped confirmation keeps the code in its field', async ({ page, server }) => {
  await requestCode(page, server, generateEmail('Ann'));

  await confirmDeletion(page, '123456', 'DELET');

  await expect(page.getByRole('alert')).toContainText('Nothing was deleted');
  await expect(page.getByLabel('Emailed code')).toHaveValue('123456');
});

test('an address without an account sees the same pages', async ({ page, server }) => {
  async function readDeletionPages(email: string) {
    await requestCode(page, server, email);
    const confirmationText = await page.locator('body').innerText();
    await confirmDeletion(page, await server.getEmailedCode(email));
    await page.getByText("It's done").waitFor();
    return (confirmationText + (await page.locator('body').innerText())).replaceAll(email, '');
  }
  const textWithAccount = await readDeletionPages((await server.createUser('Ann')).email);

  expect(await readDeletionPages(generateEmail('Nobody'))).toBe(textWithAccount);
});

test("the app's limit on code requests applies, and says how long it lasts", async ({
  page,
  server,
}) => {
  const email = generateEmail('Ann');
  for (let requestCount = 0; requestCount < 10; requestCount += 1) {
    await server.callApi('POST', '/auth/request-code', { email });
  }

  await requestCode(page, server, email);

  await expect(page.getByRole('alert')).toContainText('try again in 60 minutes');
});
