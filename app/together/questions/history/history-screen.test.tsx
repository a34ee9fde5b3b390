import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  addPartnerAnswer,
  addSeenReveal,
  buildQuestionReference,
  renderTogetherTab,
} from '@/testing/questions';
import { fillField, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

async function openHistory() {
  await renderTogetherTab(environment);
  await pressButton('Past questions');
  await screen.findByText('January 2027');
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
});

test.each([
  ['All', ['2027-01-08', '2027-01-07', '2027-01-06', '2027-01-05']],
  ['Your turn · 1', ['2027-01-07']],
  ['Revealed', ['2027-01-06', '2027-01-05']],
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

  await fillField('Search questions and answers', 'kite');

  await waitFor(() => expect(listRowDates()).toEqual(['2027-01-06']));
});

test('a search without a match says so', async () => {
  await openHistory();

  await fillField('Search questions and answers', 'zebra');

  expect(await screen.findByText('Nothing matches. Try other words.')).toBeOnTheScreen();
});

test('each month has one heading', async () => {
  environment.api.couple.createdOn = '2026-12-30';
  addSeenReveal(environment, buildQuestionReference('2026-12-31'));
  await openHistory();

  await fireEvent.press(screen.getByRole('radio', { name: 'Revealed' }));

  const headings = screen.getAllByRole('heading', { name: /\d{4}$/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['January 2027', 'December 2026']);
});

test('an empty "Your turn" does not claim that every day is answered', async () => {
  environment = new TestEnvironment();
  await openHistory();

  await fireEvent.press(screen.getByRole('radio', { name: 'Your turn' }));

  expect(screen.getByText(/^Questions that your partner asks or answers first/)).toBeOnTheScreen();
});
