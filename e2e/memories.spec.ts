import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { CAMERA_DIMENSIONS, drawPhoto, listImageWidths, pickFiles } from './support/photos';

async function fillMemoryEditor(app: AppDriver) {
  await app.openTab('Memories');
  await app.pressButton('New memory');
  await app.getField('Title').fill('First snow');
}

async function saveMemoryOffline(app: AppDriver) {
  await app.openTab('Memories');
  await app.setOffline(true);
  await fillMemoryEditor(app);
  await pickFiles(app, [await drawPhoto(app, 'image/png', CAMERA_DIMENSIONS)]);
  await app.pressButton('Save');
  await expect(app.getText('Waiting to sync')).toBeVisible();
}

async function expectMemoryWithPhoto(app: AppDriver) {
  await app.openTab('Memories');
  await app.pressButton(/First snow/);
  await expect.poll(() => listImageWidths(app)).toContain(1080);
}

test('acceptance 10: an offline memory with a photo reaches the partner', async ({
  server,
  openApp,
}) => {
  const { ann, ben } = await server.createPairedUsers();
  const annApp = await openApp(ann);
  const benApp = await openApp(ben);
  await saveMemoryOffline(annApp);

  await annApp.setOffline(false);

  await expectMemoryWithPhoto(benApp);
  await expect(annApp.getText('Waiting to sync')).toBeHidden();
});

test('acceptance 10: the memory and its photo survive a restart while offline', async ({
  server,
  openApp,
}) => {
  const { ann, ben } = await server.createPairedUsers();
  const annApp = await openApp(ann);
  await saveMemoryOffline(annApp);

  await annApp.restartApp();
  await annApp.openTab('Memories');
  await expect(annApp.getText('Waiting to sync')).toBeVisible();
  await expect.poll(() => listImageWidths(annApp)).toEqual([2048]);
  await annApp.setOffline(false);

  await expectMemoryWithPhoto(await openApp(ben));
});

test('an upload that times out while the app is suspended starts again', async ({
  server,
  openApp,
}) => {
  const { ann } = await server.createPairedUsers();
  const app = await openApp(ann);
  await fillMemoryEditor(app);
  await pickFiles(app, [await drawPhoto(app, 'image/jpeg')]);
  let uploadCount = 0;
  await app.page.route('**/media', async (route) => {
    if (++uploadCount > 1) await route.continue();
  });
  await app.pressButton('Save');
  await expect.poll(() => uploadCount).toBe(1);

  await app.page.clock.fastForward('01:00');

  await expect
    .poll(async () => (await ann.getSyncPage()).memories)
    .toMatchObject([{ title: 'First snow', photoKeys: [expect.any(String)] }]);
});

test('bad files are refused one by one, and the good one is kept', async ({ server, openApp }) => {
  const app = await openApp((await server.createPairedUsers()).ann);
  await fillMemoryEditor(app);
  const photo = await drawPhoto(app, 'image/jpeg');

  await pickFiles(app, [
    { ...photo, name: 'truncated.jpg', buffer: photo.buffer.subarray(0, 5000) },
    { ...photo, name: 'text.jpg', buffer: Buffer.from('Dear diary') },
    photo,
  ]);

  await expect(app.getText(/truncated.jpg is damaged/)).toBeVisible();
  await expect(app.getText(/text.jpg is damaged/)).toBeVisible();
  await expect(app.getText('1 / 10')).toBeVisible();
});

test('a pin placed on the map is saved', async ({ server, openApp }) => {
  const { ann } = await server.createPairedUsers();
  const app = await openApp(ann);
  await fillMemoryEditor(app);

  await app.pressButton('Pick on map');
  await app.page.getByLabel('Map', { exact: true }).click();
  await app.pressButton('Done');
  await app.pressButton('Save');

  await expect
    .poll(async () => (await ann.getSyncPage()).memories)
    .toMatchObject([{ lat: expect.closeTo(38.7057), lng: expect.closeTo(-9.1455) }]);
});

test('the viewer opens on the photo that was chosen in the grid', async ({ server, openApp }) => {
  const app = await openApp((await server.createPairedUsers()).ann);
  await fillMemoryEditor(app);
  await pickFiles(app, Array(3).fill(await drawPhoto(app, 'image/jpeg')));
  await app.pressButton('Save');
  await app.pressButton('Show all photos');

  await app.pressButton('First snow, photo 2');
  await app.pressButton('View photo 2');

  await expect(app.page.getByRole('dialog', { name: 'Photo' })).toContainText('2 of 3');
});

for (const isOffline of [false, true]) {
  test(`the detail shows a portrait in its own proportions, isOffline=${isOffline}`, async ({
    server,
    openApp,
  }) => {
    const app = await openApp((await server.createPairedUsers()).ann);
    await fillMemoryEditor(app);
    await app.setOffline(isOffline);
    await pickFiles(app, [await drawPhoto(app, 'image/jpeg', { width: 600, height: 800 })]);
    await app.pressButton('Save');

    await app.pressButton(/First snow/);

    await expect
      .poll(() => app.getButton('View photo 1').boundingBox())
      .toEqual({ x: 0, y: 0, width: 390, height: 520 });
  });
}

test("a year's pill jumps to its latest memory", async ({ server, openApp }) => {
  const { ann } = await server.createPairedUsers();
  for (const year of [2023, 2024, 2025, 2026]) {
    for (let month = 1; month <= 9; month += 1) {
      const happenedOn = `${year}-0${month}-15`;
      await ann.createRecord('memories', { title: `Walk ${happenedOn}`, happenedOn });
    }
  }
  const app = await openApp(ann);
  await app.openTab('Memories');

  await app.page.getByRole('radio', { name: '2024' }).click();

  await expect(app.getText('Walk 2024-09-15')).toBeInViewport();
  await expect(app.getText('Walk 2025-01-15')).not.toBeInViewport();
});
