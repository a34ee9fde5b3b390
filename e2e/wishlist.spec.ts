import type { AppDriver } from './support/app-driver';
import { expect } from './support/fixtures';
import { saveEditor, test } from './support/lists';
import { selectCurrency } from './support/money';

test.describe('a new wish', () => {
  let annApp: AppDriver;
  let benApp: AppDriver;

  test.beforeEach(async ({ couple: { ann, ben }, openSegment }) => {
    annApp = await openSegment(ann, 'Plans', 'Wishlist');
    benApp = await openSegment(ben, 'Plans', 'Wishlist');
    await annApp.pressButton('Add a wish');
  });

  test('the partner sees it, and that its owner got it', async () => {
    await saveEditor(annApp, { Title: 'Wool socks', Price: '15,38' });
    await expect(benApp.getText('US$15.38')).toBeVisible();

    await annApp.page.getByRole('checkbox', { name: 'Got it: Wool socks' }).click();

    await expect(benApp.getText("Ann's wish · Got it")).toBeVisible();
  });

  test("without a fund, a price in yen is in yen on the partner's phone", async () => {
    await selectCurrency(annApp, 'Japanese Yen');

    await saveEditor(annApp, { Title: 'Teapot', Price: '12,000' });

    await expect(benApp.getText('JP¥12,000')).toBeVisible();
  });
});

test("the partner's first goal in yen leaves a price in dollars", async ({
  couple: { ann, ben },
  openSegment,
}) => {
  await ann.createRecord('wish-items', { title: 'Lamp', price: '89.99', currency: 'USD' });
  const annApp = await openSegment(ann, 'Plans', 'Fund');
  const benApp = await openSegment(ben, 'Plans', 'Fund');
  await benApp.pressButton('Set a goal');
  await selectCurrency(benApp, 'Japanese Yen');

  await saveEditor(benApp, { 'Saving for': 'Japan', 'Goal amount': '600000' });

  for (const app of [annApp, benApp]) {
    await expect(app.getText('Goal JP¥600,000')).toBeVisible();
    await app.openTab('Wishlist');
    await expect(app.getText('US$89.99')).toBeVisible();
  }
});

test('"I\'ll get this" changes nothing that the partner receives', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  await ben.createRecord('wish-items', { title: 'Camera', price: '120', currency: 'EUR' });
  const app = await openSegment(ann, 'Plans', 'Wishlist');
  const expectedPage = await ben.getSyncPage();

  await app.pressButton("I'll get this: Camera");

  await expect.poll(async () => (await ann.getSyncPage()).giftIdeas).toHaveLength(1);
  expect(await ben.getSyncPage()).toEqual(expectedPage);
});

test('a giver who was offline keeps the idea of a deleted wish, and is told', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const wishId = await ben.createRecord('wish-items', { title: 'Camera' });
  const app = await openSegment(ann, 'Plans', 'Wishlist');
  await app.setOffline(true);
  await app.pressButton("I'll get this: Camera");
  await ben.callApi('DELETE', `/couples/${ben.coupleId}/wish-items/${wishId}`);

  await app.setOffline(false);

  await expect(app.getText(/^Ben removed the wish "Camera"/)).toBeVisible();
  await expect
    .poll(async () => (await ann.getSyncPage()).giftIdeas)
    .toMatchObject([{ title: 'Camera' }]);
});
