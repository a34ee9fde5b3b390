import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { AppText, ErrorText, SectionLabel } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { buildDiscardUnsentDialog, useConfirm } from '@/components/dialog';
import { SpacedRow, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useCopyText } from '@/components/use-copy-text';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { describeErrorCode } from '@/services/api/error-messages';
import { getEntryText, listTextFields, type OutboxEntry } from '@/services/outbox/outbox-entry';

import { getEntryTitle } from './entry-titles';
import { FailedEntryEditor } from './failed-entry-editor';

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
        <SectionLabel>{getEntryTitle(entry)}</SectionLabel>
        <Badge label={t`Couldn't sync`} tone="danger" />
      </SpacedRow>
      {text !== '' && <AppText selectable>{text}</AppText>}
      <ErrorText message={describeErrorCode(entry.errorCode)} />
      <WrappingRow $gap="sm">
        <PillButton label={t`Retry`} isFilled onPress={() => outbox.retryEntry(entry.id)} />
        {isMemory && (
          <PillButton
            label={t`Open`}
            onPress={() => navigation.navigate('Memory', { memoryId: entry.recordId })}
          />
        )}
        {!isMemory && listTextFields(entry).length > 0 && (
          <PillButton label={t`Edit`} onPress={() => setIsEditing(true)} />
        )}
        {text !== '' && <PillButton label={t`Copy`} onPress={() => copyText(text)} />}
        <PillButton label={t`Discard`} color="danger" onPress={discardEntry} />
      </WrappingRow>
      {isEditing && <FailedEntryEditor entry={entry} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
