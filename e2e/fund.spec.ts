import type { AppDriver } from './support/app-driver';
import { expect } from './support/fixtures';
import { saveEditor, test } from './support/lists';
import { selectCurrency } from './support/money';
import type { ApiUser } from './support/test-server';

async function addContribution(app: AppDriver, amount: string) {
  await app.pressButton('Add a contribution');
  await saveEditor(app, { Amount: amount });
}

function createFund(user: ApiUser) {
  return user.createRecord('funds', { goalName: 'Japan', goalAmount: '1000', currency: 'EUR' });
}

async function listAmounts(user: ApiUser) {
  return (await user.getSyncPage()).contributions.map(({ amount }) => amount);
}

test('acceptance 9: contributions of 300 and 950 to a goal of 1000 show 100% and 1250', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const annApp = await openSegment(ann, 'Plans', 'Fund');
  const benApp = await openSegment(ben, 'Plans', 'Fund');
  await annApp.pressButton('Set a goal');
  await selectCurrency(annApp, 'Euro');
  await saveEditor(annApp, { 'Saving for': 'Japan', 'Goal amount': '1000' });

  await addContribution(annApp, '300');
  await addContribution(benApp, '950');

  for (const app of [annApp, benApp]) {
    await expect(app.getText('€1,250')).toBeVisible();
    await expect(app.getText('100%')).toBeVisible();
    await expect(app.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
  }
});

test("a goal set offline in yen leaves the partner's goal and money in euros", async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const annApp = await openSegment(ann, 'Plans', 'Fund');
  const benApp = await openSegment(ben, 'Plans', 'Fund');
  await benApp.setOffline(true);
  await benApp.pressButton('Set a goal');
  await selectCurrency(benApp, 'Japanese Yen');
  await saveEditor(benApp, { 'Saving for': 'Kyoto', 'Goal amount': '600000' });
  await annApp.pressButton('Set a goal');
  await selectCurrency(annApp, 'Euro');
  await saveEditor(annApp, { 'Saving for': 'Sofa', 'Goal amount': '2000' });
  await addContribution(annApp, '1500');

  await benApp.setOffline(false);

  for (const app of [annApp, benApp]) {
    await expect(app.getText('JP¥600,000 to go')).toBeVisible();
    await expect(app.getText('€1,500')).toBeVisible();
  }
});

test('a contribution made offline joins the goal that the partner has finished', async ({
  couple: { ann, ben },
  openSegment,
}) => {
  const fundId = await createFund(ann);
  const app = await openSegment(ann, 'Plans', 'Fund');
  await app.setOffline(true);
  await addContribution(app, '300');
  await ben.callApi('PATCH', `/couples/${ben.coupleId}/funds/${fundId}`, { isFinished: true });
  await ben.createRecord('funds', { goalName: 'Sofa', goalAmount: '900', currency: 'GBP' });

  await app.setOffline(false);

  await expect(app.getText('€300 · finished in January 2027')).toBeVisible();
  await expect(app.getText('£900 to go')).toBeVisible();
});

test('a contribution whose response is lost is counted once after a restart', async ({
  couple: { ann },
  openSegment,
}) => {
  await createFund(ann);
  const app = await openSegment(ann, 'Plans', 'Fund');
  await app.page.route('**/contributions', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await addContribution(app, '300');
  await expect.poll(() => listAmounts(ann)).toEqual(['300']);
  await app.setOffline(true);
  await app.restartApp();
  await app.openTab('Plans');
  await app.openTab('Fund');
  await app.page.unroute('**/contributions');

  const retryResponse = app.page.waitForResponse('**/contributions');
  await app.setOffline(false);

  expect((await retryResponse).status()).toBe(201);
  await expect(app.getText('€700 to go')).toBeVisible();
  expect(await listAmounts(ann)).toEqual(['300']);
});
