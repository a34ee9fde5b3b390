import { type ReactElement, useMemo } from 'react';

import { useUser } from '@/hooks/use-account';
import { useRecentSignals } from '@/hooks/use-signals';

import { SignalCard } from './signal-card';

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
