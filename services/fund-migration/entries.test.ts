import { convertEntries } from './entries';

const COUPLE_ID = 'couple-id';
const EURO_FUND = { goalName: 'Sofa', goalAmount: '900', currency: 'EUR' };
const YEN_FUND = { goalName: 'Japan', goalAmount: '600000', currency: 'JPY' };
const FUND_CREATE = { target: 'fund', operation: 'create', fields: YEN_FUND };
const CONTRIBUTION = { target: 'contributions', operation: 'create', fields: { amount: '15' } };
const WISH = { target: 'wishItems', operation: 'create', fields: { title: 'Lamp', price: '90' } };

function buildFundUpdate(fields: object) {
  return { target: 'fund', operation: 'update', fields, baseRecord: EURO_FUND };
}

function convertMutations(mutations: object[], cachedFund = null) {
  const entries = mutations.map((mutation, index) => ({
    id: `entry-${index}`,
    status: 'queued',
    mayBeApplied: false,
    errorCode: null,
    ...mutation,
  }));
  return convertEntries(entries, COUPLE_ID, cachedFund).changedEntries;
}

test("a queued first goal and its contribution stay apart from the partner's goal", () => {
  expect(convertMutations([FUND_CREATE, CONTRIBUTION], EURO_FUND)).toMatchObject([
    { target: 'funds', operation: 'create', recordId: 'entry-0', fields: YEN_FUND },
    { fields: { fundId: 'entry-0' } },
  ]);
});

test('a first goal whose response was lost is not created again once it has synced', () => {
  const entries = convertMutations(
    [{ ...FUND_CREATE, mayBeApplied: true }, CONTRIBUTION],
    YEN_FUND,
  );

  expect(entries).toMatchObject([
    { recordId: COUPLE_ID, status: 'acknowledged' },
    { fields: { fundId: COUPLE_ID } },
  ]);
});

test('a queued currency change starts a goal for the later amounts only', () => {
  const mutations = [CONTRIBUTION, WISH, buildFundUpdate({ currency: 'GBP' }), CONTRIBUTION, WISH];

  expect(convertMutations(mutations, EURO_FUND)).toMatchObject([
    { fields: { fundId: COUPLE_ID } },
    { fields: { currency: 'EUR' } },
    { operation: 'create', recordId: 'entry-2', fields: { goalName: 'Sofa', currency: 'GBP' } },
    { fields: { fundId: 'entry-2' } },
    { fields: { currency: 'GBP' } },
  ]);
});

test('a queued price without a fund is sent with the code for no currency', () => {
  expect(convertMutations([WISH])).toMatchObject([{ fields: { price: '90', currency: 'XXX' } }]);
});

test.each([
  ['a new goal', FUND_CREATE, 'not_found'],
  ['a goal edit', buildFundUpdate({ goalName: 'Bed' }), 'not_found'],
  ['a contribution', CONTRIBUTION, 'invalid_request'],
  ['a priced wish', WISH, 'invalid_request'],
])('%s that an updated server refused is queued again', (_name, mutation, errorCode) => {
  const entries = convertMutations([{ ...mutation, status: 'failed', errorCode }], EURO_FUND);

  expect(entries).toMatchObject([{ status: 'queued', errorCode: null }]);
});

test('a price edit of a deleted wish stays failed', () => {
  const edit = { ...WISH, operation: 'update', status: 'failed', errorCode: 'not_found' };

  expect(convertMutations([edit], EURO_FUND)).toMatchObject([{ status: 'failed' }]);
});

test('a conversion that was interrupted continues with the same goal', () => {
  const [convertedCreate] = convertMutations([FUND_CREATE]);

  expect(convertMutations([convertedCreate, CONTRIBUTION, WISH])).toMatchObject([
    { fields: { fundId: 'entry-0' } },
    { fields: { currency: 'JPY' } },
  ]);
});
