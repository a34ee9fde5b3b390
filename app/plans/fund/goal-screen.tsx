import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { RecordScreen } from '@/components/record-screen';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { useGoals } from '@/hooks/use-goals';

import { GoalDetail } from './goal-detail';
import { useGoalEditors } from './use-goal-editors';

export function GoalScreen({ navigation, route }: ScreenProps<'Goal'>): ReactElement {
  const { goals, isLoading } = useGoals();
  const editors = useGoalEditors(navigation.goBack);
  const goal = goals.find(({ fund }) => fund.id === route.params.fundId);
  useMarkViewed('contributions', goal?.contributions ?? []);
  return (
    <>
      <RecordScreen
        title={t`Goal`}
        isLoading={isLoading}
        rightAction={
          goal && !goal.fund.isFinished
            ? {
                icon: 'add',
                label: t`Add a contribution`,
                isFilled: true,
                onPress: () => editors.openContribution(goal.fund),
              }
            : undefined
        }
      >
        {goal && <GoalDetail {...{ goal, editors }} />}
      </RecordScreen>
      {editors.sheet}
    </>
  );
}
