import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { RecordList } from '@/components/record-list';
import { BackHeader, Screen } from '@/components/screen';
import { usePeople } from '@/hooks/use-couple';

import { SignalCard } from './signal-card';
import { RECENT_DAY_COUNT, useRecentSignals, useSignalSender } from './use-signals';

export function RecentSignalsScreen(): ReactElement {
  const { partner } = usePeople();
  const { signals, isLoading } = useRecentSignals();
  const { sendSignal } = useSignalSender('thinking');
  return (
    <Screen header={<BackHeader title="Signals" subtitle={`The last ${RECENT_DAY_COUNT} days`} />}>
      <RecordList
        items={signals}
        isLoading={isLoading}
        renderItem={(signal) => <SignalCard signal={signal} />}
        emptyState={
          <EmptyState
            icon="heart-outline"
            tone="accent"
            message={`Let ${partner.displayName} know they're on your mind.`}
            action={{ label: 'Send "Thinking of you"', onPress: () => sendSignal([]) }}
          />
        }
      />
    </Screen>
  );
}
