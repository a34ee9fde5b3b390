import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { RecordList } from '@/components/record-list';
import { BackHeader, Screen } from '@/components/screen';
import { useOutboxEntries } from '@/hooks/use-couple-session';

import { FailedEntryCard } from './failed-entry-card';

export function UnsentChangesScreen(): ReactElement {
  const failedEntries = useOutboxEntries(({ status }) => status === 'failed');
  return (
    <Screen
      header={
        <BackHeader title={t`Unsent changes`} subtitle={t`Kept on this phone until you decide`} />
      }
    >
      <RecordList
        items={failedEntries}
        renderItem={(entry) => <FailedEntryCard entry={entry} />}
        emptyState={<EmptyState icon="checkmark" message={t`Nothing needs your attention.`} />}
      />
    </Screen>
  );
}
