import { expect } from './support/fixtures';
import { saveEditor, swipeRowLeft, test } from './support/lists';
import { chooseFiles, drawPhoto, listImageWidths } from './support/photos';

test('offline edits of different fields of one plan are both kept', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  await ann.createRecord('plans', { title: 'Ramen' });
  const annApp = await openSegment(ann, 'Plans', 'Future');
  const benApp = await openSegment(ben, 'Plans', 'Future');
  for (const app of [annApp, benApp]) {
    await app.pressButton(/^Ramen/);
    await app.pressButton('Edit plan');
    await app.setOffline(true);
  }
  await saveEditor(annApp, { Title: 'Udon' });
  await benApp.pickDate('Target date', '2027-01-18');
  await saveEditor(benApp);

  await annApp.setOffline(false);
  await benApp.setOffline(false);

  for (const app of [annApp, benApp]) {
    await expect(app.getText('Udon')).toBeVisible();
    await expect(app.getText('18 January · in 10 days')).toBeVisible();
  }
});

test(`an edit of a plan that the partner deleted shows "Couldn't sync" with its text`, async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const planId = await ann.createRecord('plans', { title: 'Ramen' });
  const app = await openSegment(ann, 'Plans', 'Future');
  await app.pressButton(/^Ramen/);
  await app.pressButton('Edit plan');
  await app.setOffline(true);
  await saveEditor(app, { Title: 'Ramen from scratch' });
  await ben.callApi('DELETE', `/couples/${ben.coupleId}/plans/${planId}`);

  await app.setOffline(false);
  await app.getText("Couldn't sync").click();

  await expect(app.getText('This has been deleted.')).toBeVisible();
  await expect(app.getText('Ramen from scratch')).toBeVisible();
});

test('completing a plan opens the memory editor with its title', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  await ben.createRecord('plans', { title: 'Ramen', status: 'planned' });
  const app = await openSegment(ann, 'Plans', 'Future');
  await app.pressButton(/^Ramen/);

  await app.page.getByRole('radio', { name: 'Done' }).click();
  await app.pressButton('Keep as a memory');

  await expect(app.getField('Title')).toHaveValue('Ramen');
});

test('giving an idea a date makes it planned for the partner', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  await ben.createRecord('plans', { title: 'Ramen' });
  const app = await openSegment(ann, 'Plans', 'Future');
  await app.pressButton(/^Ramen/);
  await app.pressButton('Edit plan');

  await app.pickDate('Target date', '2027-01-18');
  await saveEditor(app);

  await expect.poll(async () => (await ben.getSyncPage()).plans[0].status).toBe('planned');
});

test('both partners complete steps offline, including the same one', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const planId = await ann.createRecord('plans', { title: 'Japan' });
  for (const text of ['Flights', 'Passport', 'Rail pass', 'Hakone']) {
    await ann.createRecord('plan-steps', { planId, text });
  }
  const apps = [
    await openSegment(ann, 'Plans', 'Future'),
    await openSegment(ben, 'Plans', 'Future'),
  ];
  for (const [index, app] of apps.entries()) {
    await app.setOffline(true);
    await app.pressButton(/^Japan/);
    await app.page.getByRole('checkbox', { name: 'Flights' }).click();
    await app.page.getByRole('checkbox', { name: ['Passport', 'Rail pass'][index] }).click();
  }

  for (const app of apps) await app.setOffline(false);

  for (const app of apps) {
    await expect(app.page.getByRole('checkbox', { checked: true })).toHaveCount(3);
    await expect(app.getText(/sync/)).toHaveCount(0);
  }
});

test('a plan that is added with a step and deleted offline leaves no unsent change', async ({
  couple: { ann },
  openSegment,
}) => {
  const app = await openSegment(ann, 'Plans', 'Future');
  await app.setOffline(true);
  await app.pressButton('Next visit');
  await saveEditor(app);
  await app.pressButton(/^Next visit/);
  await app.pressButton('Add a step');
  await app.getField('New step').fill('Flights');
  await app.pressButton('Add step');
  await app.pressButton('Edit plan');
  await app.pressButton('Delete plan');
  await app.pressButton('Delete');
  await app.pressButton('A weekend away');
  await saveEditor(app);
  const requestUrls: string[] = [];
  app.page.on('request', (request) => requestUrls.push(request.url()));

  await app.setOffline(false);

  await expect(app.getText('Waiting to sync')).toBeHidden();
  expect(requestUrls.filter((url) => url.includes('plan-steps'))).toEqual([]);
});

test('a vision card with a photo, added offline, reaches the partner', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const annApp = await openSegment(ann, 'Plans', 'Vision');
  const benApp = await openSegment(ben, 'Plans', 'Vision');
  await annApp.setOffline(true);
  await annApp.pressButton('Add a card');
  await chooseFiles(annApp, 'Choose a photo', [await drawPhoto(annApp)]);
  await annApp.page.getByTestId('local-image').waitFor();
  await saveEditor(annApp, { Caption: 'A porch' });
  await expect(annApp.getText('Waiting to sync')).toBeVisible();

  await annApp.setOffline(false);

  await expect(benApp.getButton('A porch')).toBeVisible();
  await expect.poll(() => listImageWidths(benApp)).toContain(480);
});

test("swiping deletes the partner's vision card on both phones", async ({
  couple: { ann, ben },
  openSegment,
}) => {
  await ann.createRecord('vision-cards', { caption: 'Slow Sundays' });
  const annApp = await openSegment(ann, 'Plans', 'Vision');
  const benApp = await openSegment(ben, 'Plans', 'Vision');

  await swipeRowLeft(benApp, 'Slow Sundays');
  await benApp.pressButton('Delete card');
  await benApp.pressButton('Delete');

  await expect(annApp.getButton('Add your first card')).toBeVisible();
});

test("the partner opens a new song's link outside the app", async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const annApp = await openSegment(ann, 'Plans', 'Vision');
  const benApp = await openSegment(ben, 'Plans', 'Vision');
  const openedUrls = await benApp.page.evaluateHandle(() => {
    const urls: unknown[] = [];
    window.open = (url) => void urls.push(url);
    return urls;
  });
  await annApp.pressButton('Our playlist');
  await benApp.pressButton('Our playlist');
  await annApp.pressButton('Add a song');
  const link = 'Listen: https://example.com/t/1';
  await saveEditor(annApp, { Title: 'Arabesque', Artist: 'Debussy', Link: link });

  await benApp.page.getByRole('link', { name: 'Listen' }).click();

  await expect.poll(() => openedUrls.jsonValue()).toEqual(['https://example.com/t/1']);
});
