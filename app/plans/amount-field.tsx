import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import { Caption } from '@/components/app-text';
import { type FormFieldProps, FormTextField } from '@/components/fields/text-field';
import { parseAmount } from '@/utils/amount-input';
import { formatMoneyWithDecimals, type MoneyFormat } from '@/utils/money';

interface AmountFieldProps {
  label: string;
  format: MoneyFormat;
  placeholder?: string;
}

/** Shows how the typed amount is read, before it is saved. */
export function FormAmountField<Values extends FieldValues, Output>({
  format,
  ...fieldProps
}: FormFieldProps<Values, Output> & AmountFieldProps): ReactElement {
  const text = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const { amount } = parseAmount(text, format);
  const formattedAmount = amount && formatMoneyWithDecimals(amount, format);
  return (
    <FormTextField
      {...fieldProps}
      inputMode="decimal"
      autoCorrect={false}
      hint={formattedAmount && t`Saves as ${formattedAmount}`}
      trailing={<Caption>{format.currency}</Caption>}
    />
  );
}
