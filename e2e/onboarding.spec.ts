import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { type ApiUser, generateEmail } from './support/test-server';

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

async function readInviteCode(app: AppDriver) {
  const codeLabel = await app.page.getByLabel(/^Invite code/).getAttribute('aria-label');
  return codeLabel.replace('Invite code', '');
}

test('acceptance 1: two new accounts pair by invite code and both see Day 1', async ({
  openApp,
}) => {
  const annApp = await openApp();
  const benApp = await openApp();
  await createAccount(annApp, 'Ann');
  await createAccount(benApp, 'Ben');

  await annApp.pressButton('Create invite');
  await enterInviteCode(benApp, (await readInviteCode(annApp)).toLowerCase());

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

test.describe('the first day', () => {
  const DRAFT = 'You were reading the menu like a novel.';
  const WELCOME_TITLE = 'Make yourselves at home';
  let ann: ApiUser;
  let annApp: AppDriver;
  let benApp: AppDriver;

  test.beforeEach(async ({ server, openApp }) => {
    ann = await server.createUser('Ann');
    annApp = await openApp(ann);
    benApp = await openApp(await server.createUser('Ben'));
    await annApp.pressButton('Create invite');
  });

  test('the answer drafted while waiting is sent only by a tap', async () => {
    await annApp.getField('Your answer').fill(DRAFT);
    await enterInviteCode(benApp, await readInviteCode(annApp));
    await annApp.openTab('Together');
    await expect(annApp.getField('Your answer')).toHaveValue(DRAFT);
    expect((await ann.callApi('GET', '/sync')).answers).toEqual([]);

    await annApp.pressButton('Send answer');
    await benApp.openTab('Together');
    await benApp.getField('Your answer').fill('Your yellow raincoat.');
    await benApp.pressButton(/^Send/);

    await expect(benApp.getText(new RegExp(DRAFT))).toBeVisible();
  });

  test('the inviter who asked is told when the partner joins', async () => {
    await annApp.pressButton('Turn on');
    await expect(annApp.getButton('Turn off')).toBeVisible();

    await enterInviteCode(benApp, await readInviteCode(annApp));

    await expect.poll(() => ann.listPushes()).toMatchObject([{ data: { kind: 'partner_joined' } }]);
  });

  test('an expired code says so, and its replacement pairs', async ({ server }) => {
    await readInviteCode(annApp);
    await server.setClock(new Date('2027-01-09T13:00:00Z'));
    await annApp.restartApp();
    await expect(annApp.getText('Your code has expired')).toBeVisible();

    await annApp.pressButton('Get a new code');
    await enterInviteCode(benApp, await readInviteCode(annApp));

    await expect(annApp.getText(WELCOME_TITLE)).toBeVisible();
  });

  test('each partner dismisses their own welcome card', async () => {
    await enterInviteCode(benApp, await readInviteCode(annApp));

    await annApp.pressButton('Dismiss welcome');

    await expect(annApp.getText(WELCOME_TITLE)).toBeHidden();
    await expect(benApp.getText(WELCOME_TITLE)).toBeVisible();
  });
});
