import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent } from 'react';

import { useConfirm } from '@/components/dialog';
import { useUser } from '@/hooks/use-account';
import { usePeople } from '@/hooks/use-couple';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useUserSetting } from '@/hooks/use-stored-value';

/** Gives the reason once after pairing, before the system's prompt, which iOS never repeats. */
export function usePermissionPrompt(): void {
  const partnerName = usePeople().partner.displayName;
  const { isPushDisabled } = useUser();
  const confirmAction = useConfirm();
  const { permission, requestPermission } = useNotificationPermission();
  const [wasShown, storeWasShown] = useUserSetting<true>('notification-prompt-shown');

  const showPrompt = useEffectEvent(async () => {
    void storeWasShown(true);
    const isConfirmed = await confirmAction({
      icon: 'notifications-outline',
      title: t`Hear from ${partnerName}?`,
      message: t`Know when they answer a question or think of you, and when a time capsule opens. Notifications never show what either of you wrote.`,
      confirmLabel: t`Continue`,
      cancelLabel: t`Not now`,
    });
    if (isConfirmed) await requestPermission();
  });

  const isDue = permission === 'undetermined' && wasShown === null && !isPushDisabled;
  useEffect(() => {
    if (isDue) void showPrompt();
  }, [isDue]);
}
