import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import type { ApiUser } from './support/test-server';

async function sendAnswer(app: AppDriver, text: string) {
  await app.openTab('Together');
  await app.getField('Your answer').fill(text);
  await app.pressButton('Send answer');
  await expect(app.getText('Waiting to sync')).toBeVisible();
}

async function listAnswerTexts(user: ApiUser) {
  return (await user.getSyncPage()).answers.map(({ text }) => text);
}

test.describe('an answer written offline before a restart', () => {
  let ann: ApiUser;
  let app: AppDriver;

  test.beforeEach(async ({ server, openApp }) => {
    ({ ann } = await server.createPairedUsers());
    app = await openApp(ann);
    await expect(app.getText('Ann & Ben')).toBeVisible();
    await app.setOffline(true);
    await sendAnswer(app, 'Written in a tunnel');
    await app.restartApp();
    await app.openTab('Together');
  });

  test('is still shown', async () => {
    await expect(app.getText('Written in a tunnel')).toBeVisible();
  });

  test('reaches the server once after reconnecting', async () => {
    expect(await listAnswerTexts(ann)).toEqual([]);

    await app.setOffline(false);

    await expect.poll(() => listAnswerTexts(ann)).toEqual(['Written in a tunnel']);
  });

  test('loses its pending badge after reconnecting', async () => {
    await expect(app.getText('Waiting to sync')).toBeVisible();

    await app.setOffline(false);

    await expect(app.getText('Waiting to sync')).toBeHidden();
  });
});

test('an answer whose response is lost is stored once after a restart', async ({
  server,
  openApp,
}) => {
  const { ann } = await server.createPairedUsers();
  const app = await openApp(ann);
  await app.page.route('**/answers', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await sendAnswer(app, 'Sent twice');
  await expect.poll(() => listAnswerTexts(ann)).toEqual(['Sent twice']);
  await app.setOffline(true);
  await app.restartApp();
  await app.openTab('Together');
  await app.page.unroute('**/answers');

  const retryResponse = app.page.waitForResponse('**/answers');
  await app.setOffline(false);

  expect((await retryResponse).status()).toBe(201);
  expect(await listAnswerTexts(ann)).toEqual(['Sent twice']);
});
