import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { UnsentDraftCard } from '@/components/unsent-text-card';
import type { ResponseTarget } from '@/hooks/use-responses';

import { getReplyDraftKey } from './reply-composer';

/** The draft, if there is one, of a reply to a record that has been deleted. */
export function OrphanedReply({ target }: { target: ResponseTarget }): ReactElement {
  return (
    <UnsentDraftCard
      draftKey={getReplyDraftKey(target)}
      reason={t`You wrote this reply to something that is no longer here.`}
    />
  );
}
