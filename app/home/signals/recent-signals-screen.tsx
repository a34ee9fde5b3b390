import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { RecordList } from '@/components/record-list';
import { BackHeader, Screen } from '@/components/screen';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { usePeople } from '@/hooks/use-couple';
import { RECENT_DAY_COUNT, useRecentSignals } from '@/hooks/use-signals';

import { SignalCard } from './signal-card';
import { useSignalSender } from './use-signal-sender';

export function RecentSignalsScreen(): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const { signals, isLoading } = useRecentSignals();
  const { sendSignal } = useSignalSender('thinking');
  // A heartbeat stays new until it is played.
  useMarkViewed(
    'signals',
    signals.filter(({ kind }) => kind !== 'heartbeat'),
  );
  return (
    <Screen
      header={
        <BackHeader
          title={t`Signals`}
          subtitle={plural(RECENT_DAY_COUNT, { one: 'The last day', other: 'The last # days' })}
        />
      }
    >
      <RecordList
        items={signals}
        isLoading={isLoading}
        renderItem={(signal) => <SignalCard signal={signal} />}
        emptyState={
          <EmptyState
            icon="heart-outline"
            tone="accent"
            message={t`Let ${partnerName} know they're on your mind.`}
            action={{ label: t`Send "Thinking of you"`, onPress: () => sendSignal([]) }}
          />
        }
      />
    </Screen>
  );
}
