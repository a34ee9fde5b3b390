import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { BEN, COUPLE_ID } from '@/testing/fixtures';
import { emitServerEvent } from '@/testing/questions';
import { fillField, findButton, pressButton } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

const JAPAN = { id: 'japan-id', goalName: 'Japan', goalAmount: '1000.00', currency: 'EUR' };
const SOFA = { id: 'sofa-id', goalName: 'Sofa', goalAmount: '900', currency: 'GBP' };
const FINISHED = { isFinished: true, finishedAt: '2026-05-20T12:00:00Z' };

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

function addContribution(fund, fields: object, author?) {
  environment.api.addRecord('contributions', { fundId: fund.id, ...fields }, author);
}

function renderFunds(...funds: object[]) {
  for (const fund of funds) environment.api.addRecord('funds', { isFinished: false, ...fund });
  return renderSegment(environment, 'Plans', 'Fund');
}

function expectRecords(name: string, expectedRecords: object[]) {
  return waitFor(() => expect(environment.api.listRecords(name)).toMatchObject(expectedRecords));
}

test("a first goal starts in the phone's currency", async () => {
  await renderFunds();
  await pressButton('Set a goal');
  await fillField('Saving for', 'Japan');
  await fillField('Goal amount', '1,250');

  await pressButton('Save');

  expect(await screen.findByText('Goal $1,250')).toBeOnTheScreen();
});

test('a goal shows before the server has it', async () => {
  environment.api.setHandler(
    `POST /couples/${COUPLE_ID}/funds`,
    () => new Response(null, { status: 503 }),
  );
  await renderFunds();
  await pressButton('Add a goal');
  await fillField('Saving for', 'A sofa');
  await fillField('Goal amount', '900');

  await pressButton('Save');

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('A sofa')).toBeOnTheScreen();
});

test("a first goal keeps its currency when the partner's arrives during typing", async () => {
  await renderFunds();
  await pressButton('Next visit');
  await fillField('Goal amount', '900');
  environment.api.addRecord('funds', JAPAN, BEN);
  await emitServerEvent(environment);

  await pressButton('Save');

  await expectRecords('funds', [JAPAN, { goalName: 'Next visit', currency: 'USD' }]);
});

test('renaming a goal does not send its currency', async () => {
  await renderFunds(JAPAN);
  await pressButton('Edit goal');
  await fillField('Saving for', 'Peru');

  await pressButton('Save');

  await expectRecords('funds', [{ ...JAPAN, goalName: 'Peru' }]);
});

test('the editor of a saved goal offers no other currency', async () => {
  await renderFunds(JAPAN);

  await pressButton('Edit goal');

  await screen.findByText('EUR');
  expect(screen.queryByRole('button', { name: /^Currency/ })).toBeNull();
});

test('a total just below the goal shows 99%', async () => {
  addContribution(JAPAN, { amount: '999.99' });

  await renderFunds(JAPAN);

  expect(await screen.findByText('99%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saved so far')).toHaveAccessibilityValue({ now: 99 });
});

test('a total above the goal shows the surplus', async () => {
  addContribution(JAPAN, { amount: '1250' });

  await renderFunds(JAPAN);

  expect(await screen.findByText('You reached your goal, with €250 to spare.')).toBeOnTheScreen();
});

test("a typed amount is shown in its goal's currency before saving", async () => {
  await renderFunds(JAPAN);
  await pressButton('Add a contribution');

  await fillField('Amount', '1,250');

  expect(await screen.findByText('Saves as €1,250.00')).toBeOnTheScreen();
});

test('an invalid amount gets a message and stays in its field', async () => {
  await renderFunds(JAPAN);
  await pressButton('Add a contribution');
  await fillField('Amount', '-5');

  await pressButton('Save');

  expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('-5');
});

test("the partner's contribution cannot be edited", async () => {
  addContribution(JAPAN, { amount: '300', note: 'Bonus' }, BEN);

  await renderFunds(JAPAN);

  await screen.findByText('Bonus');
  expect(screen.queryByRole('button', { name: /Bonus/ })).toBeNull();
});

test('a contribution counts only towards the chosen goal', async () => {
  await renderFunds(JAPAN, SOFA);
  await pressButton('Add a contribution to Sofa');
  await fillField('Amount', '100');

  await pressButton('Save');

  expect(await screen.findByText('£800 to go')).toBeOnTheScreen();
  expect(screen.getByText('€1,000 to go')).toBeOnTheScreen();
});

test('the goal after a reached one starts at 0%', async () => {
  addContribution(JAPAN, { amount: '1250' });
  await renderFunds(JAPAN);
  await pressButton('Finish, and start a new goal');
  await fillField('Saving for', 'Bikes');
  await fillField('Goal amount', '600');

  await pressButton('Save');

  expect(await screen.findByText('0%')).toBeOnTheScreen();
});

test('an unreached goal can be finished', async () => {
  await renderFunds(JAPAN);
  await pressButton('Finish goal');

  await pressButton('Finish');

  expect(await screen.findByText('Earlier goals')).toBeOnTheScreen();
});

test('an earlier goal opens with its contributions', async () => {
  addContribution(SOFA, { amount: '900', note: 'Bonus' });
  await renderFunds(JAPAN, { ...SOFA, ...FINISHED });

  await pressButton('Sofa, £900 · finished in May 2026');

  expect(await screen.findByText('Bonus')).toBeOnTheScreen();
});

test('an earlier goal can be reopened', async () => {
  await renderFunds({ ...SOFA, ...FINISHED });
  await pressButton(/^Sofa/);

  await pressButton('Reopen goal');

  await expectRecords('funds', [{ isFinished: false }]);
});

test("a goal with only the viewer's contributions can be deleted", async () => {
  addContribution(JAPAN, { amount: '300' });
  await renderFunds(JAPAN);
  await pressButton('Edit goal');
  await pressButton('Delete goal');

  await pressButton('Delete');

  expect(await findButton('Set a goal')).toBeOnTheScreen();
});

test("a goal with the partner's contribution cannot be deleted", async () => {
  addContribution(JAPAN, { amount: '300' }, BEN);
  await renderFunds(JAPAN);

  await pressButton('Edit goal');

  await screen.findByText('Ben has added to this goal, so it can be finished but not deleted.');
  expect(screen.queryByRole('button', { name: 'Delete goal' })).toBeNull();
});

test('a refused contribution does not count towards the goal', async () => {
  environment.api.setHandler(`POST /couples/${COUPLE_ID}/contributions`, () =>
    buildErrorResponse(422, 'invalid_request'),
  );
  await renderFunds(JAPAN);
  await pressButton('Add a contribution');
  await fillField('Amount', '250');

  await pressButton('Save');

  await findButton('Review');
  expect(screen.getByText('€1,000 to go')).toBeOnTheScreen();
});
