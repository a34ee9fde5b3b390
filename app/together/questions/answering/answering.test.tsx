import { screen, waitFor } from '@testing-library/react-native';

import {
  addOwnAnswer,
  addPartnerAnswer,
  listStoredTexts,
  renderTogetherTab,
  setOnline,
} from '@/testing/questions';
import { fillField, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

test('an answer is sent trimmed, for the question on screen', async () => {
  await renderTogetherTab(environment);
  await fillField('Your answer', ' The ferry ');

  await pressButton('Send answer');

  await waitFor(() =>
    expect(environment.api.listRecords('answers')).toMatchObject([
      { text: 'The ferry', questionId: 'question-2027-01-08', questionDate: '2027-01-08' },
    ]),
  );
});

test('a blank answer cannot be sent', async () => {
  await renderTogetherTab(environment);

  await fillField('Your answer', '  ');

  expect(screen.getByRole('button', { name: 'Send answer' })).toBeDisabled();
});

test('an answer over the limit cannot be sent, and the field says why', async () => {
  await renderTogetherTab(environment);

  await fillField('Your answer', '😀'.repeat(1001));

  expect(screen.getByRole('button', { name: 'Send answer' })).toBeDisabled();
  expect(screen.getByText("That's 1 character over the limit of 1000.")).toBeOnTheScreen();
});

test('the second answer says that sending locks both', async () => {
  addPartnerAnswer(environment);

  await renderTogetherTab(environment);

  expect(await screen.findByText('Sending opens both. No edits after that.')).toBeOnTheScreen();
});

test("the second answer sent offline leaves the partner's hidden", async () => {
  addPartnerAnswer(environment);
  await renderTogetherTab(environment);
  await fillField('Your answer', 'The ferry');
  await setOnline(environment, false);

  await pressButton('Send and reveal');

  expect(await screen.findByText("Opens when you're back online")).toBeOnTheScreen();
});

describe('while waiting for the partner', () => {
  beforeEach(async () => {
    addOwnAnswer(environment);
    await renderTogetherTab(environment);
  });

  test('the answer can be edited', async () => {
    await pressButton('Edit');
    await fillField('Your answer', 'The last ferry');

    await pressButton('Save changes');

    await waitFor(() =>
      expect(listStoredTexts(environment, 'answers')).toEqual(['The last ferry']),
    );
  });

  test('cancelling a changed edit asks first', async () => {
    await pressButton('Edit');
    await fillField('Your answer', 'The last ferry');

    await pressButton('Cancel editing');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a withdrawn answer becomes a draft', async () => {
    await pressButton('Edit');

    await pressButton('Withdraw answer');
    await pressButton('Withdraw');

    await waitFor(() => expect(listStoredTexts(environment, 'answers')).toEqual([]));
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('The ferry');
  });

  test('the reminder can be sent only once', async () => {
    await pressButton('Send a gentle reminder');

    await waitFor(() =>
      expect(environment.api.listRecords('answers')[0].remindedAt).not.toBeNull(),
    );
    expect(await screen.findByRole('button', { name: 'Reminder sent' })).toBeDisabled();
  });

  test('an offline reminder is not called sent', async () => {
    await setOnline(environment, false);

    await pressButton('Send a gentle reminder');

    expect(await screen.findByText('Reminder not sent yet')).toBeOnTheScreen();
  });
});
