import { readFile } from 'node:fs/promises';

import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';

const PASSWORD = 'four words work well';
const REVOKED_MESSAGE = "You've been signed out. Sign in again to continue.";

async function openSetting(app: AppDriver, name: string) {
  await app.openTab('Me');
  await app.pressButton(name);
}

function pressDialogButton(app: AppDriver, name: string) {
  return app.page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

async function downloadExport(app: AppDriver, buttonName: RegExp) {
  await openSetting(app, 'Export my data');
  const download = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return readFile(await (await download).path());
}

test("the JSON export has the viewer's private reflection and not the partner's", async ({
  server,
  openApp,
}) => {
  const { ann, ben } = await server.createPairedUsers();
  await ann.createRecord('reflections', { promptText: 'A prompt?', text: 'By Ann' });
  await ben.createRecord('reflections', { promptText: 'A prompt?', text: 'By Ben' });

  const file = await downloadExport(await openApp(ann), /^Export text only/);

  expect(JSON.parse(file.toString()).reflections).toMatchObject([{ text: 'By Ann' }]);
});

test('the ZIP export has the JSON and the photos', async ({ server, openApp }) => {
  const { ann } = await server.createPairedUsers();
  const app = await openApp(ann);
  const buffer = await app.page.screenshot({ type: 'jpeg' });
  const uploadResponse = await app.page.request.post(`${server.url}/media`, {
    headers: { Authorization: `Bearer ${ann.token}` },
    multipart: { file: { name: 'photo.jpg', mimeType: 'image/jpeg', buffer } },
  });
  const { key } = await uploadResponse.json();
  await ann.createRecord('vision-cards', { caption: 'A porch', imageKey: key });

  const file = await downloadExport(app, /^Export with photos/);

  // A ZIP stores the names of its entries uncompressed.
  expect(file.includes('twinleaf.json')).toBe(true);
  expect(file.includes(`photos/${key}.jpg`)).toBe(true);
});

test('a remote sign-out returns the other phone to Welcome', async ({ server, openApp }) => {
  const { ann } = await server.createPairedUsers();
  const otherApp = await openApp(ann);
  const app = await openApp(ann);
  await openSetting(app, 'Privacy and account');
  await app.pressButton('Signed-in devices');

  await app.pressButton('Sign out Browser preview');
  await pressDialogButton(app, 'Sign out');

  await expect(otherApp.getText(REVOKED_MESSAGE)).toBeVisible();
  await expect(app.getButton('Sign out Browser preview')).toBeHidden();
});

test('a new password signs in on another phone', async ({ server, openApp }) => {
  const { ann } = await server.createPairedUsers();
  const app = await openApp(ann);
  await openSetting(app, 'Privacy and account');
  await app.pressButton('Set a password');
  await app.getField('New password').fill(PASSWORD);
  await app.pressButton('Email me a code');
  await app.getField('Emailed code').waitFor();
  await app.getField('Emailed code').fill(await server.getEmailedCode(ann.email));
  await app.pressButton('Save password');
  await expect(app.getButton('Change password')).toBeVisible();

  const otherApp = await openApp();
  await otherApp.getField('Email').fill(ann.email);
  await otherApp.pressButton('Use a password instead');
  await otherApp.getField('Password').fill(PASSWORD);
  await otherApp.pressButton('Sign in');

  await expect(otherApp.getText('Ann & Ben')).toBeVisible();
});

test('a deleted account starts again at Profile setup', async ({ server, openApp }) => {
  const ann = await server.createUser('Ann');
  const app = await openApp(ann);
  await app.pressButton('My account');
  await app.pressButton('Delete account');

  await app.pressButton('Delete my account');
  await pressDialogButton(app, 'Delete');

  await expect(app.getText('Only the two of you')).toBeVisible();
  await expect(app.getText(REVOKED_MESSAGE)).toBeHidden();
  await app.signIn(ann.email);
  await expect(app.getField('Your name')).toBeEmpty();
});
