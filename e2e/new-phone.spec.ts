import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

/** More than one sync page holds. */
const NOTE_COUNT = 501;

/** Answers the requests for the history with 503, until the returned function is called. */
async function blockHistory(page: Page) {
  let historyCursor: string | undefined;
  await page.route('**/sync*', async (route) => {
    const cursor = new URL(route.request().url()).searchParams.get('since');
    if (cursor === historyCursor) return route.fulfill({ status: 503 });
    const response = await route.fetch();
    historyCursor ??= (await response.json()).historyCursor;
    await route.fulfill({ response });
  });
  return () => page.unrouteAll({ behavior: 'wait' });
}

test("a new phone reveals today's answers before its history arrives", async ({
  server,
  openApp,
}) => {
  const { ann, ben } = await server.createPairedUsers();
  for (let index = 0; index < NOTE_COUNT; index++) {
    await ann.createRecord('gratitudes', { text: `Note ${index}` });
  }
  const [{ questionId, questionDate }] = await ben.callApi('GET', '/daily-questions');
  await ben.createRecord('answers', { questionId, questionDate, text: 'The candle' });
  const app = await openApp();
  const unblockHistory = await blockHistory(app.page);
  await app.signIn(ann.email);

  await app.openTab('Together');
  await app.getField('Your answer').fill('The ferry');
  await app.pressButton('Send and reveal');
  await expect(app.getText('The candle')).toBeVisible();

  await app.openTab('Gratitude');
  await expect(app.getText(/notes of thanks/)).toHaveCount(0);
  await unblockHistory();
  await app.restartApp();
  await app.openTab('Together');
  await app.openTab('Gratitude');
  await expect(app.getText(`${NOTE_COUNT} notes of thanks`)).toBeVisible();
});
