import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState } from '@/components/empty-state';
import { MissingRecordState } from '@/components/missing-record-state';
import { BackHeader, Screen } from '@/components/screen';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { useRecords } from '@/hooks/use-records';

import { SIGNAL_KINDS } from './signal-kinds';
import { SignalPlayer } from './signal-player';

export function SignalScreen({ route, navigation }: ScreenProps<'Signal'>): ReactElement {
  const { signalId } = route.params;
  const { records } = useRecords('signals');
  const signal = useMemo(() => records.find(({ id }) => id === signalId), [records, signalId]);
  // Home shows the unseen signals of one kind as one row, which opens the newest.
  useMarkViewed(
    'signals',
    records.filter(({ kind, sentAt }) => kind === signal?.kind && sentAt <= signal.sentAt),
  );
  return (
    <Screen
      header={
        <BackHeader
          title={signal ? i18n._(SIGNAL_KINDS[signal.kind].label) : t`Signal`}
          rightAction={{
            icon: 'time-outline',
            label: t`Recent signals`,
            onPress: () => navigation.navigate('RecentSignals', undefined, { pop: true }),
          }}
        />
      }
    >
      {signal ? (
        <SignalPlayer key={signalId} signal={signal} />
      ) : (
        <MissingRecordState offlineMessage={t`Connect to open this signal.`}>
          <EmptyState
            icon="heart-outline"
            tone="accent"
            message={t`This signal is no longer here.`}
          />
        </MissingRecordState>
      )}
    </Screen>
  );
}
