import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { drawPhoto, listImageWidths } from './support/photos';
import type { ApiUser } from './support/test-server';

let ann: ApiUser;
let ben: ApiUser;
let annApp: AppDriver;
let question;

async function sendAnswer(app: AppDriver, text: string, buttonName = 'Send answer') {
  await app.getField('Your answer').fill(text);
  await app.pressButton(buttonName);
}

async function writeQuestion(app: AppDriver, text: string) {
  await app.pressButton('Ask a question');
  await app.pressButton(/^Write your own/);
  await app.getField('Your question').fill(text);
}

function createAnswer(user: ApiUser, text: string) {
  const { questionId, questionDate } = question;
  return user.createRecord('answers', { questionId, questionDate, text });
}

async function listTexts(user: ApiUser, collection: string) {
  return (await user.getSyncPage())[collection].map(({ text }) => text).sort();
}

test.beforeEach(async ({ server, openApp }) => {
  ({ ann, ben } = await server.createPairedUsers());
  [question] = await ann.callApi('GET', '/daily-questions');
  annApp = await openApp(ann);
  await annApp.pressButton('Answer');
});

test('acceptance 8: an answer is hidden until the partner submits', async ({ openApp }) => {
  const benApp = await openApp(ben);
  await sendAnswer(annApp, 'The ferry');
  await benApp.pressButton("Answer to see Ann's");
  await expect(benApp.getText('Hidden until you answer too')).toBeVisible();
  expect(await benApp.page.content()).not.toContain('The ferry');

  await sendAnswer(benApp, 'The candle', 'Send and reveal');

  await expect(benApp.getText('The ferry')).toBeVisible();
  await expect(annApp.getText('The candle')).toBeVisible();
});

test('arriving from "Answer" focuses the field', async () => {
  await expect(annApp.getField('Your answer')).toBeFocused();
});

test('a photo answered offline reaches the partner with the reveal', async ({ openApp }) => {
  await annApp.setOffline(true);
  const fileChooser = annApp.page.waitForEvent('filechooser');
  await annApp.pressButton('Add a photo');
  await (await fileChooser).setFiles([await drawPhoto(annApp)]);
  await annApp.pressButton('Send answer');
  await expect(annApp.getButton('View photo')).toBeVisible();
  await annApp.setOffline(false);
  const benApp = await openApp(ben);
  await benApp.pressButton("Answer to see Ann's");
  await expect(benApp.getText('Hidden until you answer too')).toBeVisible();
  expect(await listImageWidths(benApp)).toEqual([]);

  await sendAnswer(benApp, 'The candle', 'Send and reveal');

  await expect.poll(() => listImageWidths(benApp)).toContain(1080);
});

test('the reveal of a question with choices shows both picks', async ({ openApp }) => {
  await writeQuestion(annApp, 'Where should we swim?');
  await annApp.pressButton('Add choices');
  await annApp.getField('Choice 1').fill('The lake');
  await annApp.getField('Choice 2').fill('The sea');
  await annApp.pressButton('Ask');
  await annApp.page.getByRole('radio', { name: 'The lake' }).click();
  await annApp.pressButton('Send answer');
  const benApp = await openApp(ben);
  await benApp.openTab('Together');
  await benApp.pressButton(/Where should we swim\?/);

  await benApp.page.getByRole('radio', { name: 'The sea' }).click();
  await benApp.pressButton('Send and reveal');

  await expect(benApp.page.getByRole('listitem', { name: 'The lake, Ann' })).toBeVisible();
  await expect(annApp.page.getByRole('listitem', { name: 'The sea, Ben' })).toBeVisible();
});

test("a pack question asked offline is marked in the partner's pack", async ({ openApp }) => {
  const [pack] = await ann.callApi('GET', '/question-packs');
  const packName = new RegExp(`^${pack.title}`);
  await annApp.pressButton('Ask a question');
  await annApp.pressButton(packName);
  await annApp.setOffline(true);
  await annApp.pressButton(pack.questions[0].text);
  await annApp.pressButton('Ask');
  await expect(annApp.getButton('Delete question')).toBeVisible();
  await sendAnswer(annApp, 'On the ferry');
  await annApp.setOffline(false);
  const benApp = await openApp(ben);
  await benApp.openTab('Together');
  await benApp.pressButton('Ask a question');
  await benApp.pressButton(packName);
  await expect(benApp.getText('Asked')).toBeVisible();

  await benApp.pressButton('Open');
  await sendAnswer(benApp, 'In the kitchen', 'Send and reveal');

  await expect(benApp.getText('On the ferry')).toBeVisible();
  await expect(annApp.getText('In the kitchen')).toBeVisible();
});

