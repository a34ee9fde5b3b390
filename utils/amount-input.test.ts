import * as fc from 'fast-check';

import { buildAmountSchema, formatAmountInput, parseAmount } from './amount-input';
import { formatMoneyWithDecimals, getCurrencyDecimalPlaces } from './money';

const RUN_OPTIONS = { seed: 7, numRuns: 1000 };
const COMMA_LOCALES = ['de-DE', 'fr-FR', 'pt-BR', 'sv-SE', 'pl-PL'];
const POINT_LOCALES = ['en-US', 'en-IN', 'de-CH', 'ja-JP', 'ar-EG', 'fa-IR', 'bn-BD', 'he-IL'];
const CURRENCIES = ['USD', 'EUR', 'INR', 'CHF', 'SEK', 'BRL', 'JPY', 'KRW', 'XOF', 'KWD', 'TND'];

function buildFormat(currency: string, locale = 'en-US') {
  return { currency, locale, decimalSeparator: COMMA_LOCALES.includes(locale) ? ',' : '.' };
}

const formatArbitrary = fc
  .tuple(fc.constantFrom(...CURRENCIES), fc.constantFrom(...COMMA_LOCALES, ...POINT_LOCALES))
  .map(([currency, locale]) => buildFormat(currency, locale));

const validAmountArbitrary = fc
  .tuple(formatArbitrary, fc.stringMatching(/^[1-9]\d{0,11}$/), fc.stringMatching(/^\d{3}$/))
  .map(([format, integer, digits]) => {
    const fraction = digits.slice(0, getCurrencyDecimalPlaces(format.currency));
    return { format, amount: fraction ? `${integer}.${fraction}` : integer };
  });

describe.each(['en-US', 'de-DE'])('on a phone in %s', (locale) => {
  test.each([
    ['15,38', 'EUR', '15.38'],
    ['15.38', 'EUR', '15.38'],
    ['1.250,50', 'EUR', '1250.50'],
    ['1,250.50', 'EUR', '1250.50'],
    ['1.250.000', 'EUR', '1250000'],
    [' 1\u202f250,5 ', 'EUR', '1250.5'],
    ["1'250.50", 'CHF', '1250.50'],
    ['Fr. 1’250.–', 'CHF', '1250'],
    ['12,34,567.89', 'INR', '1234567.89'],
    ['Rs.500/-', 'INR', '500'],
    ['€15', 'EUR', '15'],
    ['15,38 eur', 'EUR', '15.38'],
    ['US$ 20', 'USD', '20'],
    ['$20', 'CAD', '20'],
    ['￥20', 'CNY', '20'],
    ['20元', 'CNY', '20'],
    ['20 kr.', 'DKK', '20'],
    ['$.50', 'USD', '0.50'],
    ['007.', 'USD', '7'],
    ['1000', 'JPY', '1000'],
    ['1.000', 'JPY', '1000'],
    ['１，０００円', 'JPY', '1000'],
    ['١٬٢٥٠٫٥٠', 'USD', '1250.50'],
    ['۱۲۵', 'USD', '125'],
    ['१२५०', 'INR', '1250'],
    ['0,125', 'KWD', '0.125'],
    ['999999999999.99', 'USD', '999999999999.99'],
  ])('%j in %s is %s', (text, currency, expected) => {
    expect(parseAmount(text, buildFormat(currency, locale))).toEqual({ amount: expected });
  });
});

test.each([
  ['1,250', 'USD', 'en-US', '1250'],
  ['1.250', 'EUR', 'de-DE', '1250'],
  ['1.250', 'KWD', 'en-US', '1.250'],
  ['1,250', 'TND', 'fr-FR', '1.250'],
])(
  "%j in %s follows the separators of the phone's locale %s",
  (text, currency, locale, expected) => {
    expect(parseAmount(text, buildFormat(currency, locale))).toEqual({ amount: expected });
  },
);

