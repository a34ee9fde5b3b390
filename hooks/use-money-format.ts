import { useLocales } from 'expo-localization';
import memoize from 'lodash/memoize';
import { useMemo } from 'react';

import { type MoneyFormat, NO_CURRENCY } from '@/utils/money';

import { useRecords } from './use-records';
import { useFormatLocale } from './use-services';

/** For a phone whose region has no currency. */
const FALLBACK_CURRENCY = 'USD';

const getDecimalSeparator = memoize((locale: string): MoneyFormat['decimalSeparator'] =>
  new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.',
);

/** Returns how the app's locale writes amounts in `currency`. Without one, they are bare numbers. */
export function useMoneyFormat(currency: string | null | undefined): MoneyFormat {
  const locale = useFormatLocale();
  return useMemo(
    () => ({
      currency: currency ?? NO_CURRENCY,
      locale,
      decimalSeparator: getDecimalSeparator(locale),
    }),
    [currency, locale],
  );
}

/** Returns the format of the amounts in a record of any kind. A contribution has its fund's currency. */
export function useRecordMoneyFormat(record: { currency?: string; fundId?: string }): MoneyFormat {
  const fund = useRecords('funds').records.find(({ id }) => id === record.fundId);
  return useMoneyFormat(fund?.currency ?? record.currency);
}

export function usePhoneCurrency(): string {
  return useLocales()[0].currencyCode ?? FALLBACK_CURRENCY;
}
