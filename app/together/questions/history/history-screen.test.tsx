import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addOwnAnswer,
  addPartnerAnswer,
  addReply,
  addSeenReveal,
  buildQuestionReference,
  renderTogetherTab,
  revealAnswer,
} from '@/testing/questions';
import { fillField, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const SEARCH_LABEL = 'Search answers and replies';

let environment;

async function openHistory() {
  await renderTogetherTab(environment);
  await pressButton('Our answers');
  await screen.findByText('Question of 2027-01-05?');
}

function listRowDates() {
  return screen
    .queryAllByText(/^Question of/)
    .map(({ props }) => props.children.match(/[\d-]+/)[0]);
}

beforeEach(() => {
  environment = new TestEnvironment();
  addPartnerAnswer(environment, buildQuestionReference('2027-01-07'));
  addSeenReveal(environment, { ...buildQuestionReference('2027-01-06'), text: 'The kite' });
  const { partnerAnswer } = addSeenReveal(environment, buildQuestionReference('2027-01-05'));
  environment.api.addRecord('reactions', {
    targetCollection: 'answers',
    targetId: partnerAnswer.id,
    kind: 'love',
  });
  addReply(environment, partnerAnswer, { text: 'We still have the Matches' });
});

test.each([
  ['All', ['2027-01-08', '2027-01-07', '2027-01-06', '2027-01-05']],
  ['Your turn · 1', ['2027-01-07']],
  ['Unanswered', ['2027-01-08', '2027-01-07']],
  ['Loved', ['2027-01-05']],
])('the filter "%s" lists %j', async (name, expectedDates) => {
  await openHistory();

  await fireEvent.press(screen.getByRole('radio', { name }));

  await waitFor(() => expect(listRowDates()).toEqual(expectedDates));
});

test('the header counts the questions that both answered', async () => {
  await openHistory();

  expect(screen.getByText('2 answered together')).toBeOnTheScreen();
});

test('search finds a question by its answer', async () => {
  await openHistory();

  await fillField(SEARCH_LABEL, 'kite');

  await waitFor(() => expect(listRowDates()).toEqual(['2027-01-06']));
});

test('a search without a match says so', async () => {
  await openHistory();

  await fillField(SEARCH_LABEL, 'zebra');

  expect(await screen.findByText('Nothing matches. Try other words.')).toBeOnTheScreen();
});

test('search finds a reply and marks the word that matched', async () => {
  await openHistory();

  await fillField(SEARCH_LABEL, 'matches');

  expect(await screen.findByTestId('search-match')).toHaveTextContent('Matches');
});

test('an entry shows both answers', async () => {
  await openHistory();

  expect(screen.getByRole('button', { name: /Question of 2027-01-06/ })).toHaveTextContent(
    /The candle.*The kite/,
  );
});

test('an answer that the viewer has not seen is kept for its reveal', async () => {
  environment = new TestEnvironment();
  revealAnswer(environment, addOwnAnswer(environment, buildQuestionReference('2027-01-07')));

  await openHistory();

  expect(screen.getByText("See Ben's answer")).toBeOnTheScreen();
  expect(screen.queryByText('The candle')).toBeNull();
});

describe('within a question', () => {
  test.each([
    ['Previous question', 'Question of 2027-01-05?'],
    ['Next question', 'Question of 2027-01-07?'],
  ])('"%s" opens "%s"', async (buttonName, expectedHeading) => {
    await openHistory();
    await pressButton(/Question of 2027-01-06/);

    await pressButton(buttonName);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  test('a question that leaves the filter still leads to the next one', async () => {
    await openHistory();
    await fireEvent.press(screen.getByRole('radio', { name: 'Unanswered' }));
    await pressButton(/Question of 2027-01-07/);
    await fillField('Your answer', 'The ferry');
    await pressButton('Send and reveal');
    await screen.findByText('The ferry');

    await pressButton('Next question');

    expect(await screen.findByRole('heading', { name: /2027-01-08/ })).toBeOnTheScreen();
  });
});

test('an empty "Your turn" does not claim that every day is answered', async () => {
  environment = new TestEnvironment();
  await openHistory();

  await fireEvent.press(screen.getByRole('radio', { name: 'Your turn' }));

  expect(screen.getByText(/^Questions that your partner asks or answers first/)).toBeOnTheScreen();
});
