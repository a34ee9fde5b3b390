import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useCoupleSession } from '@/hooks/use-couple-session';

import { EmptyState, LoadingState } from './empty-state';

interface MissingRecordStateProps {
  /** Shown if the sync fails. */
  offlineMessage: string;
  /** Shown once a sync has confirmed that the record does not exist. */
  children: ReactElement;
}

/** A push can name a record that has not synced yet, so this waits for one sync. */
export function MissingRecordState({
  offlineMessage,
  children,
}: MissingRecordStateProps): ReactElement {
  const { sync } = useCoupleSession();
  const hasSyncFailed = useStore(sync.status, ({ error }) => error !== null);
  const [hasSyncEnded, setHasSyncEnded] = useState(false);
  useEffect(() => {
    void sync.requestSync().then(() => setHasSyncEnded(true));
  }, [sync]);

  if (!hasSyncEnded) return <LoadingState />;
  if (!hasSyncFailed) return children;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      message={offlineMessage}
      action={{ label: t`Try again`, onPress: () => sync.requestSync() }}
    />
  );
}
