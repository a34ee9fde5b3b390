import sortBy from 'lodash/sortBy';

import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { addExifTime, chooseFiles, drawPhoto } from './support/photos';
import { registerDevice } from './support/pushes';
import type { ApiUser } from './support/test-server';

/** A photo's width identifies it in the partner's sync. */
const EXIF_TIMES_BY_WIDTH = {
  401: '2024:09:14 23:50:00',
  402: '2024:09:15 00:10:00',
  403: '2023:12:24 18:00:00',
  404: '2024:09:14 08:00:00',
  405: '0000:00:00 00:00:00',
};

async function chooseOldPhotos(app: AppDriver) {
  const files = [
    { name: 'diary.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Dear diary') as Buffer },
  ];
  for (const [width, takenAt] of Object.entries(EXIF_TIMES_BY_WIDTH)) {
    const photo = await drawPhoto(app, 'image/jpeg', { width: Number(width), height: 300 });
    files.push(addExifTime(photo, takenAt));
  }
  await app.openTab('Memories');
  await app.pressButton('New memory');
  await app.pressButton('Add old photos');
  await chooseFiles(app, 'Choose photos', files);
}

async function restartInMemories(app: AppDriver) {
  await app.restartApp();
  await app.openTab('Memories');
}

/** Resolves to each memory's date and the widths of its photos, oldest first. */
async function listMemoryPhotos(user: ApiUser) {
  const { memories, photoPreviews } = await user.getSyncPage();
  return sortBy(memories, 'happenedOn').map(({ happenedOn, photoKeys }) => [
    happenedOn,
    photoKeys.map((photoKey) => photoPreviews.find(({ key }) => key === photoKey).width),
  ]);
}

test('old photos reach the partner once each, on their dates, through restarts', async ({
  server,
  openApp,
}) => {
  const { ann, ben } = await server.createPairedUsers();
  const app = await openApp(ann);

  await test.step('pick photos, and restart during the review', async () => {
    await chooseOldPhotos(app);
    await expect(app.getText(/\d photos? · \d days?/)).toBeVisible();
    await restartInMemories(app);
    await app.pressButton('Continue');
    await expect(app.getText('5 photos · 3 days')).toBeVisible();
    await expect(app.getText(/diary.jpg is damaged/)).toBeVisible();
  });

  await test.step('give the undated photo a date', async () => {
    await app.pressButton('Choose a date');
    await app.pickDate('Date', '2022-07-01');
    await app.pressButton('Done');
  });

  await test.step('lose the connection after two uploads, and restart', async () => {
    let uploadCount = 0;
    await app.page.route('**/media', (route) =>
      ++uploadCount > 2 ? route.abort() : route.continue(),
    );
    await app.pressButton('Add 4 memories');
    await expect(app.getText('2 of 5 photos uploaded')).toBeVisible();
    await app.setOffline(true);
    await restartInMemories(app);
    await expect(app.getText('2 of 5 photos uploaded')).toBeVisible();
    await app.page.unroute('**/media');
    await app.setOffline(false);
  });

  await expect(app.getText(/photos uploaded/)).toBeHidden();
  expect(await listMemoryPhotos(ben)).toEqual([
    ['2022-07-01', [405]],
    ['2023-12-24', [403]],
    ['2024-09-14', [404, 401]],
    ['2024-09-15', [402]],
  ]);
});

test('the partner gets one push for an import', async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers();
  await registerDevice(ben);
  const app = await openApp(ann);
  await chooseOldPhotos(app);

  await app.pressButton('Add 3 memories');
  await app.pressButton('Add the others');

  await expect.poll(() => listMemoryPhotos(ben)).toHaveLength(3);
  await server.runJobs();
  await expect.poll(() => ben.listPushes()).toHaveLength(1);
});
