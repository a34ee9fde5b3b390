import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import type { ApiUser, TestServer } from './support/test-server';

const TODAY = '2027-01-08';
const CAPSULE = {
  title: 'For later',
  note: 'Inside the capsule',
  happenedOn: TODAY,
  isCapsule: true,
  opensAt: '2027-01-10T12:00:00Z',
};
/** An iPhone's status bar and home indicator, which the browser does not have. */
const SAFE_AREA_HEIGHT = 47 + 34;

let ann: ApiUser;
let ben: ApiUser;

async function answerQuestion(user: ApiUser, text: string) {
  const [{ questionId }] = await user.callApi(
    'GET',
    `/daily-questions?fromDate=${TODAY}&toDate=${TODAY}`,
  );
  return user.createRecord('answers', { questionId, questionDate: TODAY, text });
}

async function respondToThanks(collection: string, fields: object) {
  const targetId = await ben.createRecord('gratitudes', { text: 'For the walk' });
  await ann.createRecord(collection, { targetCollection: 'gratitudes', targetId, ...fields });
}

function getUnseenRow(app: AppDriver, description = '') {
  return app.getButton(new RegExp(`${description}.*, something new$`));
}

const KINDS = [
  {
    description: 'An answer to read',
    createRecord: async () => {
      await answerQuestion(ben, 'The ferry');
      await answerQuestion(ann, 'The candle');
    },
    expectedText: 'The candle',
  },
  {
    description: 'A new reply',
    createRecord: () => respondToThanks('comments', { text: 'Any time' }),
    expectedText: 'For the walk',
  },
  {
    description: 'Ann loved this',
    createRecord: () => respondToThanks('reactions', { kind: 'love' }),
    expectedText: 'For the walk',
  },
  {
    description: 'A heartbeat',
    createRecord: () => ann.callApi('POST', '/signals', { kind: 'heartbeat', pattern: [200] }),
    expectedText: 'Ann sent a heartbeat',
  },
  {
    description: "Ann's day: Low",
    createRecord: () => ann.createRecord('check-ins', { mood: 2, note: 'Long shift' }),
    expectedText: 'Long shift',
  },
  {
    description: 'A thank-you',
    createRecord: () => ann.createRecord('gratitudes', { text: 'For the soup' }),
    expectedText: 'For the soup',
  },
  {
    description: 'A new memory',
    createRecord: () => ann.createRecord('memories', { title: 'First snow', happenedOn: TODAY }),
    expectedText: 'First snow',
  },
  {
    description: 'A shared reflection',
    createRecord: () =>
      ann.createRecord('reflections', { promptText: 'Today', text: 'A calm week', shared: true }),
    expectedText: 'A calm week',
  },
  {
    description: 'A new plan',
    createRecord: () => ann.createRecord('plans', { title: 'See Kyoto' }),
    expectedText: 'See Kyoto',
  },
  {
    description: 'A new wish',
    createRecord: () => ann.createRecord('wish-items', { title: 'A teapot' }),
    expectedText: 'A teapot',
  },
  {
    description: 'A new song',
    createRecord: () => ann.createRecord('songs', { title: 'Harvest Moon', artist: 'Neil Young' }),
    expectedText: 'Harvest Moon',
  },
  {
    description: 'A new vision card',
    createRecord: () => ann.createRecord('vision-cards', { caption: 'A garden' }),
    expectedText: 'One day',
    closeLabel: 'Close',
  },
  {
    description: 'A new contribution',
    createRecord: async () => {
      const fund = { goalName: 'Next visit', goalAmount: '500', currency: 'EUR' };
      const fundId = await ben.createRecord('funds', fund);
      await ann.createRecord('contributions', { fundId, amount: '20' });
    },
    expectedText: 'Next visit',
  },
  {
    description: 'A new date to remember',
    createRecord: () =>
      ann.createRecord('anniversaries', {
        title: 'We met',
        date: '2020-09-01',
        recursYearly: true,
      }),
    expectedText: 'We met',
  },
];

async function openTwoPhones(openApp: (user: ApiUser) => Promise<AppDriver>) {
  // One after the other, because each sign-in reads the latest emailed code.
  return [await openApp(ben), await openApp(ben)];
}

async function openCapsuleOnServer(server: TestServer) {
  await ann.createRecord('memories', CAPSULE);
  await server.setClock(new Date(CAPSULE.opensAt));
}

test.beforeEach(async ({ server }) => {
  ({ ann, ben } = await server.createPairedUsers());
});

test('without notifications, each kind appears, opens, and clears on both phones', async ({
  openApp,
}) => {
  test.slow();
  const [firstPhone, secondPhone] = await openTwoPhones(openApp);

  for (const { description, createRecord, expectedText, closeLabel = 'Back' } of KINDS) {
    await test.step(description, async () => {
      await createRecord();
      await expect(getUnseenRow(secondPhone, description)).toBeVisible();

      await getUnseenRow(firstPhone, description).click();

      await expect(getUnseenRow(secondPhone)).toHaveCount(0);
      await expect(firstPhone.getText(expectedText)).toBeVisible();
      await firstPhone.pressButton(closeLabel);
      await firstPhone.openTab('Home');
      await expect(getUnseenRow(firstPhone)).toHaveCount(0);
    });
  }
});

test('an opened capsule clears on both phones once the viewer has opened it', async ({
  server,
  openApp,
}) => {
  await openCapsuleOnServer(server);
  const [firstPhone, secondPhone] = await openTwoPhones(openApp);
  await expect(getUnseenRow(secondPhone, 'ready to open')).toBeVisible();
  await getUnseenRow(firstPhone, 'ready to open').click();

  await firstPhone.pressButton(/^Open/);

  await expect(firstPhone.getText(CAPSULE.note)).toBeVisible();
  await expect(getUnseenRow(secondPhone)).toHaveCount(0);
});

test('a private reflection, a hidden answer and a sealed capsule have no row', async ({
  openApp,
}) => {
  await ann.createRecord('reflections', { promptText: 'Today', text: 'Private', shared: false });
  await answerQuestion(ann, 'The candle');
  await ann.createRecord('memories', CAPSULE);
  await ann.createRecord('gratitudes', { text: 'For the soup' });
  const app = await openApp(ben);

  await app.pressButton(/^From Ann/);

  await expect(app.getText('1 new thing')).toBeVisible();
  await expect(getUnseenRow(app)).toHaveAccessibleName(/^For the soup/);
});

test('the count, new things, the question and both signals need no scrolling', async ({
  openApp,
}) => {
  await ann.createRecord('plans', { title: 'Ann lands', targetDate: '2027-01-20' });
  await ann.createRecord('gratitudes', { text: 'For the soup, and everything else. '.repeat(5) });
  await ann.createRecord('check-ins', { mood: 2, note: 'Long shift' });
  await answerQuestion(ann, 'The candle');
  const app = await openApp(ben);

  await app.page.setViewportSize({ width: 390, height: 844 - SAFE_AREA_HEIGHT });

  await expect(getUnseenRow(app)).toHaveCount(2);
  await expect(app.getText(/^Day [\d,]+$/)).toBeInViewport({ ratio: 1 });
  for (const name of ["Answer to see Ann's", 'Thinking of you', 'Heartbeat'])
    await expect(app.getButton(name)).toBeInViewport({ ratio: 1 });
});
