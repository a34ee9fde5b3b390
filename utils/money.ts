/** An amount is a decimal string, as in the API. Arithmetic uses whole thousandths. */

/** ISO 4217's code for no currency. Its amounts are shown as bare numbers. */
export const NO_CURRENCY = 'XXX';

/** The most that any currency uses. */
const MAX_DECIMAL_PLACES = 3;
const THOUSANDTHS_PER_UNIT = 1000n;

/** The ISO 4217 currencies that do not have two decimal places. */
const ZERO_DECIMAL_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** How amounts are shown and read. */
export interface MoneyFormat {
  currency: string;
  locale: string;
  decimalSeparator: '.' | ',';
}

interface FundProgress {
  /** Rounded down and capped, so it is 100 exactly when the goal is reached. */
  percent: number;
  isReached: boolean;
  /** The amount still missing, or the amount beyond a reached goal. */
  difference: string;
}

export function getCurrencyDecimalPlaces(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** Trailing zeros do not count. */
export function countDecimalPlaces(amount: string): number {
  const [, fraction = ''] = amount.split('.');
  return fraction.replace(/0+$/, '').length;
}

function convertToThousandths(amount: string): bigint {
  const [integer, fraction = ''] = amount.split('.');
  return BigInt(integer + fraction.padEnd(MAX_DECIMAL_PLACES, '0'));
}

function convertToAmount(thousandths: bigint): string {
  const integer = String(thousandths / THOUSANDTHS_PER_UNIT);
  const fraction = String(thousandths % THOUSANDTHS_PER_UNIT)
    .padStart(MAX_DECIMAL_PLACES, '0')
    .replace(/0+$/, '');
  return fraction ? `${integer}.${fraction}` : integer;
}

export function sumAmounts(amounts: string[]): string {
  return convertToAmount(amounts.reduce((sum, amount) => sum + convertToThousandths(amount), 0n));
}

export function calculateProgress(totalAmount: string, goalAmount: string): FundProgress {
  const total = convertToThousandths(totalAmount);
  const goal = convertToThousandths(goalAmount);
  const isReached = total >= goal;
  return {
    percent: isReached ? 100 : Number((total * 100n) / goal),
    isReached,
    difference: convertToAmount(isReached ? total - goal : goal - total),
  };
}

const formatterCache = new Map<string, Intl.NumberFormat>();

function formatDecimalPlaces(amount: string, format: MoneyFormat, decimalPlaces: number): string {
  const cacheKey = `${format.locale}/${format.currency}/${decimalPlaces}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.NumberFormat(format.locale, {
      style: format.currency === NO_CURRENCY ? 'decimal' : 'currency',
      currency: format.currency,
      minimumFractionDigits: decimalPlaces,
      maximumFractionDigits: decimalPlaces,
    });
  formatterCache.set(cacheKey, formatter);
  // Hermes formats only numbers. A double keeps all 15 digits of the largest valid amount.
  return formatter.format(Number(amount));
}

/** Returns text such as "$1,250.00". It never rounds, whatever the currency's precision. */
export function formatMoneyWithDecimals(amount: string, format: MoneyFormat): string {
  const currencyPlaces = getCurrencyDecimalPlaces(format.currency);
  return formatDecimalPlaces(amount, format, Math.max(currencyPlaces, countDecimalPlaces(amount)));
}

/** Returns text such as "$1,250" or "$14.50". */
export function formatMoney(amount: string, format: MoneyFormat): string {
  return countDecimalPlaces(amount) === 0
    ? formatDecimalPlaces(amount, format, 0)
    : formatMoneyWithDecimals(amount, format);
}
