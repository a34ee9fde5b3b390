import { t } from '@lingui/core/macro';
import omit from 'lodash/omit';
import type { ReactElement, ReactNode } from 'react';

import { AppText, Caption, SectionLabel } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { SpacedRow, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useCopyText } from '@/components/use-copy-text';
import { useCouple } from '@/hooks/use-couple';
import { useAcceptedRecords } from '@/hooks/use-records';
import {
  type Fields,
  joinTextFields,
  listTextFields,
  type OutboxEntry,
} from '@/services/outbox/outbox-entry';
import { listLocalPhotoKeys } from '@/services/outbox/photo-keys';
import { buildCopyMutation } from '@/services/outbox/record-copy';
import { isSingleton, type WritableCollection } from '@/services/sync/collections';

import { getEntryTitle } from './entry-titles';
import { FailedEntryCard } from './failed-entry-card';
import { FieldValue } from './field-value';
import { useEntryActions } from './use-entry-actions';

interface ConflictProps {
  entry: OutboxEntry;
}

interface VersionProps extends ConflictProps {
  values: Fields;
  isOwn?: boolean;
  children: ReactNode;
}

function Version({ entry, values, isOwn, children }: VersionProps): ReactElement {
  return (
    <Card $tone={isOwn ? 'primary' : undefined}>
      <AppText variant="label" role="heading" color={isOwn ? 'primary' : 'text'}>
        {isOwn ? t`Your version` : t`Current version`}
      </AppText>
      {Object.keys(entry.fields).map((name) => (
        <FieldValue key={name} target={entry.target} name={name} record={values} />
      ))}
      <WrappingRow $gap="sm">{children}</WrappingRow>
    </Card>
  );
}

function VersionChoice({ entry, record }: ConflictProps & { record: Fields }): ReactElement {
  const { replaceEntry, discardEntry } = useEntryActions(entry);
  const copyText = useCopyText();
  const { target, operation, recordId, fields } = entry;
  const edit = { target, operation, recordId, fields, baseRecord: record };
  const text = joinTextFields(entry);
  const [commonField] = listTextFields({ target, fields: omit(record, Object.keys(fields)) });
  const isUnique = isSingleton(target) || target === 'answers';
  // Unlike text, a photo cannot be copied before its version is discarded.
  const canKeepBoth = !isUnique && listLocalPhotoKeys(entry).length > 0;

  return (
    <Card>
      <SpacedRow>
        <SectionLabel>{getEntryTitle(entry)}</SectionLabel>
        <Badge label={t`Two versions`} tone="warning" />
      </SpacedRow>
      {commonField && (
        <AppText variant="bodyStrong" numberOfLines={2}>
          {commonField[1]}
        </AppText>
      )}
      <Caption>{t`This was changed on another phone before your edit arrived.`}</Caption>
      <Version entry={entry} values={{ ...record, ...fields }} isOwn>
        <PillButton label={t`Use mine`} color="primary" onPress={() => replaceEntry(edit)} />
        {canKeepBoth && (
          <PillButton
            label={t`Add as new`}
            onPress={() => replaceEntry(buildCopyMutation(entry))}
          />
        )}
        {text !== '' && <PillButton label={t`Copy`} onPress={() => copyText(text)} />}
      </Version>
      <Version entry={entry} values={record}>
        <PillButton label={t`Keep current`} color="primary" onPress={discardEntry} />
      </Version>
    </Card>
  );
}

function RecordConflict({
  entry,
  collection,
}: ConflictProps & { collection: WritableCollection }): ReactElement | null {
  const { records, isLoading } = useAcceptedRecords(collection);
  const record = records.find(({ id }) => id === entry.recordId);
  if (isLoading) return null;
  if (!record) return <FailedEntryCard entry={entry} errorCode="not_found" />;
  return <VersionChoice entry={entry} record={{ ...record }} />;
}

function CoupleConflict({ entry }: ConflictProps): ReactElement {
  const couple = useCouple();
  return <VersionChoice entry={entry} record={{ ...couple }} />;
}

/** Shows an edit beside the record as another phone left it, and lets the user choose. */
export function ConflictCard({ entry }: ConflictProps): ReactElement | null {
  // Unseen items have no edits, and therefore no conflicts.
  if (entry.target === 'unseenItems') return null;
  return isSingleton(entry.target) ? (
    <CoupleConflict entry={entry} />
  ) : (
    <RecordConflict entry={entry} collection={entry.target} />
  );
}
