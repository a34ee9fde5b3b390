import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { BackHeader, Screen } from '@/components/screen';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useRecords } from '@/hooks/use-records';
import { describeError } from '@/services/api/error-messages';

import { SIGNAL_KINDS } from './signal-kinds';
import { SignalPlayer } from './signal-player';

/** A push can open a signal before sync has stored it, so this syncs before it reports a failure. */
function MissingSignal({ signalId }: { signalId: string }): ReactElement {
  const { sync } = useCoupleSession();
  const syncError = useStore(sync.status, ({ error }) => error);
  const { isFetching, refetch } = useQuery({
    queryKey: ['signal-sync', signalId],
    queryFn: () => sync.requestSync().then(() => null),
    gcTime: 0,
  });

  if (isFetching) return <LoadingState />;
  if (syncError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        message={describeError(syncError)}
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  return <EmptyState icon="heart-outline" tone="accent" message="This signal is no longer here." />;
}

export function SignalScreen({ route }: ScreenProps<'Signal'>): ReactElement {
  const { signalId } = route.params;
  const { records } = useRecords('signals');
  const signal = useMemo(() => records.find(({ id }) => id === signalId), [records, signalId]);
  return (
    <Screen header={<BackHeader title={signal ? SIGNAL_KINDS[signal.kind].label : 'Signal'} />}>
      {signal ? (
        <SignalPlayer key={signalId} signal={signal} />
      ) : (
        <MissingSignal signalId={signalId} />
      )}
    </Screen>
  );
}
