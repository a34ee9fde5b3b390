import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo } from 'react';

import { SectionLabel } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { ScrollBody } from '@/components/scrolling';
import { SwipeList } from '@/components/swipe-list';
import { useUser } from '@/hooks/use-account';
import { useEditor } from '@/hooks/use-editor';
import { type FundGoal, useFund, useMoneyFormat } from '@/hooks/use-fund';
import { useRecords } from '@/hooks/use-records';
import { sumAmounts } from '@/utils/money';

import { CONTRIBUTION_MESSAGES } from '../record-messages';
import { type SegmentProps, SegmentScreen } from '../segment-screen';
import { ContributionEditor } from './contribution-editor';
import { type Contribution, ContributionRow } from './contribution-row';
import { GoalCard } from './goal-card';
import { GoalEditor } from './goal-editor';

export function FundSegment({ segmentControl }: SegmentProps): ReactElement {
  const userId = useUser().id;
  const fund = useFund();
  const format = useMoneyFormat();
  const { records: contributions, isLoading } = useRecords('contributions');
  const total = useMemo(
    () => sumAmounts(contributions.map(({ amount }) => amount)),
    [contributions],
  );
  const goalEditor = useEditor<FundGoal>();
  const contributionEditor = useEditor<Contribution>();
  const addAction = fund
    ? { label: t`Add a contribution`, onPress: contributionEditor.addRecord }
    : { label: t`Add a goal`, onPress: goalEditor.addRecord };
  const listHeader = fund && (
    <>
      <GoalCard {...{ fund, total, format }} onEdit={() => goalEditor.editRecord(fund)} />
      {contributions.length > 0 && <SectionLabel>{t`Contributions`}</SectionLabel>}
    </>
  );

  return (
    <SegmentScreen {...{ segmentControl, addAction }} subtitle={t`Tracks savings. No money moves.`}>
      {fund ? (
        <SwipeList
          collection="contributions"
          messages={CONTRIBUTION_MESSAGES}
          items={contributions}
          isLoading={isLoading}
          hasRowGaps={false}
          header={isLoading ? undefined : listHeader}
          canDelete={(contribution) => contribution.userId === userId}
          renderItem={(contribution, index) => (
            <ContributionRow
              {...{ contribution, format }}
              isFirst={index === 0}
              isLast={index === contributions.length - 1}
              onEdit={contributionEditor.editRecord}
            />
          )}
          emptyState={
            <EmptyState
              icon="leaf-outline"
              message={t`Note down what you've put aside so far.`}
              action={{ label: t`Add the first contribution`, onPress: addAction.onPress }}
            />
          }
        />
      ) : (
        <ScrollBody>
          <EmptyState
            icon="wallet-outline"
            message={t`What would you like to save for together?`}
            action={{ label: t`Set a goal`, onPress: goalEditor.addRecord }}
          />
        </ScrollBody>
      )}
      {goalEditor.editorProps && <GoalEditor {...goalEditor.editorProps} />}
      {contributionEditor.editorProps && <ContributionEditor {...contributionEditor.editorProps} />}
    </SegmentScreen>
  );
}
