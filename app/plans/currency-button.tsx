import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { type Option, OptionSheet } from '@/components/fields/option-sheet';
import type { FormFieldProps } from '@/components/fields/text-field';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { getSize, getSpacing } from '@/constants/theme';
import { getDisplayNames } from '@/utils/display-names';
import { NO_CURRENCY } from '@/utils/money';

function buildCurrencyOptions(): Option[] {
  return Object.entries(getDisplayNames().currencies).map(([currency, currencyName]) => ({
    id: currency,
    title: currencyName,
    subtitle: currency,
  }));
}

const TouchTarget = styled(Touchable)`
  min-height: ${getSize('touchTarget')};
  padding-left: ${getSpacing('md')};
  flex-direction: row;
  align-items: center;
  gap: ${getSpacing('xs')};
`;

/** Chooses a currency, at the end of an amount field. */
export function FormCurrencyButton<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { value, onChange } = useController(props).field;
  const [isOpen, setIsOpen] = useState(false);
  const hasCurrency = value !== NO_CURRENCY;
  const currencyName = getDisplayNames().currencies[value] ?? value;

  function openOptions(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectCurrency(currency: string): void {
    onChange(currency);
    setIsOpen(false);
  }

  return (
    <>
      <TouchTarget
        aria-label={hasCurrency ? t`Currency: ${currencyName}` : t`Currency`}
        onPress={openOptions}
      >
        <AppText variant="label" color="primary">
          {hasCurrency ? value : t`Currency`}
        </AppText>
        <Icon name="chevron-down" size={16} color="primary" />
      </TouchTarget>
      {isOpen && (
        <OptionSheet
          title={t`Currency`}
          searchPlaceholder={t`Search currencies`}
          options={buildCurrencyOptions()}
          selectedId={value}
          onSelect={selectCurrency}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
