import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { WrappingRow } from '@/components/layout';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { formatMoney } from '@/utils/money';

const Container = styled(WrappingRow)`
  flex: 1;
`;

const Description = styled.View`
  flex: 1 1 60%;
`;

interface AmountRowProps {
  amount: string | null;
  currency: string | null;
  children: ReactNode;
}

/** Fills the rest of a row with `children` and an amount. A wide amount moves below `children`. */
export function AmountRow({ amount, currency, children }: AmountRowProps): ReactElement {
  const format = useMoneyFormat(currency);
  return (
    <Container>
      <Description>{children}</Description>
      {amount ? (
        <AppText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(amount, format)}
        </AppText>
      ) : null}
    </Container>
  );
}
