import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { EmptyState, LoadingState } from '@/components/empty-state';
import { FailedWritesBanner } from '@/components/failed-writes-banner';
import type { IconButtonProps } from '@/components/icon-button';
import { MissingRecordState } from '@/components/missing-record-state';
import { BackHeader, Screen } from '@/components/screen';

interface RecordScreenProps {
  title: string;
  rightAction?: IconButtonProps;
  isLoading: boolean;
  /** Undefined if the phone does not have the record. */
  children: ReactElement | undefined;
}

/** The screen of one plan, goal, wish or song. Render its editors beside it, to outlive a deletion. */
export function RecordScreen({
  isLoading,
  children,
  ...headerProps
}: RecordScreenProps): ReactElement {
  const content = children ?? (
    <MissingRecordState offlineMessage={t`Connect to open this.`}>
      <EmptyState icon="leaf-outline" message={t`This has been deleted.`} />
    </MissingRecordState>
  );
  return (
    <Screen
      header={
        <>
          <BackHeader {...headerProps} />
          <FailedWritesBanner />
        </>
      }
    >
      {isLoading ? <LoadingState /> : content}
    </Screen>
  );
}
