import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/app-text';
import { PillButton } from '@/components/pill-button';
import { SyncBadge } from '@/components/sync-badge';
import type { Answer } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';

import { AnswerEditor } from './answer-editor';
import { UnappliedChanges } from './unapplied-changes';
import { WaitingCard } from './waiting-card';
import { AnswerCard } from '../answer-card';

/** The viewer's answer while the partner has none, when it can still change. */
export function WaitingAnswer({ ownAnswer }: { ownAnswer: Answer }): ReactElement {
  const { viewer, partner } = usePeople();
  const partnerName = partner.displayName;
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = (): void => setIsEditing(true);

  return (
    <>
      <AnswerCard
        author={viewer}
        caption={t`You can edit until ${partnerName} answers`}
        trailing={
          !isEditing && (
            <PillButton label={t`Edit`} icon="pencil" color="primary" onPress={startEditing} />
          )
        }
      >
        {isEditing ? (
          <AnswerEditor answer={ownAnswer} onClose={() => setIsEditing(false)} />
        ) : (
          <AppText selectable>{ownAnswer.text}</AppText>
        )}
        <SyncBadge status={ownAnswer.syncStatus} />
      </AnswerCard>
      {!isEditing && <UnappliedChanges ownAnswer={ownAnswer} onResumeEditing={startEditing} />}
      <WaitingCard ownAnswer={ownAnswer} />
    </>
  );
}
