import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { formatMoney } from '@/utils/money';

/** A longer amount is set smaller, to leave room for the row's title. */
const MAX_BODY_SIZE_LENGTH = 10;

/** The amount at the end of a row. It never breaks inside the number. */
export function AmountText({
  amount,
  currency,
}: {
  amount: string | null;
  currency: string | null;
}): ReactElement | null {
  const format = useMoneyFormat(currency);
  if (!amount) return null;
  const amountText = formatMoney(amount, format);
  return (
    <AppText
      variant={amountText.length > MAX_BODY_SIZE_LENGTH ? 'label' : 'bodyStrong'}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ maxWidth: '58%' }}
    >
      {amountText}
    </AppText>
  );
}
