import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BEN, COUPLE_ID } from '@/testing/fixtures';
import { emitServerEvent } from '@/testing/questions';
import { fillField, pressButton } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

function renderFund(currency = 'EUR') {
  environment.api.fund = {
    coupleId: COUPLE_ID,
    goalName: 'Japan',
    goalAmount: '1000.00',
    currency,
  };
  return renderSegment(environment, 'Plans', 'Fund');
}

async function submitCurrencyChange() {
  await pressButton('Edit goal');
  await pressButton('Currency: Euro');
  await fireEvent.changeText(await screen.findByPlaceholderText('Search currencies'), 'yen');
  await pressButton(/Japanese Yen/);
  await pressButton('Save');
}

test("a new goal starts in the phone's currency", async () => {
  await renderSegment(environment, 'Plans', 'Fund');
  await pressButton('Set a goal');
  await fillField('Saving for', 'Japan');
  await fillField('Goal amount', '1,250');

  await pressButton('Save');

  expect(await screen.findByText('Goal $1,250')).toBeOnTheScreen();
});

test('a goal shows before the server has it', async () => {
  environment.api.setHandler(
    `PUT /couples/${COUPLE_ID}/fund`,
    () => new Response(null, { status: 503 }),
  );
  await renderSegment(environment, 'Plans', 'Fund');
  await pressButton('Add a goal');
  await fillField('Saving for', 'A sofa');
  await fillField('Goal amount', '900');

  await pressButton('Save');

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByText('A sofa')).toBeOnTheScreen();
});

test('renaming the goal sends only its name', async () => {
  await renderFund();
  await pressButton('Edit goal');
  await fillField('Saving for', 'Peru');

  await pressButton('Save');

  await screen.findByText('Peru');
  expect(environment.api.listRequestBodies(`PATCH /couples/${COUPLE_ID}/fund`)).toEqual([
    { goalName: 'Peru' },
  ]);
});

test('a total just below the goal shows 99%', async () => {
  environment.api.addRecord('contributions', { amount: '999.99' });

  await renderFund();

  expect(await screen.findByText('99%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Saved so far')).toHaveAccessibilityValue({ now: 99 });
});

test('a total above the goal shows the surplus', async () => {
  environment.api.addRecord('contributions', { amount: '1250' });

  await renderFund();

  expect(await screen.findByText('You reached your goal, with €250 to spare.')).toBeOnTheScreen();
});

test('a typed amount is shown formatted before saving', async () => {
  await renderFund('USD');
  await pressButton('Add a contribution');

  await fillField('Amount', '1,250');

  expect(await screen.findByText('Saves as $1,250.00')).toBeOnTheScreen();
});

test('an invalid amount gets a message and stays in its field', async () => {
  await renderFund();
  await pressButton('Add a contribution');
  await fillField('Amount', '-5');

  await pressButton('Save');

  expect(await screen.findByText('Enter an amount above zero.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('-5');
});

test('a currency change asks first and says that amounts are not converted', async () => {
  await renderFund();

  await submitCurrencyChange();

  expect(await screen.findByText(/not converted: €100 becomes ¥100/)).toBeOnTheScreen();
  expect(environment.api.fund.currency).toBe('EUR');
});

test("a new goal asks before replacing the currency of the partner's new fund", async () => {
  await renderSegment(environment, 'Plans', 'Fund');
  await pressButton('Set a goal');
  await fillField('Saving for', 'A sofa');
  await fillField('Goal amount', '900');
  environment.api.fund = { goalName: 'Japan', goalAmount: '1000', currency: 'EUR' };
  await emitServerEvent(environment);

  await pressButton('Save');

  expect(await screen.findByText(/not converted: €100 becomes \$100/)).toBeOnTheScreen();
});

test('a confirmed currency change is saved', async () => {
  await renderFund();
  await submitCurrencyChange();

  await pressButton('Change currency');

  await waitFor(() => expect(environment.api.fund.currency).toBe('JPY'));
});

test("the partner's contribution cannot be edited", async () => {
  environment.api.addRecord('contributions', { amount: '300', note: 'Bonus' }, BEN);

  await renderFund();

  await screen.findByText('Bonus');
  expect(screen.queryByRole('button', { name: /Bonus/ })).toBeNull();
});
