import { expect, test } from './support/fixtures';

test("a check-in appears on the partner's open Home", async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers();
  const [annApp, benApp] = await Promise.all([openApp(ann), openApp(ben)]);
  await annApp.pressButton('Check in');
  await annApp.page.getByRole('radio', { name: 'Low' }).click();
  await annApp.getField('Note').fill('Long day. <b>Soup</b> would fix it 🍲');

  await annApp.pressButton('Share');

  await expect(benApp.getText("Ann's day: Low")).toBeVisible();
  await expect(benApp.getText('Long day. <b>Soup</b> would fix it 🍲')).toBeVisible();
});

test("a deleted check-in leaves the partner's list", async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers();
  await ann.createRecord('check-ins', { mood: 2 });
  await ben.createRecord('check-ins', { mood: 5 });
  const [annApp, benApp] = await Promise.all([openApp(ann), openApp(ben)]);
  await benApp.pressButton(/^From Ann/);
  await benApp.pressButton('Recent check-ins');
  await expect(benApp.getText(/day: /)).toHaveText(['Your day: Great', "Ann's day: Low"]);

  await annApp.pressButton(/Your day: Low/);
  await annApp.pressButton('Edit check-in');
  await annApp.pressButton('Delete check-in');
  await annApp.pressButton('Delete');

  await expect(benApp.getText(/day: /)).toHaveText(['Your day: Great']);
});
