import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { EmptyState, LoadingState } from '@/components/empty-state';
import { FailedWritesBanner } from '@/components/failed-writes-banner';
import { HistoryBanner } from '@/components/history-banner';
import type { IconButtonProps } from '@/components/icon-button';
import { MissingRecordState } from '@/components/missing-record-state';
import { OrphanedReply } from '@/components/responses/orphaned-reply';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import type { ResponseTarget } from '@/hooks/use-responses';

interface RecordScreenProps {
  title: string;
  subtitle?: string;
  rightAction?: IconButtonProps;
  isLoading: boolean;
  missingMessage?: string;
  /** Keeps an unsent reply on screen after the record is gone. */
  responseTarget?: ResponseTarget;
  /** Undefined if the phone does not have the record. */
  children: ReactElement | undefined;
}

/** The screen of one record. Render its editors beside it, to outlive a deletion. */
export function RecordScreen({
  isLoading,
  responseTarget,
  missingMessage = t`This has been deleted.`,
  children,
  ...headerProps
}: RecordScreenProps): ReactElement {
  const content = children ?? (
    <MissingRecordState offlineMessage={t`Connect to open this.`}>
      <ScrollBody>
        {responseTarget && <OrphanedReply target={responseTarget} />}
        <EmptyState icon="leaf-outline" message={missingMessage} />
      </ScrollBody>
    </MissingRecordState>
  );
  return (
    <Screen
      header={
        <>
          <BackHeader {...headerProps} />
          <FailedWritesBanner />
          <HistoryBanner />
        </>
      }
    >
      {isLoading ? <LoadingState /> : content}
    </Screen>
  );
}
