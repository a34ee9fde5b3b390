import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type Option, OptionSheet } from '@/components/fields/option-sheet';
import { SelectField } from '@/components/fields/select-field';
import type { FormFieldProps } from '@/components/fields/text-field';
import CURRENCY_NAMES from '@/constants/currency-names.json';

/** The names come from Unicode CLDR. They are bundled because Hermes has no Intl.DisplayNames. */
const CURRENCY_OPTIONS: Option[] = Object.entries(CURRENCY_NAMES)
  .map(([currency, currencyName]) => ({ id: currency, title: currencyName, subtitle: currency }))
  .sort((first, second) => (first.title < second.title ? -1 : 1));

export function FormCurrencyField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { value, onChange } = useController(props).field;
  const [isOpen, setIsOpen] = useState(false);

  function selectCurrency(currency: string): void {
    onChange(currency);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={t`Currency`}
        hint={t`Wishlist prices use it too.`}
        icon="cash-outline"
        valueText={CURRENCY_OPTIONS.find(({ id }) => id === value)?.title ?? value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t`Currency`}
          searchPlaceholder={t`Search currencies`}
          options={CURRENCY_OPTIONS}
          selectedId={value}
          onSelect={selectCurrency}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
