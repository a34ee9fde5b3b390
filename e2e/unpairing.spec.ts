import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import type { ApiUser, TestServer } from './support/test-server';

const NOTE_TEXT = 'Thank you for the soup';
const DELETION_NOTICE = /^It will be deleted on 7 February 2027\./;

async function createCoupleWithNote(server: TestServer) {
  const { ann, ben } = await server.createPairedUsers();
  await ann.createRecord('gratitudes', { text: NOTE_TEXT });
  return { ann, ben };
}

function dumpStorage(app: AppDriver) {
  return app.page.evaluate(async () => {
    const { keyValueStore } = window.standIns;
    return JSON.stringify(await keyValueStore.multiGet(await keyValueStore.getAllKeys()));
  });
}

async function sendAnswerOffline(app: AppDriver, text: string) {
  await app.openTab('Together');
  await app.setOffline(true);
  await app.getField('Your answer').fill(text);
  await app.pressButton('Send answer');
  await expect(app.getText('Waiting to sync')).toBeVisible();
}

async function submitUnpairForm(app: AppDriver) {
  await app.openTab('Me');
  await app.pressButton('Privacy and account');
  await app.pressButton('Unpair');
  await app.getField('Type UNPAIR to confirm').fill('UNPAIR');
  await app.pressButton('Unpair now');
}

test.describe('acceptance 11: typing UNPAIR', () => {
  let ann: ApiUser;
  let ben: ApiUser;
  let annApp: AppDriver;

  test.beforeEach(async ({ server, openApp }) => {
    ({ ann, ben } = await createCoupleWithNote(server));
    annApp = await openApp(ann);
  });

  test('returns both partners to Pairing', async ({ openApp }) => {
    const benApp = await openApp(ben);
    await expect(benApp.getText('Ben & Ann')).toBeVisible();

    await submitUnpairForm(annApp);

    for (const app of [annApp, benApp]) {
      await expect(app.getText('Bring in your person')).toBeVisible();
      await expect(app.getText(DELETION_NOTICE)).toBeVisible();
    }
  });

  test("deletes the couple's records from both phones", async ({ openApp }) => {
    const apps = [annApp, await openApp(ben)];
    for (const app of apps) await expect.poll(() => dumpStorage(app)).toContain(NOTE_TEXT);

    await submitUnpairForm(annApp);

    for (const app of apps) {
      await app.getText(DELETION_NOTICE).waitFor();
      expect(await dumpStorage(app)).not.toContain(NOTE_TEXT);
    }
  });

  test("makes the server refuse the couple's records to both partners", async () => {
    await submitUnpairForm(annApp);
    await annApp.getText(DELETION_NOTICE).waitFor();

    for (const user of [ann, ben]) {
      await expect(user.getSyncPage()).rejects.toThrow('not_paired');
      await expect(user.callApi('GET', '/export')).rejects.toThrow('not_paired');
    }
  });
});

test('an offline phone clears the couple when it reconnects', async ({ server, openApp }) => {
  const { ann, ben } = await createCoupleWithNote(server);
  const app = await openApp(ben);
  await expect.poll(() => dumpStorage(app)).toContain(NOTE_TEXT);
  await app.setOffline(true);
  await ann.callApi('POST', '/unpair', { confirmation: 'UNPAIR' });

  await app.setOffline(false);

  await expect(app.getText(DELETION_NOTICE)).toBeVisible();
  expect(await dumpStorage(app)).not.toContain(NOTE_TEXT);
});

test.describe('with an answer that was waiting when the partner unpaired', () => {
  let users;
  let app: AppDriver;

  test.beforeEach(async ({ server, openApp }) => {
    users = await createCoupleWithNote(server);
    app = await openApp(users.ben);
    await sendAnswerOffline(app, 'Written in a tunnel');
    await users.ann.callApi('POST', '/unpair', { confirmation: 'UNPAIR' });
    await app.setOffline(false);
    await expect(app.getText(DELETION_NOTICE)).toBeVisible();
  });

  test('its text can be copied after a restart', async () => {
    await app.restartApp();
    await app.pressButton(/^Copy your unsent text/);

    await app.pressButton('Copy');

    await expect
      .poll(() => app.page.evaluate(() => navigator.clipboard.readText()))
      .toBe('Written in a tunnel');
  });

  test('it is sent when the same two pair again', async ({ server }) => {
    await server.pairUsers(users.ann, users.ben, '2021-05-07');

    await expect
      .poll(() => users.ben.getSyncPage())
      .toMatchObject({ answers: [{ text: 'Written in a tunnel' }] });
  });

  test('it is deleted from the phone after the purge', async ({ server }) => {
    await server.setClock(new Date('2027-02-08T12:00:00Z'));
    await server.runJobs();

    await app.restartApp();

    await expect(app.getText('Bring in your person')).toBeVisible();
    await expect.poll(() => dumpStorage(app)).not.toContain('Written in a tunnel');
  });
});

test('pairing again with the same person restores the records', async ({ server, openApp }) => {
  const { ann, ben } = await createCoupleWithNote(server);
  const app = await openApp(ben);
  await ann.callApi('POST', '/unpair', { confirmation: 'UNPAIR' });
  const { code } = await ann.callApi('POST', '/pair/invite');

  await app.getText(DELETION_NOTICE).waitFor();
  await app.openTab('Enter code');
  await app.getField("Your partner's code").fill(code);
  await app.pressButton('Pair up');

  await expect(app.getText('Day 2,073')).toBeVisible();
  await app.openTab('Together');
  await app.openTab('Gratitude');
  await expect(app.getText(NOTE_TEXT)).toBeVisible();
});
