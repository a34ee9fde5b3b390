import { indexAnswers } from '@/hooks/use-answers';
import { ANN, BEN, buildQuestion, TODAY } from '@/testing/fixtures';

import { buildRounds } from './question-rounds';

const TOMORROW = '2027-01-09';
const SCHEDULE = [TOMORROW, TODAY, '2027-01-07'].map(buildQuestion);

function buildAnswer(author, text: string | null, questionDate = TODAY) {
  return {
    ...buildQuestion(questionDate),
    userId: author.id,
    text,
    photoKey: null,
    choiceIndex: null,
  };
}

function listRounds({ answers = [], customQuestions = [], schedule = SCHEDULE }) {
  const findAnswers = indexAnswers(answers, ANN.id);
  return buildRounds({
    schedule,
    customQuestions,
    findAnswers,
    viewerId: ANN.id,
    currentDate: TODAY,
  });
}

test.each([
  ['open', []],
  ['yourTurn', [buildAnswer(BEN, null)]],
  ['waiting', [buildAnswer(ANN, 'Own')]],
  ['revealPending', [buildAnswer(ANN, 'Own'), buildAnswer(BEN, null)]],
  ['revealed', [buildAnswer(ANN, 'Own'), buildAnswer(BEN, 'Partner')]],
])('the answers give the status %s', (expectedStatus, answers) => {
  expect(listRounds({ answers })[0].status).toBe(expectedStatus);
});

test('future days are omitted', () => {
  expect(listRounds({}).map(({ questionDate }) => questionDate)).toEqual([TODAY, '2027-01-07']);
});

test('a future day that was answered before a time zone change is listed', () => {
  const [round] = listRounds({ answers: [buildAnswer(BEN, null, TOMORROW)] });

  expect(round).toMatchObject({ questionDate: TOMORROW, status: 'yourTurn' });
});

test('a repeated question does not take the answers of its earlier date', () => {
  const earlierQuestion = buildQuestion('2025-01-08');

  const rounds = listRounds({
    schedule: [{ ...earlierQuestion, questionDate: TODAY }, earlierQuestion],
    answers: [buildAnswer(ANN, 'Own', '2025-01-08')],
  });

  expect(rounds.map(({ status }) => status)).toEqual(['open', 'waiting']);
});

test('a custom question is listed above the daily question of its date', () => {
  const customQuestion = { id: 'custom-id', questionDate: '2027-01-07', authorId: ANN.id };

  const rounds = listRounds({ customQuestions: [customQuestion] });

  expect(rounds.map(({ questionId }) => questionId)).toEqual([
    `question-${TODAY}`,
    'custom-id',
    'question-2027-01-07',
  ]);
});

test.each([
  [ANN.id, 'open'],
  [BEN.id, 'yourTurn'],
])('an unanswered custom question by %s has the status %s', (authorId, expectedStatus) => {
  const [round] = listRounds({
    customQuestions: [{ id: 'custom-id', questionDate: TODAY, authorId }],
  });

  expect(round.status).toBe(expectedStatus);
});
