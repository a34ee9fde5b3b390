import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { RecordList } from '@/components/record-list';
import { BackHeader, Screen } from '@/components/screen';
import { SyncBadge } from '@/components/sync-badge';
import { useCopyText } from '@/components/use-copy-text';
import { type UnsentItem, useUnsentItems } from '@/hooks/use-unsent-work';
import { isConflict } from '@/services/outbox/outbox-entry';

import { ConflictCard } from './conflict-card';
import { getEntryTitle } from './entry-titles';
import { FailedEntryCard } from './failed-entry-card';
import { DraftCard, TextCard } from './text-card';

function renderItem(item: UnsentItem): ReactElement {
  const { id, kind, text } = item;
  if (kind === 'draft') return <DraftCard draftKey={id} text={text} />;
  if (kind === 'dissolved') return <TextCard title={t`From your closed space`} text={text} />;

  const { entry } = item;
  if (isConflict(entry)) return <ConflictCard entry={entry} />;
  if (entry.status === 'failed') return <FailedEntryCard entry={entry} />;
  return (
    <TextCard title={getEntryTitle(entry)} text={text} badge={<SyncBadge status="pending" />} />
  );
}

/** Everything that the user wrote and the server does not have. It also works while unpaired. */
export function UnsentChangesScreen(): ReactElement {
  const items = useUnsentItems();
  const copyText = useCopyText();
  const texts = items.map(({ text }) => text).filter((text) => text !== '');
  const copyAction = {
    icon: 'copy-outline',
    label: t`Copy all`,
    onPress: () => copyText(texts.join('\n\n')),
  } as const;

  return (
    <Screen
      header={
        <BackHeader
          title={t`Unsent changes`}
          subtitle={t`Only on this phone`}
          rightAction={texts.length > 1 ? copyAction : undefined}
        />
      }
    >
      <RecordList
        items={items}
        header={
          items.some(({ kind }) => kind === 'dissolved') ? (
            <Banner
              icon="phone-portrait-outline"
              tone="primary"
              message={t`Text from your closed space stays here until that space is deleted. If you two pair again, what was waiting to sync is sent.`}
            />
          ) : undefined
        }
        renderItem={renderItem}
        emptyState={<EmptyState icon="checkmark" message={t`Nothing needs your attention.`} />}
      />
    </Screen>
  );
}
