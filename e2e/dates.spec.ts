import { expect, test } from './support/fixtures';

test.describe('on 1 February of a common year', () => {
  test.use({ startTime: '2027-02-01T12:00:00Z' });

  test('acceptance 4: an anniversary of 29 February is 27 days away', async ({
    server,
    openApp,
  }) => {
    const { ann } = await server.createPairedUsers();
    const app = await openApp(ann);
    await app.pressButton(/^6 years together/);
    await app.pressButton('Add an anniversary');
    await app.getField('Title').fill('Leap day');
    await app.pickDate('Date', '2024-02-29');

    await app.pressButton('Save');

    await expect(app.getText('27 days')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getButton('Leap day · in 27 days')).toBeVisible();
  });
});

test.describe('shortly before midnight', () => {
  test.use({ startTime: '2027-01-08T23:50:00Z' });

  test('Home rolls over while it is open', async ({ server, openApp }) => {
    const { ann } = await server.createPairedUsers('2026-12-29');
    await ann.createRecord('anniversaries', { title: 'We met', date: '2020-01-09' });
    const app = await openApp(ann);
    await expect(app.getText('Day 11')).toBeVisible();
    await expect(app.getButton('We met · tomorrow')).toBeVisible();

    await app.advanceClocks('2027-01-09T00:00:00Z');

    await expect(app.getText('Today · Day 12')).toBeVisible();
    await expect(app.page.getByRole('heading', { name: 'We met' })).toBeVisible();
  });
});

test("an edited start date changes the partner's day count", async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers('2027-01-08');
  const [annApp, benApp] = await Promise.all([openApp(ann), openApp(ben)]);
  await expect(benApp.getText('Day 1')).toBeVisible();
  await annApp.pressButton(/^1 year together/);
  await annApp.pressButton('Edit start date');
  await annApp.pickDate('Together since', '2026-12-29');

  await annApp.pressButton('Save');

  await expect(benApp.getText('Day 11')).toBeVisible();
});
