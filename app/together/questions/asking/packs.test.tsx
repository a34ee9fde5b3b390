import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { BEN } from '@/testing/fixtures';
import { addSeenReveal, renderTogetherTab, setOnline, YESTERDAY } from '@/testing/questions';
import { findButton, openTab, pressButton, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const PACK_QUESTION = { id: 'pack-question-id', text: 'Where to?', choices: ['Sea', 'Hills'] };
const PACKS = [
  { id: 'this-or-that', title: 'This or that', questions: [PACK_QUESTION] },
  {
    id: 'anniversary',
    title: 'Anniversary',
    questions: [{ id: 'anniversary-question-id', text: 'Which day stays?', choices: null }],
  },
];

let environment;

async function openPack() {
  await pressButton('Ask a question');
  await pressButton(/This or that/);
}

function addAskedQuestion() {
  const { id: packQuestionId, ...wording } = PACK_QUESTION;
  const fields = { ...wording, packQuestionId, questionDate: YESTERDAY };
  return environment.api.addRecord('customQuestions', fields, BEN);
}

beforeEach(() => {
  environment = new TestEnvironment();
  environment.api.questionPacks = PACKS;
});

test('an asked pack question becomes a custom question', async () => {
  await renderTogetherTab(environment);
  await openPack();

  await pressButton(/Where to\?/);
  await pressButton('Ask');

  await waitFor(() =>
    expect(environment.api.listRecords('customQuestions')).toMatchObject([
      { text: 'Where to?', choices: ['Sea', 'Hills'], packQuestionId: PACK_QUESTION.id },
    ]),
  );
});

test('a question that the partner has asked is marked', async () => {
  addAskedQuestion();
  await renderTogetherTab(environment);

  await openPack();

  expect(await screen.findByText('Asked')).toBeOnTheScreen();
});

describe('once both have answered', () => {
  beforeEach(async () => {
    addSeenReveal(environment, { questionId: addAskedQuestion().id, questionDate: YESTERDAY });
    await renderTogetherTab(environment);
    await openPack();
  });

  test('the question can be asked again', async () => {
    await pressButton('Ask again');
    await pressButton('Ask');

    await waitFor(() => expect(environment.api.listRecords('customQuestions')).toHaveLength(2));
  });

  test('"Ask another" returns to the pack', async () => {
    await pressButton('Open');

    await pressButton('Ask another');

    expect(await screen.findByText('One tap each')).toBeOnTheScreen();
  });
});

test('a loaded pack opens after a restart without a connection', async () => {
  await renderTogetherTab(environment);
  await openPack();
  await setOnline(environment, false);
  await restartApp(environment);
  await openTab('Together');

  await openPack();

  expect(await findButton(/Where to\?/)).toBeOnTheScreen();
});

test('packs that failed to load can be loaded again', async () => {
  environment.api.setHandler('GET /question-packs', () => buildErrorResponse(404, 'not_found'));
  await renderTogetherTab(environment);
  await pressButton('Ask a question');
  await findButton('Try again');
  environment.api.setHandler('GET /question-packs', () => PACKS);

  await pressButton('Try again');

  expect(await findButton(/This or that/)).toBeOnTheScreen();
});

test("the Anniversary pack is offered on the couple's anniversary", async () => {
  environment.api.couple.startDate = '2021-01-08';
  await renderTogetherTab(environment);

  await pressButton('6 years together, Ask an anniversary question');

  expect(await screen.findByText('Which day stays?')).toBeOnTheScreen();
});

test('the Anniversary pack is not offered on another day', async () => {
  await renderTogetherTab(environment);

  await screen.findByLabelText('Your answer');
  expect(screen.queryByText('Ask an anniversary question')).toBeNull();
});
