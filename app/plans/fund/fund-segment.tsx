import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Button } from '@/components/button';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { Column } from '@/components/layout';
import { ScrollBody } from '@/components/scrolling';
import { Starters } from '@/components/starters';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { getSpacing } from '@/constants/theme';
import { useGoals } from '@/hooks/use-goals';
import { useRecords } from '@/hooks/use-records';

import { type SegmentProps, SegmentScreen } from '../segment-screen';
import { EarlierGoals } from './earlier-goals';
import { GoalDetail } from './goal-detail';
import { GoalSummary } from './goal-summary';
import { type GoalEditors, useGoalEditors } from './use-goal-editors';

const Footer = styled(Column)`
  padding-top: ${getSpacing('md')};
`;

function NoGoalState({ editors }: { editors: GoalEditors }): ReactElement {
  return (
    <EmptyState
      icon="wallet-outline"
      message={t`What would you like to save for together?`}
      action={{ label: t`Set a goal`, onPress: () => editors.addGoal() }}
    >
      <Starters
        starters={[
          { title: t`Next visit`, icon: 'airplane-outline' },
          { title: t`A place of our own`, icon: 'home-outline' },
        ]}
        onSelect={({ title }) => editors.addGoal(title)}
      />
    </EmptyState>
  );
}

export function FundSegment({ segmentControl }: SegmentProps): ReactElement {
  const { goals, isLoading } = useGoals();
  useMarkViewed('contributions', useRecords('contributions').records);
  const editors = useGoalEditors();
  const openGoals = goals.filter(({ fund }) => !fund.isFinished);
  const onlyGoal = openGoals.length === 1 ? openGoals[0] : undefined;
  const addAction = onlyGoal
    ? { label: t`Add a contribution`, onPress: () => editors.openContribution(onlyGoal.fund) }
    : { label: t`Add a goal`, onPress: () => editors.addGoal() };

  function renderGoals(): ReactElement {
    if (isLoading) return <LoadingState />;
    const earlierGoals = <EarlierGoals goals={goals.filter(({ fund }) => fund.isFinished)} />;
    if (onlyGoal) {
      const footer = (
        <Footer>
          {earlierGoals}
          <Button label={t`Add another goal`} variant="text" onPress={() => editors.addGoal()} />
        </Footer>
      );
      return <GoalDetail key={onlyGoal.fund.id} goal={onlyGoal} {...{ editors, footer }} />;
    }
    return (
      <ScrollBody>
        {openGoals.length === 0 && <NoGoalState editors={editors} />}
        {openGoals.map((goal) => (
          <GoalSummary key={goal.fund.id} {...{ goal, editors }} />
        ))}
        {earlierGoals}
      </ScrollBody>
    );
  }

  return (
    <SegmentScreen {...{ segmentControl, addAction }} subtitle={t`No money moves here.`}>
      {renderGoals()}
      {editors.sheet}
    </SegmentScreen>
  );
}
