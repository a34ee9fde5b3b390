import { expect } from './support/fixtures';
import { saveEditor, swipeRowLeft, test } from './support/lists';

test('offline edits of different fields of one plan are both kept', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  await ann.createRecord('plans', { title: 'Ramen' });
  const annApp = await openSegment(ann, 'Plans', 'Future');
  const benApp = await openSegment(ben, 'Plans', 'Future');
  for (const app of [annApp, benApp]) {
    await app.pressButton(/^Ramen/);
    await app.setOffline(true);
  }
  await saveEditor(annApp, { Title: 'Udon' });
  await benApp.pickDate('Target date', '2027-01-18');
  await saveEditor(benApp);

  await annApp.setOffline(false);
  await benApp.setOffline(false);

  for (const app of [annApp, benApp]) {
    await expect(app.getText('Udon')).toBeVisible();
    await expect(app.getText('18 Jan 2027 · in 10 days')).toBeVisible();
  }
});

test(`an edit of a plan that the partner deleted shows "Couldn't sync" with its text`, async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const planId = await ann.createRecord('plans', { title: 'Ramen' });
  const app = await openSegment(ann, 'Plans', 'Future');
  await app.pressButton(/^Ramen/);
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

  await app.page.getByRole('radio', { name: 'Done' }).click();
  await app.pressButton('Start a memory');

  await expect(app.getField('Title')).toHaveValue('Ramen');
});

test('a vision card with a photo, added offline, reaches the partner', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const annApp = await openSegment(ann, 'Plans', 'Vision');
  const benApp = await openSegment(ben, 'Plans', 'Vision');
  const buffer = await annApp.page.screenshot();
  await annApp.setOffline(true);
  await annApp.pressButton('Add a card');
  const fileChooser = annApp.page.waitForEvent('filechooser');
  await annApp.pressButton('Choose a photo');
  await (await fileChooser).setFiles({ name: 'porch.png', mimeType: 'image/png', buffer });
  await annApp.page.getByTestId('local-image').waitFor();
  await saveEditor(annApp, { Caption: 'A porch' });
  await expect(annApp.getText('Waiting to sync')).toBeVisible();

  await annApp.setOffline(false);

  await expect(benApp.getButton('A porch').locator('img')).toBeVisible();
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

test('the partner sees a new wish, and that its owner got it', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const annApp = await openSegment(ann, 'Plans', 'Wishlist');
  const benApp = await openSegment(ben, 'Plans', 'Wishlist');
  await annApp.pressButton('Add a wish');
  await saveEditor(annApp, { Title: 'Wool socks', Price: '15,38' });
  await expect(benApp.getText('US$15.38')).toBeVisible();

  await annApp.page.getByRole('checkbox', { name: 'Got it: Wool socks' }).click();

  await expect(benApp.getText("Ann's wish · Got it")).toBeVisible();
});

test("the partner opens a new song's link outside the app", async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const annApp = await openSegment(ann, 'Plans', 'Vision');
  const benApp = await openSegment(ben, 'Plans', 'Vision');
  const openedUrls: string[] = [];
  await benApp.page.exposeFunction('recordUrl', (url: string) => openedUrls.push(url));
  await benApp.page.evaluate('void (window.open = window.recordUrl)');
  await annApp.pressButton('Our playlist');
  await benApp.pressButton('Our playlist');
  await annApp.pressButton('Add a song');
  const link = 'Listen: https://example.com/t/1';
  await saveEditor(annApp, { Title: 'Arabesque', Artist: 'Debussy', Link: link });

  await benApp.page.getByRole('link', { name: link }).click();

  await expect.poll(() => openedUrls).toEqual(['https://example.com/t/1']);
});
