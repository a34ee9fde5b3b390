import { act, screen } from '@testing-library/react-native';

import { BEN, COUPLE_ID, TODAY } from '@/testing/fixtures';
import {
  addOwnAnswer,
  buildQuestionReference,
  renderTogetherTab,
  setOnline,
} from '@/testing/questions';
import { openTab, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

function openPush(questionId: string) {
  const data = { kind: 'your_turn', coupleId: COUPLE_ID, questionId, questionDate: TODAY };
  return act(async () => environment.adapters.notifications.openNotification(data));
}

function addUnsyncedQuestion() {
  return environment.api.addRecord(
    'customQuestions',
    { text: 'Where to?', questionDate: TODAY },
    BEN,
  );
}

beforeEach(async () => {
  environment = new TestEnvironment();
  addOwnAnswer(environment);
  await renderTogetherTab(environment);
});

test('a question that has not synced yet is fetched', async () => {
  await openPush(addUnsyncedQuestion().id);

  expect(await screen.findByRole('heading', { name: 'Where to?' })).toBeOnTheScreen();
});

test('offline, a question that has not synced opens after reconnecting', async () => {
  await setOnline(environment, false);
  await openPush(addUnsyncedQuestion().id);
  await screen.findByText('Connect to open this question.');

  await setOnline(environment, true);

  expect(await screen.findByRole('heading', { name: 'Where to?' })).toBeOnTheScreen();
});

test('an answer can be edited while the Together tab shows the same question', async () => {
  // The tab stays mounted. A push opens no screen while its question is visible.
  await openTab('Home');
  await openPush(buildQuestionReference().questionId);
  await screen.findByRole('button', { name: 'Back' });

  await pressButton('Edit');

  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('The ferry');
});
