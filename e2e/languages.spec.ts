import type { AppDriver } from './support/app-driver';
import { createTranslator } from './support/catalogs';
import { expect, test } from './support/fixtures';
import { registerDevice } from './support/pushes';

const translateToSpanish = createTranslator('es');
const translateToGerman = createTranslator('de');
const translateToChinese = createTranslator('zh-Hans');

async function expectText(app: AppDriver, text: string | RegExp) {
  await expect(app.getText(text).first()).toBeVisible();
}

test('a Spanish and a Chinese partner answer one question, each in their own language', async ({
  server,
  openApp,
}) => {
  const { ann, ben } = await server.createPairedUsers();
  await registerDevice(ben);
  const [spanishQuestion] = await ann.callApi('GET', '/daily-questions?locale=es');
  const [chineseQuestion] = await ben.callApi('GET', '/daily-questions?locale=zh-Hans');
  const annApp = await openApp(undefined, { locale: 'es-MX' });
  const benApp = await openApp(undefined, { locale: 'zh-CN' });
  await annApp.signIn(ann.email, translateToSpanish);
  await benApp.signIn(ben.email, translateToChinese);
  await expect.poll(async () => (await ben.callApi('GET', '/me')).locale).toBe('zh-Hans');

  await annApp.pressButton(translateToSpanish('Answer', { context: 'verb' }));
  await annApp.getField(translateToSpanish('Your answer')).fill('Tu risa');
  await annApp.pressButton(translateToSpanish('Send answer'));
  await benApp.pressButton(
    translateToChinese("Answer to see {partnerName}'s", { partnerName: 'Ann' }),
  );
  await benApp.getField(translateToChinese('Your answer')).fill('你的围巾');
  await benApp.pressButton(translateToChinese('Send and reveal'));

  await expectText(annApp, spanishQuestion.text);
  await expectText(annApp, '你的围巾');
  await expectText(benApp, chineseQuestion.text);
  await expectText(benApp, 'Tu risa');
  expect(await ben.listPushes()).toMatchObject([{ title: '轮到你了' }]);
});

test('a language chosen in Me applies without a restart', async ({ server, openApp }) => {
  const { ann } = await server.createPairedUsers();
  const [germanQuestion] = await ann.callApi('GET', '/daily-questions?locale=de');
  const app = await openApp(ann);
  await app.pressButton('Answer');
  await app.getField('Your answer').fill('Unfinished');
  await app.openTab('Me');
  await app.pressButton('Language');

  await app.page.getByRole('radio', { name: 'Deutsch' }).click();
  await app.pressButton(translateToGerman('Back'));

  await expect(app.getButton(translateToGerman('Language'))).toBeVisible();
  await app.openTab(translateToGerman('Together', { context: 'tab' }));
  await expectText(app, germanQuestion.text);
  await expect(app.getField(translateToGerman('Your answer'))).toHaveValue('Unfinished');
});
