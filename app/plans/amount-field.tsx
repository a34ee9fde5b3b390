import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';

import { Caption } from '@/components/app-text';
import { type FormFieldProps, FormTextField } from '@/components/fields/text-field';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { parseAmount } from '@/utils/amount-input';
import { formatMoneyWithDecimals, type MoneyFormat, NO_CURRENCY } from '@/utils/money';

import { FormCurrencyButton } from './currency-button';

interface AmountFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  label: string;
  placeholder?: string;
}

/** An amount in the currency of `format`. It shows how the text is read, before it is saved. */
export function FormAmountField<Values extends FieldValues, Output>({
  format,
  currencyControl,
  ...fieldProps
}: AmountFieldProps<Values, Output> & {
  format: MoneyFormat;
  /** Replaces the currency's code. */
  currencyControl?: ReactElement;
}): ReactElement {
  const text = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const { amount } = parseAmount(text, format);
  const formattedAmount = amount && formatMoneyWithDecimals(amount, format);
  const currencyCode = format.currency !== NO_CURRENCY && <Caption>{format.currency}</Caption>;
  return (
    <FormTextField
      {...fieldProps}
      inputMode="decimal"
      autoCorrect={false}
      hint={formattedAmount && t`Saves as ${formattedAmount}`}
      trailing={currencyControl ?? currencyCode}
    />
  );
}

/** An amount with its currency, the form's field `currencyFieldName`, chosen beside it. */
export function FormMoneyField<Values extends FieldValues, Output>({
  currencyFieldName,
  ...fieldProps
}: AmountFieldProps<Values, Output> & { currencyFieldName: FieldPath<Values> }): ReactElement {
  const currencyProps = { control: fieldProps.control, name: currencyFieldName };
  const format = useMoneyFormat(useWatch(currencyProps));
  return (
    <FormAmountField
      {...fieldProps}
      format={format}
      currencyControl={<FormCurrencyButton {...currencyProps} />}
    />
  );
}
