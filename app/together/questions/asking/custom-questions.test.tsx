import { screen, waitFor } from '@testing-library/react-native';

import { ANN, BEN, TODAY } from '@/testing/fixtures';
import {
  addPartnerAnswer,
  emitServerEvent,
  listStoredTexts,
  renderTogetherTab,
} from '@/testing/questions';
import { fillField, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const QUESTION = { id: 'custom-id', text: 'Where to?', questionDate: TODAY };

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

async function openQuestionBy(author) {
  environment.api.addRecord('customQuestions', QUESTION, author);
  await renderTogetherTab(environment);
  await pressButton(/Where to\?/);
  await screen.findByRole('heading', { name: 'Where to?' });
}

async function writeQuestion(text: string) {
  await renderTogetherTab(environment);
  await pressButton('Ask a question');
  await pressButton(/^Write your own/);
  await fillField('Your question', text);
}

async function askQuestion(text: string) {
  await writeQuestion(text);
  await pressButton('Ask');
}

test("a new question is sent with the couple's date", async () => {
  environment.api.user.timeZone = 'Pacific/Auckland';

  await askQuestion('Where to?');

  await waitFor(() =>
    expect(environment.api.listRecords('customQuestions')).toMatchObject([
      { text: 'Where to?', questionDate: TODAY },
    ]),
  );
});

test('an empty question is refused', async () => {
  await askQuestion(' ');

  expect(await screen.findByText('Write your question first.')).toBeOnTheScreen();
});

describe('with choices', () => {
  beforeEach(async () => {
    await writeQuestion('Where to?');
    await pressButton('Add choices');
    await fillField('Choice 1', ' The sea ');
  });

  test('the choices are sent trimmed and in order', async () => {
    await fillField('Choice 2', 'The hills');

    await pressButton('Ask');

    await waitFor(() =>
      expect(environment.api.listRecords('customQuestions')).toMatchObject([
        { choices: ['The sea', 'The hills'] },
      ]),
    );
  });

  test.each([
    ['the SEA', 'You already have this choice.'],
    [' ', 'Write this choice first.'],
  ])('the second choice "%s" is refused', async (choice, expectedMessage) => {
    await fillField('Choice 2', choice);

    await pressButton('Ask');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a fifth choice is not offered', async () => {
    await pressButton('Add a choice');

    await pressButton('Add a choice');

    expect(screen.queryByRole('button', { name: 'Add a choice' })).toBeNull();
  });
});

test('an unanswered question can be deleted', async () => {
  await openQuestionBy(ANN);

  await pressButton('Delete question');
  await pressButton('Delete');

  await waitFor(() => expect(listStoredTexts(environment, 'customQuestions')).toEqual([]));
});

test('an answered question cannot be deleted', async () => {
  addPartnerAnswer(environment, { questionId: QUESTION.id });

  await openQuestionBy(ANN);

  expect(screen.queryByRole('button', { name: 'Delete question' })).toBeNull();
});

describe("with a draft for the partner's question", () => {
  async function deleteQuestion() {
    environment.api.removeRecord('customQuestions', QUESTION.id);
    await emitServerEvent(environment);
    await screen.findByText('This question has been deleted.');
  }

  beforeEach(async () => {
    await openQuestionBy(BEN);
    await fillField('Your answer', 'The sea');
  });

  test('the question cannot be deleted', () => {
    expect(screen.queryByRole('button', { name: 'Delete question' })).toBeNull();
  });

  test('the draft stays on screen when the question is deleted', async () => {
    await deleteQuestion();

    expect(screen.getByText('The sea')).toBeOnTheScreen();
  });

  test('the draft of a deleted question can be copied from Together', async () => {
    await deleteQuestion();
    await pressButton('Back');

    await pressButton('Copy');

    expect(environment.adapters.sharing.copyText).toHaveBeenCalledWith('The sea');
  });
});
