import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { useDraft } from '@/hooks/use-draft';

import { getDraftKey } from './question-drafts';
import { UnsentTextCard } from '@/components/unsent-text-card';

/** The draft, if there is one, of an answer to a custom question that has been deleted. */
export function OrphanedDraft({ questionKey }: { questionKey: string }): ReactElement | null {
  const [draft, setDraft] = useDraft(getDraftKey('answer', questionKey));
  if (draft.trim() === '') return null;
  return (
    <UnsentTextCard
      reason={t`You wrote this for a question that is no longer here.`}
      text={draft}
      onDiscard={() => setDraft('')}
    />
  );
}
