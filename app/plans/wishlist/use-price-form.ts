import { t } from '@lingui/core/macro';
import { string, type StringSchema } from 'yup';

import { useMoneyFormat, usePhoneCurrency } from '@/hooks/use-money-format';
import { buildAmountSchema, formatAmountInput } from '@/utils/amount-input';
import { NO_CURRENCY } from '@/utils/money';

export interface PriceValues {
  price: string;
  currency: string;
}

interface PriceFields {
  price: string | null;
  currency: string | null;
}

interface PriceForm {
  defaultValues: PriceValues;
  /** Returns the schemas that validate a price in the `currency` that the form holds. */
  buildSchemas: (currency: string) => Record<keyof PriceValues, StringSchema<string>>;
  buildFields: (values: PriceValues) => PriceFields;
}

/** The optional price of a wish or a gift idea. A saved price without a currency may stay so. */
export function usePriceForm(record: PriceFields | undefined): PriceForm {
  const phoneCurrency = usePhoneCurrency();
  const format = useMoneyFormat(record?.price ? record.currency : phoneCurrency);
  return {
    defaultValues: { price: formatAmountInput(record?.price, format), currency: format.currency },
    buildSchemas(currency) {
      const savedPrice = currency === format.currency ? record?.price : undefined;
      return {
        price: buildAmountSchema({ ...format, currency }, savedPrice).test(
          'currency',
          t`Choose a currency for this price.`,
          (price) => currency !== NO_CURRENCY || price === '' || price === savedPrice,
        ),
        currency: string().required(),
      };
    },
    buildFields({ price, currency }) {
      if (!price) return { price: null, currency: null };
      return { price, currency: record && currency === NO_CURRENCY ? record.currency : currency };
    },
  };
}
