import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { generateEmail } from './support/test-server';

async function createAccount(app: AppDriver, name: string) {
  await app.signIn(generateEmail(name));
  await app.getField('Your name').fill(name);
  await app.pressButton('Continue');
}

async function enterInviteCode(app: AppDriver, code: string) {
  await app.openTab('Enter code');
  await app.getField("Your partner's code").fill(code);
  await app.pressButton('Today');
  await app.pressButton('Pair up');
}

test('acceptance 1: two new accounts pair by invite code and both see Day 1', async ({
  openApp,
}) => {
  const annApp = await openApp();
  const benApp = await openApp();
  await createAccount(annApp, 'Ann');
  await createAccount(benApp, 'Ben');

  await annApp.pressButton('Create invite');
  const codeLabel = await annApp.page.getByLabel(/^Invite code/).getAttribute('aria-label');
  await enterInviteCode(benApp, codeLabel.replace('Invite code', '').toLowerCase());

  await expect(benApp.getText('Day 1')).toBeVisible();
  await expect(annApp.getText('Day 1')).toBeVisible();
});

test('acceptance 2: a code created 25 hours ago is not valid', async ({ server, openApp }) => {
  const ann = await server.createUser('Ann');
  const { code } = await ann.callApi('POST', '/pair/invite');
  await server.setClock(new Date('2027-01-09T13:00:00Z'));
  const benApp = await openApp(await server.createUser('Ben'));

  await enterInviteCode(benApp, code);

  await expect(benApp.getText('Code not valid')).toBeVisible();
});
