import { t } from '@lingui/core/macro';

import { useTapBlocker } from '@/components/tap-blocker';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useAdapters, useIsOnline } from '@/hooks/use-services';
import { useCreateSignal } from '@/hooks/use-signals';
import { describeError } from '@/services/api/error-messages';
import { hasErrorCode, NetworkError, ServerOutdatedError } from '@/services/api/errors';

import type { SignalKind } from './signal-kinds';

interface SignalSender {
  /** Shows the outcome in a toast, and resolves to whether the signal was sent. */
  sendSignal: (pattern: number[]) => Promise<boolean>;
  isSending: boolean;
}

export function useSignalSender(kind: SignalKind): SignalSender {
  const createSignal = useCreateSignal();
  const { haptics } = useAdapters();
  const partnerName = usePeople().partner.displayName;
  const isOnline = useIsOnline();
  const showToast = useToast();
  const blockTaps = useTapBlocker();

  function describeFailure(error: unknown): string {
    if (hasErrorCode(error, 'rate_limited')) return t`Slow down a little`;
    if (!(error instanceof NetworkError) || error instanceof ServerOutdatedError)
      return describeError(error);
    return isOnline
      ? t`Couldn't tell whether it arrived. Trying again won't send it twice.`
      : t`You're offline`;
  }

  const { runAction, isPending } = useAsyncAction(async (pattern: number[]) => {
    blockTaps();
    try {
      await createSignal(kind, pattern);
    } catch (error) {
      showToast(describeFailure(error));
      throw error;
    }
    haptics.playHaptic('light');
    showToast(t`Sent to ${partnerName}`);
  });

  return { sendSignal: runAction, isSending: isPending };
}
