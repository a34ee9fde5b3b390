import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useCoupleSession } from '@/hooks/use-couple-session';

import { EmptyState, LoadingState } from './empty-state';

interface MissingRecordStateProps {
  /** Completes "Connect to open this …". */
  noun: string;
  /** Shown once a sync has confirmed that the record does not exist. */
  children: ReactElement;
}

/** A push can name a record that has not synced yet, so this waits for one sync. */
export function MissingRecordState({ noun, children }: MissingRecordStateProps): ReactElement {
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
      message={`Connect to open this ${noun}.`}
      action={{ label: 'Try again', onPress: () => sync.requestSync() }}
    />
  );
}
