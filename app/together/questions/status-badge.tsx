import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { NewReplyBadge } from '@/components/responses/reply-count';
import { SyncBadge } from '@/components/sync-badge';
import { usePeople } from '@/hooks/use-couple';
import { useFirstUnseenReplyId } from '@/hooks/use-responses';
import { useUnseenIds } from '@/hooks/use-unseen';

import { useHasDraft } from './question-drafts';
import { hasUnseenReveal, listAnswerIds, type QuestionRound } from './question-rounds';

function MutedStatus({ label }: { label: string }): ReactElement {
  return (
    <AppText variant="label" color="textMuted" numberOfLines={1} style={{ maxWidth: '55%' }}>
      {label}
    </AppText>
  );
}

export function StatusBadge({
  round,
  hidesRevealed,
}: {
  round: QuestionRound;
  /** For a row that shows the answers themselves. */
  hidesRevealed?: boolean;
}): ReactElement | null {
  const partnerName = usePeople().partner.displayName;
  const hasDraft = useHasDraft(round);
  const unseenIds = useUnseenIds('answers');
  const unseenReplyId = useFirstUnseenReplyId(listAnswerIds(round));
  const syncStatus = round.ownAnswer?.syncStatus ?? round.customQuestion?.syncStatus;

  if (hasUnseenReveal(round, unseenIds))
    return <Badge label={t`New answer`} tone="accent" icon="sparkles" />;
  if (syncStatus) return <SyncBadge status={syncStatus} />;
  if (unseenReplyId) return <NewReplyBadge />;
  if (hasDraft) return <Badge label={t`Draft`} tone="warning" icon="pencil" />;
  switch (round.status) {
    case 'open':
      return <MutedStatus label={t`No answers yet`} />;
    case 'yourTurn':
      return <Badge label={t`Your turn`} tone="accent" />;
    case 'waiting':
      return <MutedStatus label={t`Waiting for ${partnerName}`} />;
    case 'revealPending':
      return <SyncBadge status="pending" />;
    case 'revealed':
      if (hidesRevealed) return null;
      return (
        <Badge
          label={t({ message: 'Revealed', comment: 'Both answers to a question are visible' })}
        />
      );
  }
}
