import { t } from '@lingui/core/macro';

import { buildDiscardUnsentDialog, useConfirm } from '@/components/dialog';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCoupleSession } from '@/hooks/use-couple-session';
import type { Mutation, OutboxEntry } from '@/services/outbox/outbox-entry';

interface EntryActions {
  replaceEntry: (mutation: Mutation) => void;
  /** Asks first. */
  discardEntry: () => void;
}

/** The two ways in which the user ends a failed `entry`. */
export function useEntryActions(entry: OutboxEntry): EntryActions {
  const { outbox } = useCoupleSession();
  const confirmAction = useConfirm();
  const showToast = useToast();

  const replacement = useAsyncAction(async (mutation: Mutation) => {
    // In this order, an interruption loses no text.
    await outbox.enqueueMutation(mutation);
    await outbox.discardEntry(entry);
  }, showToast);
  const removal = useAsyncAction(async () => {
    if (await confirmAction(buildDiscardUnsentDialog(t`Discard this change?`)))
      await outbox.discardEntry(entry);
  }, showToast);

  return { replaceEntry: replacement.runAction, discardEntry: removal.runAction };
}
