import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Divider } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import type { Goal } from '@/hooks/use-goals';

import { CardActions } from '../card-parts';
import { GoalCard } from './goal-card';
import type { GoalEditors } from './use-goal-editors';

/** One of several open goals. Its contributions are on its own screen. */
export function GoalSummary({ goal, editors }: { goal: Goal; editors: GoalEditors }): ReactElement {
  const navigation = useNavigation();
  const { fund, contributions } = goal;
  const { goalName } = fund;
  const contributionCount = contributions.length;
  return (
    <GoalCard {...{ goal, editors }}>
      <Divider />
      <CardActions>
        <PillButton
          isFilled
          icon="add"
          label={t({ message: 'Add', context: 'money to a goal' })}
          aria-label={t`Add a contribution to ${goalName}`}
          onPress={() => editors.openContribution(fund)}
        />
        {contributionCount > 0 && (
          <PillButton
            icon="list"
            color="primary"
            label={plural(contributionCount, { one: '# contribution', other: '# contributions' })}
            onPress={() => navigation.navigate('Goal', { fundId: fund.id })}
          />
        )}
      </CardActions>
    </GoalCard>
  );
}