test('a missed day is answered offline and revealed after reconnecting', async () => {
  await createAnswer(ben, 'The candle');
  await expect(annApp.getText('Ben has answered')).toBeVisible();
  await annApp.setOffline(true);
  await annApp.advanceClocks('2027-01-11T12:00:00Z');
  await annApp.pressButton('Our answers');
  await annApp.pressButton(/^Fri 8 Jan/);
  await expect(annApp.page.getByRole('heading', { name: 'Fri 8 Jan' })).toBeVisible();
  await sendAnswer(annApp, 'The ferry', 'Send and reveal');
  await expect(annApp.getText("Opens when you're back online")).toBeVisible();

  await annApp.setOffline(false);

  await expect(annApp.getText('The candle')).toBeVisible();
});

test('a custom question has hidden answers too', async ({ openApp }) => {
  await writeQuestion(annApp, 'Where should we swim?');
  await annApp.pressButton('Ask');
  await expect(annApp.getButton('Delete question')).toBeVisible();
  await sendAnswer(annApp, 'The lake');
  const benApp = await openApp(ben);
  await benApp.openTab('Together');
  await benApp.pressButton(/Where should we swim\?/);
  await expect(benApp.getText('Hidden until you answer too')).toBeVisible();

  await sendAnswer(benApp, 'The sea', 'Send and reveal');

  await expect(benApp.getText('The lake')).toBeVisible();
  await expect(annApp.getText('The sea')).toBeVisible();
});

test('the question stays while its answer is typed across midnight', async () => {
  await annApp.getField('Your answer').fill('Typed before');
  await annApp.advanceClocks('2027-01-09T00:05:00Z');
  await expect(annApp.getText(/^A new question is ready/)).toBeVisible();

  await annApp.page.keyboard.type(' and after');
  await annApp.pressButton('Send answer');

  await expect
    .poll(async () => (await ann.getSyncPage()).answers)
    .toMatchObject([{ questionDate: '2027-01-08', text: 'Typed before and after' }]);
});

test.describe('after the reveal', () => {
  let benApp: AppDriver;

  test.beforeEach(async ({ openApp }) => {
    await createAnswer(ann, 'The ferry');
    await createAnswer(ben, 'The candle');
    benApp = await openApp(ben);
    await benApp.pressButton("See Ann's answer");
  });

  test('a reply reaches the partner', async () => {
    await annApp.getField('Your reply').fill('We still have it');

    await annApp.pressButton('Send reply');

    await expect(benApp.getText('We still have it')).toBeVisible();
  });

  test('a reply that arrives below the screen is announced', async () => {
    await benApp.page.setViewportSize({ width: 320, height: 480 });
    await annApp.getField('Your reply').fill('We still have it');
    await annApp.pressButton('Send reply');

    await benApp.pressButton('See the new reply');

    await expect(benApp.getText('We still have it')).toBeInViewport();
  });

  test('a reaction reaches the partner', async () => {
    await annApp.page.getByRole('checkbox', { name: 'Loved' }).click();

    await expect(benApp.getText('Ann loved this')).toBeVisible();
  });
});

test.describe('while editing offline', () => {
  test.beforeEach(async () => {
    await createAnswer(ann, 'The ferry');
    await annApp.pressButton('Edit');
    await annApp.setOffline(true);
  });

  test("an edit that loses the race with the partner's answer becomes a reply", async () => {
    await sendAnswer(annApp, 'The last ferry', 'Save changes');
    await createAnswer(ben, 'The candle');
    await annApp.setOffline(false);

    await annApp.pressButton('Send as a reply');

    await expect.poll(() => listTexts(ben, 'comments')).toEqual(['The last ferry']);
    expect(await listTexts(ben, 'answers')).toEqual(['The candle', 'The ferry']);
  });

  test('a new answer replaces a withdrawn one', async () => {
    await annApp.pressButton('Withdraw answer');
    await annApp.pressButton('Withdraw');
    await expect(annApp.getButton('Send answer')).toBeVisible();
    await sendAnswer(annApp, 'The kite');

    await annApp.setOffline(false);

    await expect.poll(() => listTexts(ann, 'answers')).toEqual(['The kite']);
  });
});
