import { t } from '@lingui/core/macro';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useAdapters, useIsOnline } from '@/hooks/use-services';
import { useCreateSignal } from '@/hooks/use-signals';
import { useTemporaryValue } from '@/hooks/use-temporary-value';
import { describeError } from '@/services/api/error-messages';
import { hasErrorCode, NetworkError, ServerOutdatedError } from '@/services/api/errors';

import type { SignalKind } from './signal-kinds';

const CONFIRMATION_DURATION_MS = 3000;

export interface SignalSender {
  /** Shows a failure in a toast, and resolves to whether the signal was sent. */
  sendSignal: (pattern: number[]) => Promise<boolean>;
  isSending: boolean;
  /** The text that the button shows for a moment after a signal was sent. */
  confirmation: string | undefined;
}

export function useSignalSender(kind: SignalKind): SignalSender {
  const createSignal = useCreateSignal();
  const { haptics } = useAdapters();
  const partnerName = usePeople().partner.displayName;
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isConfirmed, setIsConfirmed] = useTemporaryValue<boolean>(CONFIRMATION_DURATION_MS);
  const confirmation = t`Sent to ${partnerName}`;

  function describeFailure(error: unknown): string {
    if (hasErrorCode(error, 'rate_limited')) return t`Slow down a little`;
    if (!(error instanceof NetworkError) || error instanceof ServerOutdatedError)
      return describeError(error);
    return isOnline
      ? t`Couldn't tell whether it arrived. Trying again won't send it twice.`
      : t`You're offline`;
  }

  const { runAction, isPending } = useAsyncAction(async (pattern: number[]) => {
    setIsConfirmed(false);
    try {
      await createSignal(kind, pattern);
    } catch (error) {
      showToast(describeFailure(error));
      throw error;
    }
    haptics.playHaptic('light');
    setIsConfirmed(true);
    AccessibilityInfo.announceForAccessibility(confirmation);
  });

  return {
    sendSignal: runAction,
    isSending: isPending,
    confirmation: isConfirmed ? confirmation : undefined,
  };
}
