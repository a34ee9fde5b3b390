import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { launchFromLatestPush, openLatestPush } from './support/pushes';
import type { ApiUser } from './support/test-server';

/** Resolves once the app has registered its own push token. */
async function signInAndRegisterDevice(app: AppDriver, user: ApiUser) {
  const registrationResponse = app.page.waitForResponse('**/me/device');
  await app.signIn(user.email);
  await registrationResponse;
}

test("a tap on a push opens the partner's own question", async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers();
  const app = await openApp();
  await signInAndRegisterDevice(app, ben);
  await ann.createRecord('custom-questions', { text: 'Tea or coffee on the ferry?' });

  await openLatestPush(app, ben);

  await expect(app.getButton('Back')).toBeVisible();
  await expect(app.getText('Tea or coffee on the ferry?')).toBeVisible();
});

test('a tap on a cold start opens a question that has not synced', async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers();
  const app = await openApp();
  await signInAndRegisterDevice(app, ben);
  await app.page.goto('about:blank');
  await ann.createRecord('custom-questions', { text: 'Window seat or aisle?' });

  await launchFromLatestPush(app, ben);

  await expect(app.getButton('Back')).toBeVisible();
  await expect(app.getText('Window seat or aisle?')).toBeVisible();
});

test("a tap on the reveal's push shows the partner's answer", async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers();
  const app = await openApp();
  await signInAndRegisterDevice(app, ben);
  const [{ questionId, questionDate }] = await ann.callApi('GET', '/daily-questions');
  await ben.createRecord('answers', { questionId, questionDate, text: 'The night train' });
  await ann.createRecord('answers', { questionId, questionDate, text: 'The noodle place' });

  await openLatestPush(app, ben);

  await expect(app.getButton('Back')).toBeVisible();
  await expect(app.getText('The noodle place')).toBeVisible();
});

test("a tap on a reply's push opens at that reply", async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers();
  const [{ questionId, questionDate }] = await ann.callApi('GET', '/daily-questions');
  const longAnswer = { questionId, questionDate, text: 'The night train. '.repeat(50) };
  await ben.createRecord('answers', longAnswer);
  const targetId = await ann.createRecord('answers', longAnswer);
  const app = await openApp();
  await signInAndRegisterDevice(app, ben);
  await ann.createRecord('comments', { targetCollection: 'answers', targetId, text: 'Again?' });
  await expect.poll(async () => (await ben.listPushes()).at(-1)?.data.kind).toBe('reply');

  await openLatestPush(app, ben);

  await expect(app.getButton('Back')).toBeVisible();
  await expect(app.getText('Again?')).toBeInViewport();
});

for (const [collection, fields] of Object.entries({
  memories: { title: 'The night train', happenedOn: '2027-01-03' },
  gratitudes: { text: 'The night train' },
  reflections: { promptText: 'A good day', text: 'The night train', shared: true },
  'check-ins': { mood: 4, note: 'The night train' },
})) {
  test(`a tap on a push about ${collection} opens the record`, async ({ server, openApp }) => {
    const { ann, ben } = await server.createPairedUsers();
    const app = await openApp();
    await signInAndRegisterDevice(app, ben);
    await ann.createRecord(collection, fields);

    await openLatestPush(app, ben);

    await expect(app.getField('Your reply')).toBeVisible();
    await expect(app.getText(/The night train/)).toBeVisible();
  });
}

test('a push about a reply to a thank-you opens at that reply', async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers();
  const targetId = await ben.createRecord('gratitudes', { text: 'For the tea' });
  const target = { targetCollection: 'gratitudes', targetId };
  for (let index = 0; index < 20; index++)
    await ben.createRecord('comments', { ...target, text: `Reply ${index}` });
  const app = await openApp();
  await signInAndRegisterDevice(app, ben);
  await ann.createRecord('comments', { ...target, text: 'Any time' });

  await openLatestPush(app, ben);

  await expect(app.getText('Any time')).toBeInViewport();
});

test('a switch in Me stops only its kind of push', async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers();
  const app = await openApp();
  await signInAndRegisterDevice(app, ben);
  await app.openTab('Me');
  await app.pressButton('Notifications');

  await app.page.getByRole('switch', { name: 'Check-ins and notes' }).click();
  await expect
    .poll(() => ben.callApi('GET', '/me/notification-settings'))
    .toMatchObject({ checkIn: false });
  await ann.createRecord('check-ins', { mood: 4 });
  await ann.callApi('POST', '/signals', { kind: 'thinking' });

  await expect.poll(() => ben.listPushes()).toMatchObject([{ data: { kind: 'signal' } }]);
});
