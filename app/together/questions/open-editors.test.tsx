import { act, screen } from '@testing-library/react-native';

import {
  addOwnAnswer,
  addSeenReveal,
  emitServerEvent,
  renderTogetherTab,
  revealAnswer,
} from '@/testing/questions';
import { fillField, findButton, openTab, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

describe("an answer's editor", () => {
  beforeEach(async () => {
    addOwnAnswer(environment);
    await renderTogetherTab(environment);
    await pressButton('Edit');
  });

  test('can be emptied', async () => {
    await fillField('Your answer', '');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  });

  test('withdraws the sent text into the draft after it was emptied', async () => {
    await fillField('Your answer', '');

    await pressButton('Withdraw answer');
    await pressButton('Withdraw');

    await findButton('Send answer');
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('The ferry');
  });

  test('keeps its text after the same question was opened from the history', async () => {
    for (const name of ['Our answers', /Question of 2027-01-08/, 'Back', 'Back']) {
      await pressButton(name);
    }

    expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('The ferry');
  });

  test('makes no draft before anything is typed', async () => {
    await openTab('Home');

    await screen.findByText('Waiting for Ben');
    expect(screen.queryByText('Draft')).toBeNull();
  });
});

test("a reply's editor stays open at midnight", async () => {
  const { partnerAnswer } = addSeenReveal(environment);
  environment.api.addRecord('comments', {
    targetCollection: 'answers',
    targetId: partnerAnswer.id,
    text: 'So true',
  });
  await renderTogetherTab(environment);
  await pressButton('Edit reply');

  environment.now = new Date('2027-01-09T00:05:00Z');
  await act(async () => environment.emitForeground());

  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('So true');
});

test('a reveal beneath another screen is not marked seen', async () => {
  const ownAnswer = addOwnAnswer(environment);
  await renderTogetherTab(environment);
  await pressButton('Ask a question');

  revealAnswer(environment, ownAnswer);
  await emitServerEvent(environment);

  await screen.findByText('The candle', { includeHiddenElements: true });
  expect(environment.api.listRecords('unseenItems')).toHaveLength(1);
});
