import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { drawPhoto, pickFiles } from './support/photos';

const ANSWER = '<b>The ferry</b> 渡轮 ⛴️';

test("the year's book has its photos and revealed answers, and needs no connection", async ({
  server,
  openApp,
  page,
}) => {
  const { ann, ben } = await server.createPairedUsers();
  const questionDate = '2027-01-08';
  const revealedId = await ann.createRecord('custom-questions', { text: 'The best trip?' });
  await ann.createRecord('answers', { questionId: revealedId, questionDate, text: 'Lisbon' });
  await ben.createRecord('answers', { questionId: revealedId, questionDate, text: ANSWER });
  const unrevealedId = await ann.createRecord('custom-questions', { text: 'The next trip?' });
  await ann.createRecord('answers', { questionId: unrevealedId, questionDate, text: 'A secret' });
  const app = await openApp(ann);
  await app.openTab('Memories');
  await app.pressButton('New memory');
  await pickFiles(app, [await drawPhoto(app, 'image/jpeg')]);
  await app.pressButton('Save');
  await app.pressButton('Our year');
  await expect(app.getButton(/, photo 1$/)).toBeVisible();

  const download = app.page.waitForEvent('download');
  await app.pressButton('Save as a book');

  // The stand-in printer shares the HTML that a phone would print.
  await page.context().setOffline(true);
  await page.setContent(await readFile(await (await download).path(), 'utf8'));
  await expect(page.getByRole('heading', { name: 'Our sixth year' })).toBeVisible();
  await expect(page.getByText(ANSWER)).toBeVisible();
  await expect(page.getByText('A secret')).toHaveCount(0);
  await expect(page.locator('article img')).toHaveJSProperty('naturalWidth', 1080);
});
