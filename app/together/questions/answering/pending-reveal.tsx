import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { SyncBadge } from '@/components/sync-badge';
import type { Answer } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';
import { useIsOnline } from '@/hooks/use-services';

import { HiddenAnswerCard } from './hidden-answer-card';
import { UnappliedChanges } from './unapplied-changes';
import { AnswerCard } from '../answer-card';

/** Both have answered, and the server has not yet sent the partner's text. */
export function PendingReveal({
  ownAnswer,
  partnerAnswer,
}: {
  ownAnswer: Answer;
  partnerAnswer: Answer;
}): ReactElement {
  const { viewer } = usePeople();
  const isOnline = useIsOnline();
  return (
    <>
      <HiddenAnswerCard
        caption={isOnline ? t`Opens as soon as yours arrives` : t`Opens when you're back online`}
      />
      <AnswerCard author={viewer}>
        <AppText selectable>{ownAnswer.text}</AppText>
        <SyncBadge status={ownAnswer.syncStatus} />
      </AnswerCard>
      <UnappliedChanges ownAnswer={ownAnswer} partnerAnswer={partnerAnswer} />
    </>
  );
}
