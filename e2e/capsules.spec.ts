import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { drawPhoto, listImageWidths, pickFiles } from './support/photos';
import type { ApiUser, TestServer } from './support/test-server';

const NOTE = 'Look in your left boot';

let ben: ApiUser;
let annApp: AppDriver;

async function advanceToOpenTime(server: TestServer) {
  await server.setClock(new Date('2027-01-09T09:00:00Z'));
  await server.runJobs();
}

test.beforeEach(async ({ server, openApp }) => {
  const users = await server.createPairedUsers();
  ben = users.ben;
  annApp = await openApp(users.ann);
  await annApp.openTab('Memories');
  await annApp.pressButton('New time capsule');
  await annApp.getField('Title').fill('For tomorrow');
  await annApp.getField('Note').fill(NOTE);
  await annApp.pickDate('Opens on', '2027-01-09');
  await pickFiles(annApp, [await drawPhoto(annApp)]);
  await annApp.pressButton('Seal');
  await annApp.pressButton('Seal it');
  await expect.poll(async () => (await ben.getSyncPage()).memories).toHaveLength(1);
});

test('acceptance 7: a sealed capsule shows only its title and lock', async ({ openApp }) => {
  const benApp = await openApp(ben);

  await benApp.openTab('Memories');
  await benApp.pressButton(/For tomorrow/);

  await expect(benApp.page.getByRole('heading', { name: 'For tomorrow' })).toBeVisible();
  await expect(benApp.page.getByRole('img', { name: 'Sealed' })).toBeVisible();
  await expect(benApp.page.getByText(NOTE)).toHaveCount(0);
  expect(await listImageWidths(benApp)).toEqual([]);
  const [{ id }] = (await ben.getSyncPage()).memories;
  const capsule = await ben.callApi('GET', `/couples/${ben.coupleId}/memories/${id}`);
  expect(capsule).toMatchObject({ note: null, photoKeys: [] });
});

test('a capsule opens on both phones from their pushes', async ({ server, openApp }) => {
  const benApp = await openApp(ben);
  await benApp.openTab('Memories');

  await advanceToOpenTime(server);

  await expect.poll(() => ben.listPushes()).toHaveLength(1);
  const [{ data }] = await ben.listPushes();
  for (const app of [annApp, benApp]) {
    await app.page.evaluate(
      (pushData) => window.standIns.notifications.openNotification(pushData),
      data,
    );
    await app.pressButton('Open capsule');
    await expect(app.getText(NOTE)).toBeVisible();
    await expect.poll(() => listImageWidths(app)).toContain(1080);
  }
});

test('an opened capsule stays open after a restart', async ({ server }) => {
  await advanceToOpenTime(server);
  await annApp.pressButton(/A time capsule is ready/);
  await annApp.pressButton('Open capsule');
  await expect(annApp.getText(NOTE)).toBeVisible();

  await annApp.restartApp();
  await annApp.openTab('Memories');
  await annApp.pressButton(/For tomorrow/);

  await expect(annApp.getText(NOTE)).toBeVisible();
});
