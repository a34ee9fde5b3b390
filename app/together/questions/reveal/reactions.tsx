import { i18n } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Badge } from '@/components/badge';
import { WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { SyncBadge } from '@/components/sync-badge';
import { useTapBlocker } from '@/components/tap-blocker';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useRecordWriter } from '@/hooks/use-records';
import { useResponses } from '@/hooks/use-responses';
import { useAdapters } from '@/hooks/use-services';
import type { LocalRecord } from '@/services/outbox/pending-records';

type Reaction = LocalRecord<'reactions'>;

const REACTION_OPTIONS = [
  {
    kind: 'love',
    icon: 'heart',
    label: msg({ message: 'Loved', context: 'reaction to an answer' }),
    describeReaction: (partnerName: string): string => t`${partnerName} loved this`,
  },
  {
    kind: 'laugh',
    icon: 'happy',
    label: msg({ message: 'Laughed', context: 'reaction to an answer' }),
    describeReaction: (partnerName: string): string => t`${partnerName} laughed`,
  },
  {
    kind: 'wow',
    icon: 'sparkles',
    label: msg({ message: 'Amazed', context: 'reaction to an answer' }),
    describeReaction: (partnerName: string): string => t`${partnerName} was amazed`,
  },
] as const;

function useReaction(answerId: string): Reaction | undefined {
  return useResponses('reactions', { targetCollection: 'answers', targetId: answerId }).at(-1);
}

/** Sets, changes or removes the viewer's one reaction to the partner's answer. */
export function ReactionPicker({ answerId }: { answerId: string }): ReactElement {
  const { haptics } = useAdapters();
  const blockTaps = useTapBlocker();
  const showToast = useToast();
  const reaction = useReaction(answerId);
  const { createRecord, updateRecord, deleteRecord } = useRecordWriter('reactions');
  const toggleAction = useAsyncAction(async (kind: Reaction['kind']) => {
    blockTaps();
    haptics.playHaptic('light');
    if (!reaction) await createRecord({ targetCollection: 'answers', targetId: answerId, kind });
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
            color={isSelected ? 'accent' : 'text'}
            onPress={() => toggleAction.runAction(kind)}
          />
        );
      })}
      <SyncBadge status={reaction?.syncStatus} />
    </WrappingRow>
  );
}

/** The partner's reaction to the viewer's answer. */
export function ReceivedReaction({ answerId }: { answerId: string }): ReactElement | null {
  const { partner } = usePeople();
  const reaction = useReaction(answerId);
  if (!reaction) return null;
  const partnerName = partner.displayName;
  // A newer server can send a kind that this release does not know.
  const option = REACTION_OPTIONS.find(({ kind }) => kind === reaction.kind);
  const label = option?.describeReaction(partnerName) ?? t`${partnerName} reacted`;
  return <Badge icon={option?.icon} tone="accent" label={label} />;
}
