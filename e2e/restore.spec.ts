import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { drawPhoto, pickFiles } from './support/photos';
import type { ApiUser, TestServer } from './support/test-server';

const REFLECTION = { promptText: 'Why?', text: 'The light at four', shared: true };

function takeBackup(server: TestServer) {
  return server.callApi('POST', '/dev/snapshot');
}

/** The API is down during a restore, so `apps` are offline meanwhile. */
async function restoreBackup(
  server: TestServer,
  apps: AppDriver[],
  { shouldRunScript = true } = {},
) {
  for (const app of apps) await app.setOffline(true);
  await server.callApi('POST', '/dev/rollback');
  if (shouldRunScript) await server.callApi('POST', '/dev/after-restore');
  for (const app of apps) await app.setOffline(false);
}

async function openGratitude(app: AppDriver) {
  await app.openTab('Together');
  await app.openTab('Gratitude');
}

async function addSyncedNote(app: AppDriver, author: ApiUser, text: string) {
  await author.createRecord('gratitudes', { text });
  await openGratitude(app);
  await expect(app.getText(text)).toBeVisible();
}

test('both partners continue after a restore, and send again what it lost', async ({
  server,
  openApp,
}) => {
  const { ann, ben } = await server.createPairedUsers();
  await ann.createRecord('reflections', REFLECTION);
  await takeBackup(server);
  const annApp = await openApp(ann);
  const benApp = await openApp(ben);
  await addSyncedNote(annApp, ann, 'For the tea');
  await addSyncedNote(benApp, ben, 'For the walk');

  await restoreBackup(server, [annApp, benApp]);

  await annApp.signIn(ann.email);
  await expect(annApp.getText('1 reflection you shared is private again')).toBeVisible();
  await annApp.pressButton('Continue with Ben');
  await expect(annApp.getText('Waiting for Ben')).toBeVisible();
  await benApp.signIn(ben.email);
  await benApp.pressButton('Continue with Ann');
  for (const app of [annApp, benApp]) {
    await app.pressButton('Review');
    await app.pressButton('Send 1 change again');
    await app.pressButton('Back');
    await openGratitude(app);
  }
  await expect(annApp.getText('For the walk')).toBeVisible();
  await expect(benApp.getText('For the tea')).toBeVisible();
});

test('a former partner stays outside after a restore, and the other unpairs again', async ({
  server,
  openApp,
}) => {
  const { ann, ben } = await server.createPairedUsers();
  await takeBackup(server);
  await ann.callApi('POST', '/unpair', { confirmation: 'UNPAIR' });
  await restoreBackup(server, []);
  const benApp = await openApp(ben);
  await benApp.pressButton('Continue with Ann');
  await expect(benApp.getText('Waiting for Ann')).toBeVisible();

  const annApp = await openApp(ann);
  await annApp.pressButton('Unpair instead');
  await annApp.pressButton('Unpair now');

  await expect(annApp.getText('Your shared space is closed')).toBeVisible();
  await expect(benApp.getText('Your shared space is closed')).toBeVisible();
});

test('after a rollback without the script, the app says which photos are gone', async ({
  server,
  openApp,
}) => {
  const { ann } = await server.createPairedUsers();
  const app = await openApp(ann);
  await takeBackup(server);
  await app.openTab('Memories');
  await app.pressButton('New memory');
  await app.getField('Title').fill('First snow');
  await pickFiles(app, [await drawPhoto(app)]);
  await app.pressButton('Save');
  await expect.poll(async () => (await ann.getSyncPage()).memories).toHaveLength(1);
  await addSyncedNote(app, ann, 'For the tea');

  await restoreBackup(server, [app], { shouldRunScript: false });

  await app.pressButton('Review');
  await expect(app.getText('1 photo is gone')).toBeVisible();
  await app.pressButton('Send 2 changes again');
  await expect
    .poll(async () => (await ann.getSyncPage()).memories)
    .toMatchObject([{ title: 'First snow', photoKeys: [] }]);
});
