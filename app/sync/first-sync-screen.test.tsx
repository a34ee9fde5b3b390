import { act, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { BEN } from '@/testing/fixtures';
import { LongHistory } from '@/testing/long-history';
import {
  addOwnAnswer,
  addSeenReveal,
  buildQuestionReference,
  listStoredTexts,
  revealAnswer,
  YESTERDAY,
} from '@/testing/questions';
import { fillField, findTab, openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

function addOldAnswers() {
  const answers = addSeenReveal(environment, buildQuestionReference(YESTERDAY));
  return new LongHistory(
    environment.api,
    'answers',
    Object.values(answers).map(({ id }) => id),
  );
}

beforeEach(() => {
  environment = new TestEnvironment();
});

test('a failed first sync can be retried', async () => {
  environment.api.setHandler('GET /sync', () => buildErrorResponse(503, 'service_unavailable'));
  await renderApp(environment);
  await screen.findByText(/unavailable right now/);
  environment.api.setHandler('GET /sync', () => environment.api.buildSyncPage('cursor'));

  await pressButton('Try again');

  expect(await findTab('Home')).toBeOnTheScreen();
});

test('Home shows the progress of the history until it has arrived', async () => {
  const endDelay = addOldAnswers().delayLastPage();
  await renderApp(environment);
  await waitFor(() =>
    expect(screen.getByLabelText('Sync progress')).toHaveAccessibilityValue({ now: 40 }),
  );

  await act(async () => endDelay());

  await waitFor(() => expect(screen.queryByLabelText('Sync progress')).not.toBeOnTheScreen());
});

test("today's question can be answered without the history", async () => {
  addOldAnswers().failLastPage();
  await renderApp(environment);
  await openTab('Together');

  await fillField('Your answer', 'The night train');
  await pressButton('Send answer');

  await waitFor(() => expect(listStoredTexts(environment, 'answers')).toContain('The night train'));
});

test("today's reveal is readable without the history, and nothing is counted", async () => {
  addSeenReveal(environment);
  addOldAnswers().failLastPage();
  await renderApp(environment);

  await openTab('Together');

  expect(await screen.findByText('The candle')).toBeOnTheScreen();
  expect(screen.queryByText(/answered together/)).not.toBeOnTheScreen();
});

test('a record opens from Home without the history', async () => {
  const { api } = environment;
  api.addUnseenItem('plans', api.addRecord('plans', { title: 'Lisbon', status: 'idea' }, BEN));
  addOldAnswers().failLastPage();
  await renderApp(environment);

  await pressButton(/Lisbon/);

  expect(await screen.findByLabelText('Edit plan')).toBeOnTheScreen();
});

test('a reveal opens from Home without the history', async () => {
  revealAnswer(environment, addOwnAnswer(environment, buildQuestionReference(YESTERDAY)));
  new LongHistory(environment.api, 'answers', []).failLastPage();
  await renderApp(environment);

  await pressButton(/An answer to read/);

  expect(await screen.findByText('The candle')).toBeOnTheScreen();
});

test('a partial list loads until a retry completes it', async () => {
  const { id } = environment.api.addRecord('memories', {
    title: 'First snow',
    happenedOn: '2026-12-01',
    photoKeys: [],
  });
  const history = new LongHistory(environment.api, 'memories', [id]);
  history.failLastPage();
  await renderApp(environment);
  await openTab('Memories');
  await screen.findByText("Your earlier days haven't reached this phone yet.");
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  history.serveLastPage();

  await pressButton('Try again');

  expect(await screen.findByText('First snow')).toBeOnTheScreen();
});
