import { type ReactElement, useMemo } from 'react';

import { useUser } from '@/hooks/use-account';

import { SignalCard } from './signal-card';
import { useRecentSignals } from './use-signals';

/** The partner's latest signal. */
export function LatestSignal(): ReactElement | null {
  const userId = useUser().id;
  const { signals } = useRecentSignals();
  const signal = useMemo(
    () => signals.find(({ senderId }) => senderId !== userId),
    [signals, userId],
  );
  return signal ? <SignalCard signal={signal} /> : null;
}