test.each([
  ['1.250', 'USD', 'en-US', 'Write 1250 or 1.25.'],
  ['1,250', 'EUR', 'de-DE', 'Write 1250 or 1,25.'],
  ['1,255', 'KWD', 'en-US', 'Write 1255 or 1.255.'],
])('%j in %s is ambiguous in %s', (text, currency, locale, expected) => {
  expect(parseAmount(text, buildFormat(currency, locale)).errorMessage).toContain(expected);
});

test.each(['0', '0,00', '-5', '−5', '-$5', '$-5', '5-', '(5)'])('%j is not positive', (text) => {
  expect(parseAmount(text, buildFormat('USD')).errorMessage).toBe('Enter an amount above zero.');
});

test.each([
  ['15.385', 'USD', 'Use at most 2 decimal places.'],
  ['0,001', 'USD', 'Use at most 2 decimal places.'],
  ['1.2555', 'KWD', 'Use at most 3 decimal places.'],
  ['10.5', 'JPY', 'Use a whole number for this currency.'],
])('%j is too precise for %s', (text, currency, expected) => {
  expect(parseAmount(text, buildFormat(currency)).errorMessage).toBe(expected);
});

test('the message for an amount of 10^12 names the limit', () => {
  expect(parseAmount('1000000000000', buildFormat('USD')).errorMessage).toBe(
    'Enter an amount below $1,000,000,000,000.',
  );
});

test.each(['', '.', 'ten', '5k', '5k$', '1e5', '5²', '1½', '50¢', '10-20', '1,2,3', '12 50'])(
  '%j is not an amount in USD',
  (text) => {
    expect(parseAmount(text, buildFormat('USD')).errorMessage).toMatch(/^Enter an amount in USD/);
  },
);

test.each([
  ['€50', 'USD', 'EUR'],
  ['50 €', 'USD', 'EUR'],
  ['15 eur', 'USD', 'EUR'],
  ['CA$50', 'USD', 'CAD'],
  ['$50 CAD', 'USD', 'CAD'],
  ['R$ 50', 'USD', 'BRL'],
  ['50 zł', 'EUR', 'PLN'],
  ['500円', 'CNY', 'JPY'],
  ['$50', 'EUR', '$'],
  ['50 kr', 'EUR', 'kr'],
])('%j in %s gets a message that names both currencies', (text, currency, typedCurrency) => {
  expect(parseAmount(text, buildFormat(currency)).errorMessage).toBe(
    `That amount is in ${typedCurrency}. Enter it in ${currency} instead.`,
  );
});

test('parsing reverses the formatting of any locale', () => {
  fc.assert(
    fc.property(validAmountArbitrary, ({ amount, format }) => {
      const parsed = parseAmount(formatMoneyWithDecimals(amount, format), format);
      expect(Number(parsed.amount)).toBe(Number(amount));
    }),
    RUN_OPTIONS,
  );
});

test('parsing reverses formatAmountInput', () => {
  fc.assert(
    fc.property(validAmountArbitrary, ({ amount, format }) => {
      const parsed = parseAmount(formatAmountInput(amount, format), format);
      expect(Number(parsed.amount)).toBe(Number(amount));
    }),
    RUN_OPTIONS,
  );
});

test("every parsed amount matches the API's pattern", () => {
  const textArbitrary = fc.stringOf(fc.constantFrom(..."0011255599.,' -€٣"), { maxLength: 16 });
  fc.assert(
    fc.property(textArbitrary, formatArbitrary, (text, format) => {
      const { amount } = parseAmount(text, format);
      fc.pre(amount !== undefined);
      expect(amount).toMatch(/^(?=.*[1-9])\d{1,12}(\.\d{1,3})?$/);
    }),
    RUN_OPTIONS,
  );
});

test('the schema keeps an unedited amount that is too precise for a new currency', () => {
  expect(buildAmountSchema(buildFormat('JPY'), '14.50').validateSync('14.5')).toBe('14.50');
});
