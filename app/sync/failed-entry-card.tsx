import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { AppText, ErrorText, SectionLabel } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { SpacedRow, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useCopyText } from '@/components/use-copy-text';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useCachedItems } from '@/hooks/use-records';
import { describeErrorCode } from '@/services/api/error-messages';
import type { ErrorCode } from '@/services/api/types';
import {
  type Fields,
  getEntryText,
  listTextFields,
  type OutboxEntry,
} from '@/services/outbox/outbox-entry';
import { buildCopyMutation } from '@/services/outbox/record-copy';
import { getDefinition, isSingleton } from '@/services/sync/collections';

import { getEntryTitle } from './entry-titles';
import { FailedEntryEditor } from './failed-entry-editor';
import { useEntryActions } from './use-entry-actions';

/** After these, neither a retry nor another text succeeds. */
const FINAL_ERROR_CODES: (ErrorCode | null)[] = [
  'already_answered',
  'answer_locked',
  'capsule_sealed',
  'not_author',
  'not_found',
  'question_locked',
];

function RetryButtons({ entry }: { entry: OutboxEntry }): ReactElement {
  const navigation = useNavigation();
  const { outbox } = useCoupleSession();
  const [isEditing, setIsEditing] = useState(false);
  // Only a memory's own editor can change its photos and dates.
  const isMemory = entry.target === 'memories';

  return (
    <>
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
      {isEditing && <FailedEntryEditor entry={entry} onClose={() => setIsEditing(false)} />}
    </>
  );
}

/** Renders nothing if the record's parent is deleted, because the server would refuse the copy. */
function AddAsNewButton({ entry }: { entry: OutboxEntry }): ReactElement | null {
  const { replaceEntry } = useEntryActions(entry);
  const tombstones = useCachedItems('tombstones');
  const { parentField } = getDefinition(entry.target);
  const record: Fields = { ...entry.baseRecord };
  const parentId = parentField && record[parentField];
  if (parentId && tombstones?.some(({ id }) => id === parentId)) return null;
  return (
    <PillButton
      label={t`Add as new`}
      isFilled
      onPress={() => replaceEntry(buildCopyMutation(entry))}
    />
  );
}

interface FailedEntryCardProps {
  entry: OutboxEntry;
  /** Replaces the entry's own, if that reason no longer holds. */
  errorCode?: ErrorCode | null;
}

export function FailedEntryCard({
  entry,
  errorCode = entry.errorCode,
}: FailedEntryCardProps): ReactElement {
  const { discardEntry } = useEntryActions(entry);
  const copyText = useCopyText();
  const text = getEntryText(entry);
  const isRecordEdit = entry.operation === 'update' && !isSingleton(entry.target);
  // Only release 0.1.0 queued these.
  const isRewording = isRecordEdit && entry.target === 'customQuestions';
  const canAddAsNew = isRewording || (isRecordEdit && errorCode === 'not_found');

  return (
    <Card>
      <SpacedRow>
        <SectionLabel>{getEntryTitle(entry)}</SectionLabel>
        <Badge label={t`Couldn't sync`} tone="danger" />
      </SpacedRow>
      {text !== '' && <AppText selectable>{text}</AppText>}
      <ErrorText
        message={
          isRewording
            ? t`A question can't be reworded once it has been asked.`
            : describeErrorCode(errorCode)
        }
      />
      <WrappingRow $gap="sm">
        {canAddAsNew && <AddAsNewButton entry={entry} />}
        {!FINAL_ERROR_CODES.includes(errorCode) && <RetryButtons entry={entry} />}
        {text !== '' && <PillButton label={t`Copy`} onPress={() => copyText(text)} />}
        <PillButton label={t`Discard`} color="danger" onPress={discardEntry} />
      </WrappingRow>
    </Card>
  );
}
