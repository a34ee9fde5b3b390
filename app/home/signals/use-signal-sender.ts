import { t } from '@lingui/core/macro';

import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useAdapters, useIsOnline } from '@/hooks/use-services';
import { useCreateSignal } from '@/hooks/use-signals';
import { describeError } from '@/services/api/error-messages';
import { hasErrorCode } from '@/services/api/errors';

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

  const request = useAsyncAction(async (pattern: number[]) => {
    try {
      await createSignal(kind, pattern);
    } catch (error) {
      showToast(hasErrorCode(error, 'rate_limited') ? t`Slow down a little` : describeError(error));
      throw error;
    }
    haptics.playHaptic('light');
    showToast(t`Sent to ${partnerName}`);
  });

  async function sendSignal(pattern: number[]): Promise<boolean> {
    if (isOnline) return request.runAction(pattern);
    showToast(t`You're offline`);
    return false;
  }

  return { sendSignal, isSending: request.isPending };
}
