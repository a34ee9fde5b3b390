import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { UnsentDraftCard } from '@/components/unsent-text-card';

import { UnsentPhotoCard } from './answering/unsent-photo-card';
import { getDraftKey } from './question-drafts';

/** The draft, if there is one, of an answer to a custom question that has been deleted. */
export function OrphanedDraft({ questionKey }: { questionKey: string }): ReactElement {
  return (
    <>
      <UnsentDraftCard
        draftKey={getDraftKey('answer', questionKey)}
        reason={t`You wrote this for a question that is no longer here.`}
      />
      <UnsentPhotoCard
        questionKey={questionKey}
        reason={t`You chose this for a question that is no longer here.`}
      />
    </>
  );
}
