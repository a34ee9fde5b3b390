import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Badge } from '@/components/badge';
import { WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { SyncBadge } from '@/components/sync-badge';
import { useToast } from '@/components/toast';
import { useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useRecordWriter } from '@/hooks/use-records';
import { type Reaction, type ResponseTarget, useResponses } from '@/hooks/use-responses';
import { useAdapters } from '@/hooks/use-services';

import { findReactionOption, REACTION_OPTIONS } from './reaction-options';

function ReactionPicker({
  target,
  reaction,
}: {
  target: ResponseTarget;
  reaction: Reaction | undefined;
}): ReactElement {
  const { haptics } = useAdapters();
  const showToast = useToast();
  const { createRecord, updateRecord, deleteRecord } = useRecordWriter('reactions');
  const toggleAction = useAsyncAction(async (kind: Reaction['kind']) => {
    haptics.playHaptic('light');
    if (!reaction) await createRecord({ ...target, kind });
    else if (reaction.kind === kind) await deleteRecord(reaction.id);
    else await updateRecord(reaction, { kind });
  }, showToast);

  return (
    <WrappingRow $gap="sm">
      {REACTION_OPTIONS.map(({ kind, icon, label }) => {
        const isSelected = reaction?.kind === kind;
        return (
          <PillButton
            key={kind}
            role="checkbox"
            aria-label={i18n._(label)}
            aria-checked={isSelected}
            label={isSelected ? i18n._(label) : undefined}
            icon={isSelected ? icon : `${icon}-outline`}
            color="accent"
            fillColor="accent"
            isFilled={isSelected}
            onPress={() => toggleAction.runAction(kind)}
          />
        );
      })}
      <SyncBadge status={reaction?.syncStatus} />
    </WrappingRow>
  );
}

function ReceivedReaction({ reaction }: { reaction: Reaction }): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const option = findReactionOption(reaction.kind);
  const label = option?.describeReaction(partnerName) ?? t`${partnerName} reacted`;
  return <Badge icon={option?.icon} tone="accent" label={label} />;
}

interface ReactionsProps {
  target: ResponseTarget;
  /** The author of `target`. Only the other partner can react to it. */
  authorId: string;
}

/** Sets the viewer's reaction to the partner's record, or shows the partner's to the viewer's. */
export function Reactions({ target, authorId }: ReactionsProps): ReactElement | null {
  const isViewerAuthor = useUser().id === authorId;
  const reaction = useResponses('reactions', target).at(-1);
  if (!isViewerAuthor) return <ReactionPicker target={target} reaction={reaction} />;
  return reaction ? <ReceivedReaction reaction={reaction} /> : null;
}
