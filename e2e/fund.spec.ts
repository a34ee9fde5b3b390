import type { AppDriver } from './support/app-driver';
import { expect } from './support/fixtures';
import { saveEditor, test } from './support/lists';
import type { ApiUser } from './support/test-server';

async function addContribution(app: AppDriver, amount: string) {
  await app.pressButton('Add a contribution');
  await saveEditor(app, { Amount: amount });
}

function createFund(user: ApiUser) {
  const goal = { goalName: 'Japan', goalAmount: '1000', currency: 'EUR' };
  return user.callApi('PUT', `/couples/${user.coupleId}/fund`, goal);
}

async function listAmounts(user: ApiUser) {
  return (await user.getSyncPage()).contributions.map(({ amount }) => amount);
}

async function selectCurrency(app: AppDriver, name: string) {
  await app.pressButton(/^Currency:/);
  await app.page.getByPlaceholder('Search currencies').fill(name);
  await app.getText(name).click();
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

test("a currency change relabels the partner's total without converting it", async ({
  couple: { ann, ben },
  openSegment,
}) => {
  await createFund(ann);
  await ann.createRecord('contributions', { amount: '0.10' });
  await ben.createRecord('contributions', { amount: '0.20' });
  const annApp = await openSegment(ann, 'Plans', 'Fund');
  const benApp = await openSegment(ben, 'Plans', 'Fund');
  await benApp.pressButton('Edit goal');
  await selectCurrency(benApp, 'British Pound');

  await benApp.pressButton('Save');
  await benApp.pressButton('Change currency');

  await expect(annApp.getText('£0.30')).toBeVisible();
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
