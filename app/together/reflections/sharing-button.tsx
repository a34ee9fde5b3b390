import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { useConfirm } from '@/components/dialog';
import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useRecordWriter } from '@/hooks/use-records';
import type { SyncedRecord } from '@/services/sync/collections';

/** Sharing asks first. Taking a reflection back does not. */
export function SharingButton({
  reflection,
}: {
  reflection: SyncedRecord<'reflections'>;
}): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const { updateRecord } = useRecordWriter('reflections');
  const confirmAction = useConfirm();
  const showToast = useToast();

  async function shareReflection(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'people-outline',
      title: t`Share with ${partnerName}?`,
      message: t`${partnerName} will be able to read this reflection. You can make it private again later.`,
      confirmLabel: t`Share reflection`,
      cancelLabel: t`Keep private`,
    });
    if (isConfirmed) await updateRecord(reflection, { shared: true });
  }

  async function unshareReflection(): Promise<void> {
    await updateRecord(reflection, { shared: false });
    showToast(t`It leaves ${partnerName}'s phone once you've both been online.`);
  }

  const { runAction } = useAsyncAction(
    reflection.shared ? unshareReflection : shareReflection,
    showToast,
  );
  return (
    <PillButton
      label={reflection.shared ? t`Make private` : t`Share`}
      icon={reflection.shared ? 'lock-closed-outline' : 'people-outline'}
      color="primary"
      onPress={runAction}
    />
  );
}
