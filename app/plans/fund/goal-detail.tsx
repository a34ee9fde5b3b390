import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/app-text';
import { Button } from '@/components/button';
import { SwipeList } from '@/components/swipe-list';
import { useUser } from '@/hooks/use-account';
import type { Goal } from '@/hooks/use-goals';

import { CONTRIBUTION_MESSAGES } from '../record-messages';
import { ContributionRow } from './contribution-row';
import { GoalCard } from './goal-card';
import type { GoalEditors } from './use-goal-editors';

interface GoalDetailProps {
  goal: Goal;
  editors: GoalEditors;
  footer?: ReactElement;
}

/** One goal above the list of its contributions. */
export function GoalDetail({ goal, editors, footer }: GoalDetailProps): ReactElement {
  const { fund, contributions } = goal;
  const userId = useUser().id;
  const isEmpty = contributions.length === 0;
  return (
    <SwipeList
      collection="contributions"
      messages={CONTRIBUTION_MESSAGES}
      items={contributions}
      hasRowGaps={false}
      header={
        <>
          <GoalCard {...{ goal, editors }} />
          {!isEmpty && <SectionLabel>{t`Contributions`}</SectionLabel>}
          {isEmpty && !fund.isFinished && (
            <Button
              label={t`Add the first contribution`}
              icon="leaf-outline"
              variant="tinted"
              onPress={() => editors.openContribution(fund)}
            />
          )}
        </>
      }
      footer={footer}
      canDelete={(contribution) => contribution.userId === userId}
      renderItem={(contribution, index) => (
        <ContributionRow
          {...{ fund, contribution }}
          isFirst={index === 0}
          isLast={index === contributions.length - 1}
          onEdit={editors.openContribution}
        />
      )}
    />
  );
}
