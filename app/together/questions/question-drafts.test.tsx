import { act, screen, waitFor } from '@testing-library/react-native';

import { addPartnerAnswer, emitServerEvent, renderTogetherTab } from '@/testing/questions';
import { fillField, openTab, pressButton, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const FIRST_QUESTION = 'Question of 2027-01-08?';
const NEXT_QUESTION = 'Question of 2027-01-09?';

let environment;

function advancePastMidnight() {
  environment.now = new Date('2027-01-09T00:05:00Z');
  return act(async () => environment.emitForeground());
}

beforeEach(async () => {
  environment = new TestEnvironment();
  await renderTogetherTab(environment);
  await fillField('Your answer', 'Half a thought');
});

test('a draft survives leaving the segment', async () => {
  await openTab('Gratitude');

  await openTab('Daily question');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  await restartApp(environment);

  await pressButton('Finish your answer');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test("the field is not remounted when the partner's answer arrives", async () => {
  const field = screen.getByLabelText('Your answer');
  addPartnerAnswer(environment);

  await emitServerEvent(environment);

  await screen.findByText('Ben has answered');
  expect(field).toBeOnTheScreen();
});

test('without a draft, the question changes at midnight', async () => {
  await fillField('Your answer', '');

  await advancePastMidnight();

  expect(await screen.findByText(NEXT_QUESTION)).toBeOnTheScreen();
});

describe('with a draft at midnight', () => {
  beforeEach(async () => {
    await advancePastMidnight();
  });

  test('the question stays', () => {
    expect(screen.getByRole('heading', { name: FIRST_QUESTION })).toBeOnTheScreen();
  });

  test('the answer belongs to the question on screen', async () => {
    await pressButton('Send answer');

    await waitFor(() =>
      expect(environment.api.listRecords('answers')).toMatchObject([
        { questionDate: '2027-01-08' },
      ]),
    );
  });

  test('the question stays after its answer is sent', async () => {
    await pressButton('Send answer');

    expect(await screen.findByText('You can edit until Ben answers')).toBeOnTheScreen();
  });

  test('the new question opens on request, with an empty field', async () => {
    await pressButton('See it');

    expect(screen.getByText(NEXT_QUESTION)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  });

  test('a tap on the widget opens the new question', async () => {
    await act(() => environment.adapters.widgets.tapQuestionWidget());

    expect(await screen.findByRole('heading', { name: NEXT_QUESTION })).toBeOnTheScreen();
  });

  test('the new question shows after a visit to another tab', async () => {
    await openTab('Home');

    await openTab('Together');

    expect(await screen.findByRole('heading', { name: NEXT_QUESTION })).toBeOnTheScreen();
  });

  test("yesterday's draft is listed after a restart", async () => {
    await restartApp(environment);
    await openTab('Together');

    await pressButton(/Draft/);

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});

test('a draft keeps its question after the creating partner moves west', async () => {
  environment.api.couple.shownUntil = '2027-01-08';
  environment.now = new Date('2027-01-07T23:00:00Z');
  await act(async () => environment.emitForeground());
  await restartApp(environment);
  await openTab('Together');

  await pressButton(/Draft/);

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});
