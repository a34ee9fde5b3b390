import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { AppText, ErrorText, SectionLabel } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { buildDiscardUnsentDialog, useConfirm } from '@/components/dialog';
import { SpacedRow, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useCopyText } from '@/hooks/use-copy-text';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { describeErrorCode } from '@/services/api/error-messages';
import { getEntryText, listTextFields, type OutboxEntry } from '@/services/outbox/outbox-entry';

import { FailedEntryEditor } from './failed-entry-editor';

const TARGET_NOUNS: Record<OutboxEntry['target'], string> = {
  anniversaries: 'anniversary',
  answerComments: 'reply',
  answerReactions: 'reaction',
  answers: 'answer',
  checkIns: 'check-in',
  contributions: 'contribution',
  couple: 'start date',
  customQuestions: 'question',
  fund: 'goal',
  gratitudes: 'gratitude note',
  memories: 'memory',
  plans: 'plan',
  reflections: 'reflection',
  songs: 'song',
  visionCards: 'vision card',
  wishItems: 'wish',
};

const OPERATION_PREFIXES: Record<OutboxEntry['operation'], string> = {
  create: 'New',
  update: 'Edited',
  delete: 'Deleted',
  reminder: 'Reminder about your',
  seen: 'Opened',
};

export function FailedEntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const navigation = useNavigation();
  const { outbox } = useCoupleSession();
  const copyText = useCopyText();
  const confirmAction = useConfirm();
  const [isEditing, setIsEditing] = useState(false);
  const text = getEntryText(entry);
  // Only a memory's own editor can change its photos and dates.
  const isMemory = entry.target === 'memories';

  async function discardEntry(): Promise<void> {
    if (await confirmAction(buildDiscardUnsentDialog(t`Discard this change?`)))
      await outbox.discardEntry(entry);
  }

  return (
    <Card>
      <SpacedRow>
        <SectionLabel>
          {OPERATION_PREFIXES[entry.operation]} {TARGET_NOUNS[entry.target]}
        </SectionLabel>
        <Badge label="Couldn't sync" tone="danger" />
      </SpacedRow>
      {text !== '' && <AppText selectable>{text}</AppText>}
      <ErrorText message={describeErrorCode(entry.errorCode)} />
      <WrappingRow $gap="sm">
        <PillButton label="Retry" isFilled onPress={() => outbox.retryEntry(entry.id)} />
        {isMemory && (
          <PillButton
            label="Open"
            onPress={() => navigation.navigate('Memory', { memoryId: entry.recordId })}
          />
        )}
        {!isMemory && listTextFields(entry.fields).length > 0 && (
          <PillButton label="Edit" onPress={() => setIsEditing(true)} />
        )}
        {text !== '' && <PillButton label="Copy" onPress={() => copyText(text)} />}
        <PillButton label="Discard" color="danger" onPress={discardEntry} />
      </WrappingRow>
      {isEditing && <FailedEntryEditor entry={entry} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
