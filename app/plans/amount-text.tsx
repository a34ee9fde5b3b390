import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { formatMoney } from '@/utils/money';

/** The amount at the end of a row. */
export function AmountText({
  amount,
  currency,
}: {
  amount: string | null;
  currency: string | null;
}): ReactElement | null {
  const format = useMoneyFormat(currency);
  if (!amount) return null;
  return (
    <AppText variant="bodyStrong" style={{ maxWidth: '45%' }}>
      {formatMoney(amount, format)}
    </AppText>
  );
}
