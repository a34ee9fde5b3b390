import { screen } from '@testing-library/react-native';

import {
  addOwnAnswer,
  addPartnerAnswer,
  renderTogetherTab,
  revealAnswer,
  setOnline,
} from '@/testing/questions';
import { fillField, findTab, openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

describe.each([
  { status: 'No answers yet', action: 'Answer', tab: 'Together', addAnswers: () => {} },
  {
    status: 'Your turn',
    action: "Answer to see Ben's",
    tab: 'Together, your turn',
    addAnswers: addPartnerAnswer,
  },
  {
    status: 'Waiting for Ben',
    action: 'See your answer',
    tab: 'Together',
    addAnswers: addOwnAnswer,
  },
  {
    status: 'New answer',
    action: "See Ben's answer",
    tab: 'Together, new answer',
    addAnswers: () => revealAnswer(environment, addOwnAnswer(environment)),
  },
])('in the state "$status"', ({ status, action, tab, addAnswers }) => {
  beforeEach(async () => {
    addAnswers(environment);
    await renderApp(environment);
    await screen.findByText(status);
  });

  test(`Home offers "${action}"`, () => {
    expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
  });

  test(`the tab is labelled "${tab}"`, async () => {
    expect(await screen.findByLabelText(tab)).toBeOnTheScreen();
  });
});

test('an answer sent offline shows as waiting to sync', async () => {
  await renderTogetherTab(environment);
  await fillField('Your answer', 'The ferry');
  await setOnline(environment, false);
  await pressButton('Send answer');

  await openTab('Home');

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
});

test('the button opens the daily question although another segment was open', async () => {
  await renderTogetherTab(environment);
  await openTab('Gratitude');
  await openTab('Home');

  await pressButton('Answer');

  expect(await screen.findByLabelText('Your answer')).toBeOnTheScreen();
});

test('the tab bar returns to the segment that was open', async () => {
  await renderTogetherTab(environment);
  await openTab('Gratitude');
  await openTab('Home');

  await openTab('Together');

  expect(await findTab('Gratitude')).toBeSelected();
});

test('beyond the cached schedule, the card asks to connect', async () => {
  environment.now = new Date('2027-02-20T12:00:00Z');

  await renderApp(environment);

  expect(await screen.findByText("Connect to get today's question.")).toBeOnTheScreen();
});
