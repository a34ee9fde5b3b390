import { act, screen } from '@testing-library/react-native';

import { buildQuestion, COUPLE_ID, TODAY } from '@/testing/fixtures';
import { fillField, findTab, openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const QUESTION = buildQuestion('2027-01-06');
const OTHER_QUESTION = buildQuestion('2027-01-07');

let environment;
let notifications;

function buildPushData({ questionId, questionDate }, coupleId = COUPLE_ID) {
  return { kind: 'your_turn', coupleId, questionId, questionDate };
}

async function renderHome() {
  await renderApp(environment);
  await findTab('Home');
}

async function openQuestionPush(question) {
  await act(() => notifications.openNotification(buildPushData(question)));
  await screen.findByText(question.text);
}

beforeEach(() => {
  environment = new TestEnvironment();
  notifications = environment.adapters.notifications;
});

test('a tap that launches the app opens its question above the tabs', async () => {
  notifications.openNotification(buildPushData(QUESTION));
  await renderApp(environment);
  await screen.findByText(QUESTION.text);

  await pressButton('Back');

  expect(await findTab('Home')).toBeOnTheScreen();
});

test("a tap on another couple's push opens nothing", async () => {
  await renderHome();

  await act(() => notifications.openNotification(buildPushData(QUESTION, 'other-couple-id')));

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('a second tap for the open question adds no screen', async () => {
  await renderHome();
  await openQuestionPush(QUESTION);
  await openQuestionPush(QUESTION);

  await pressButton('Back');

  expect(await findTab('Home')).toBeOnTheScreen();
});

test('a tap keeps the question that is being answered beneath the new one', async () => {
  await renderHome();
  await openQuestionPush(QUESTION);
  await fillField('Your answer', 'Half a thought');
  await openQuestionPush(OTHER_QUESTION);

  await pressButton('Back');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Half a thought');
});

test('in the foreground, only a push for another screen is shown', async () => {
  await renderHome();
  await openQuestionPush(QUESTION);

  notifications.receiveNotification(buildPushData(QUESTION));
  notifications.receiveNotification(buildPushData(OTHER_QUESTION));

  expect(notifications.deliveredNotifications).toEqual([buildPushData(OTHER_QUESTION)]);
});

describe('on the Together tab', () => {
  const todaysPushData = buildPushData(buildQuestion(TODAY));

  beforeEach(async () => {
    await renderHome();
    await openTab('Together');
    await screen.findByLabelText('Your answer');
  });

  test("only a push about another question than today's is shown", () => {
    notifications.receiveNotification(todaysPushData);
    notifications.receiveNotification(buildPushData(OTHER_QUESTION));

    expect(notifications.deliveredNotifications).toEqual([buildPushData(OTHER_QUESTION)]);
  });

  test("a push about today's question is shown over another segment", async () => {
    await openTab('Gratitude');

    notifications.receiveNotification(todaysPushData);

    expect(notifications.deliveredNotifications).toEqual([todaysPushData]);
  });
});
