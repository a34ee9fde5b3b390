import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue } from 'react';

import { SectionLabel } from '@/components/app-text';
import { ListRow, RowGroup } from '@/components/list-row';
import { useUser } from '@/hooks/use-account';
import type { Goal } from '@/hooks/use-goals';
import { useMoneyFormat } from '@/hooks/use-money-format';
import { formatDate } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

function EarlierGoalRow({ goal: { fund, total } }: { goal: Goal }): ReactElement {
  const navigation = useNavigation();
  const { timeZone } = useUser();
  const totalAmount = formatMoney(total, useMoneyFormat(fund.currency));
  // `finishedAt` is null until the server has the change.
  const month = fund.finishedAt && formatDate(getLocalDate(fund.finishedAt, timeZone), 'monthYear');
  return (
    <ListRow
      icon="checkmark-done"
      title={fund.goalName}
      subtitle={month ? t`${totalAmount} · finished in ${month}` : totalAmount}
      onPress={() => navigation.navigate('Goal', { fundId: fund.id })}
    />
  );
}

export function EarlierGoals({ goals }: { goals: Goal[] }): ReactElement | null {
  // These rows are not virtualized, so they render after the open goals are on screen.
  const isDeferred = useDeferredValue(false, true);
  if (isDeferred || goals.length === 0) return null;
  return (
    <>
      <SectionLabel>{t`Earlier goals`}</SectionLabel>
      <RowGroup>
        {goals.map((goal) => (
          <EarlierGoalRow key={goal.fund.id} goal={goal} />
        ))}
      </RowGroup>
    </>
  );
}
