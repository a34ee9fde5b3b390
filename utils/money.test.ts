import * as fc from 'fast-check';

import { calculateProgress, formatMoney, formatMoneyWithDecimals, sumAmounts } from './money';

const RUN_OPTIONS = { seed: 7, numRuns: 300 };
const thousandthsArbitrary = fc.bigInt({ min: 1n, max: 10n ** 15n - 1n });

function buildFormat(currency: string) {
  return { currency, locale: 'en-US', decimalSeparator: '.' };
}

function buildAmount(thousandths: bigint) {
  return `${thousandths / 1000n}.${String(thousandths % 1000n).padStart(3, '0')}`;
}

test.each([
  [[], '0'],
  [['0.1', '0.2'], '0.3'],
  [['300', '950.00'], '1250'],
  [['1.255', '15.38', '1000'], '1016.635'],
])('sumAmounts(%j) is %s', (amounts, expected) => {
  expect(sumAmounts(amounts)).toBe(expected);
});

test('sumAmounts equals the sum in whole thousandths', () => {
  fc.assert(
    fc.property(fc.array(thousandthsArbitrary, { minLength: 20 }), (values) => {
      const expected = buildAmount(values.reduce((sum, value) => sum + value));
      expect(sumAmounts(values.map(buildAmount))).toBe(expected.replace(/\.?0*$/, ''));
    }),
    RUN_OPTIONS,
  );
});

test.each([
  ['0', '1000', { percent: 0, isReached: false, difference: '1000' }],
  ['0.29', '1', { percent: 29, isReached: false, difference: '0.71' }],
  ['999.99', '1000', { percent: 99, isReached: false, difference: '0.01' }],
  ['1000', '1000.00', { percent: 100, isReached: true, difference: '0' }],
  ['1250', '1000', { percent: 100, isReached: true, difference: '250' }],
])('calculateProgress(%s, %s) is %j', (total, goal, expected) => {
  expect(calculateProgress(total, goal)).toEqual(expected);
});

test('a total one thousandth below any goal is below 100 percent', () => {
  fc.assert(
    fc.property(thousandthsArbitrary, (goal) => {
      const { percent } = calculateProgress(buildAmount(goal - 1n), buildAmount(goal));
      expect(percent).toBeLessThan(100);
    }),
    RUN_OPTIONS,
  );
});

test.each([
  ['1000', 'JPY', '¥1,000'],
  ['2480.00', 'EUR', '€2,480'],
  ['14.5', 'USD', '$14.50'],
  ['1.5', 'KWD', 'KWD\u00a01.500'],
])('formatMoney(%s, %s) is %s', (amount, currency, expected) => {
  expect(formatMoney(amount, buildFormat(currency))).toBe(expected);
});

test('formatMoney keeps the decimals of an amount saved in another currency', () => {
  expect(formatMoney('15.38', buildFormat('JPY'))).toBe('¥15.38');
});

test('formatting keeps every digit of a valid amount', () => {
  fc.assert(
    fc.property(thousandthsArbitrary, (thousandths) => {
      const text = formatMoneyWithDecimals(buildAmount(thousandths), buildFormat('KWD'));
      expect(BigInt(text.replace(/\D/g, ''))).toBe(thousandths);
    }),
    RUN_OPTIONS,
  );
});
