/** Reads amounts as people type and paste them. */
import { i18n } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import { string, type StringSchema } from 'yup';

import { listMarkerCurrencies } from './currency-symbols';
import {
  countDecimalPlaces,
  formatMoney,
  getCurrencyDecimalPlaces,
  type MoneyFormat,
  NO_CURRENCY,
} from './money';
import { convertDigitsToAscii } from './text';

type ParsedAmount =
  { amount: string; errorMessage?: undefined } | { amount?: undefined; errorMessage: string };

/** Every amount is below this limit, as on the server. */
const AMOUNT_LIMIT = 1_000_000_000_000;
const NOT_POSITIVE_MESSAGE = msg`Enter an amount above zero.`;

const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const NEGATIVE_AMOUNT = /^\D*[-−–]|\d\s*[-−–]$|^\(.*\)$/;
/** Means "and no cents" in `15.-`, `15,–` and `500/-`. */
const WHOLE_AMOUNT_SUFFIX = /[.,:/][-–—]$/;
/** The point in `Rs.50` ends the abbreviation, whereas the one in `$.50` is a decimal point. */
const LEADING_MARKER = /^(?:[a-z]{0,3} ?\p{Sc}|\p{L}+\.?)/iu;
/** It leaves out the multiplier of `5k$`, which changes the value. */
const TRAILING_MARKER = /(?:\p{Sc}|\p{L}+\.?)$/u;
/** Groups of three, or Indian groups of two before the last, with one separator throughout. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., ])((\d{3}\1)*|(\d{2}\1)*)\d{3}$/;

/** Leaves ASCII digits, points and commas, and a space for every other group separator. */
function normalizeCharacters(text: string): string {
  return convertDigitsToAscii(text)
    .replace(DIRECTION_MARKS, '')
    .replace(/[٫．。]/g, '.')
    .replace(/[،，]/g, ',')
    .replace(/[\s'’‘ʼ٬]+/g, ' ')
    .trim();
}

function removeAffix(text: string, affix: string): string {
  if (text.toUpperCase().startsWith(affix.toUpperCase())) return text.slice(affix.length).trim();
  if (text.toUpperCase().endsWith(affix.toUpperCase())) return text.slice(0, -affix.length).trim();
  return text;
}

/** Removes the currency's code, and its symbol as the phone's locale writes it. */
function removeLocalCurrency(text: string, format: MoneyFormat): string {
  const localSymbol = normalizeCharacters(formatMoney('1', format)).replace('1', '').trim();
  const abbreviations = [format.currency, localSymbol].filter((affix) => /\p{L}$/u.test(affix));
  return [...abbreviations.map((affix) => `${affix}.`), format.currency, localSymbol].reduce(
    removeAffix,
    text,
  );
}

/** Returns the amount that `text` means with `decimalSeparator`, if it is well formed. */
function readNumber(text: string, decimalSeparator: string): string | undefined {
  const [integerText = '', fraction = '', ...extraParts] = text.split(decimalSeparator);
  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText);
  const isFractionValid = /^\d*$/.test(fraction) && extraParts.length === 0;
  if (!isIntegerValid || !isFractionValid || !/\d/.test(text)) return undefined;
  const integer = integerText.replace(/\D/g, '').replace(/^0+/, '') || '0';
  return fraction ? `${integer}.${fraction}` : integer;
}

function validateAmount(amount: string, format: MoneyFormat): ParsedAmount {
  const decimalPlaces = getCurrencyDecimalPlaces(format.currency);
  const [integer = '', fraction = ''] = amount.split('.');
  if (!/[1-9]/.test(amount)) return { errorMessage: i18n._(NOT_POSITIVE_MESSAGE) };
  if (Number(integer) >= AMOUNT_LIMIT) {
    const maxAmount = formatMoney(String(AMOUNT_LIMIT), format);
    return { errorMessage: t`Enter an amount below ${maxAmount}.` };
  }
  if (countDecimalPlaces(amount) === 0) return { amount: integer };
  if (decimalPlaces === 0) return { errorMessage: t`Use a whole number for this currency.` };
  if (countDecimalPlaces(amount) > decimalPlaces) {
    return {
      errorMessage: plural(decimalPlaces, {
        one: 'Use at most # decimal place.',
        other: 'Use at most # decimal places.',
      }),
    };
  }
  return { amount: `${integer}.${fraction.slice(0, decimalPlaces)}` };
}

/** Reads text such as `1,250`, whose one separator could mark thousands or decimals. */
function parseAmbiguousAmount(text: string, format: MoneyFormat): ParsedAmount {
  const groupedAmount = text.replace(/\D/, '');
  const decimalAmount = text.replace(/\D/, '.');
  const decimalPlaces = getCurrencyDecimalPlaces(format.currency);
  const hasLocalDecimalSeparator = text.includes(format.decimalSeparator);

  if (decimalPlaces === 0 || (decimalPlaces === 2 && !hasLocalDecimalSeparator)) {
    return validateAmount(groupedAmount, format);
  }
  if (hasLocalDecimalSeparator && (decimalPlaces === 3 || !text.endsWith('0'))) {
    return validateAmount(decimalAmount, format);
  }
  const decimalText = formatAmountInput(decimalAmount, format);
  return { errorMessage: t`That can be read two ways. Write ${groupedAmount} or ${decimalText}.` };
}

function parseNumber(numberText: string, format: MoneyFormat): ParsedAmount {
  if (NEGATIVE_AMOUNT.test(numberText)) return { errorMessage: i18n._(NOT_POSITIVE_MESSAGE) };

  const pointAmount = readNumber(numberText, '.');
  const commaAmount = readNumber(numberText, ',');
  if (pointAmount && commaAmount && pointAmount !== commaAmount) {
    return parseAmbiguousAmount(numberText, format);
  }
  const amount = pointAmount ?? commaAmount;
  const currencyCode = format.currency;
  if (amount) return validateAmount(amount, format);
  if (currencyCode === NO_CURRENCY) return { errorMessage: t`Enter just a number, like 1250.` };
  return { errorMessage: t`Enter an amount in ${currencyCode}, like 1250.` };
}

/** Refuses an amount that is marked with another currency than that of `format`. */
export function parseAmount(text: string, format: MoneyFormat): ParsedAmount {
  const currencyCode = format.currency;
  if (currencyCode === NO_CURRENCY) return parseNumber(normalizeCharacters(text), format);
  let numberText = removeLocalCurrency(normalizeCharacters(text), format);
  for (const pattern of [LEADING_MARKER, TRAILING_MARKER]) {
    const marker = pattern.exec(numberText)?.[0].replace('.', '') ?? '';
    const [markerCurrency, ...otherCurrencies] = listMarkerCurrencies(marker);
    if (!markerCurrency) continue;
    if (![markerCurrency, ...otherCurrencies].includes(currencyCode)) {
      const typedCurrency = otherCurrencies.length === 0 ? markerCurrency : marker;
      return {
        errorMessage: t`That amount is in ${typedCurrency}. Enter it in ${currencyCode} instead.`,
      };
    }
    numberText = numberText.replace(pattern, '').trim();
  }
  return parseNumber(numberText.replace(WHOLE_AMOUNT_SUFFIX, ''), format);
}

/** Returns the text with which a field starts editing `amount`. */
export function formatAmountInput(amount: string | null | undefined, format: MoneyFormat): string {
  if (!amount?.includes('.')) return amount ?? '';
  return amount.replace(/\.?0*$/, '').replace('.', format.decimalSeparator);
}

/**
 * Accepts empty text. The validated value is an amount. Unedited text yields `savedAmount` as it
 * is, even with more decimal places than its currency, which release 0.1.0 allowed.
 */
export function buildAmountSchema(
  format: MoneyFormat,
  savedAmount?: string | null,
): StringSchema<string> {
  function parseFieldText(text: string): ParsedAmount {
    if (text.trim() === '') return { amount: '' };
    const isUnedited = savedAmount && text === formatAmountInput(savedAmount, format);
    return isUnedited ? { amount: savedAmount } : parseAmount(text, format);
  }

  return string()
    .defined()
    .transform((text: string) => parseFieldText(text).amount ?? text)
    .test('amount', (_amount, context) => {
      const { errorMessage } = parseFieldText(context.originalValue);
      return !errorMessage || context.createError({ message: errorMessage });
    });
}
