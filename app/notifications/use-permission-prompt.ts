import { useEffect, useEffectEvent } from 'react';

import { useConfirm } from '@/components/dialog';
import { usePeople } from '@/hooks/use-couple';
import { useStoredValue } from '@/hooks/use-stored-value';

import { useNotificationPermission } from './use-notification-permission';

/** Gives the reason once after pairing, before the system's prompt, which iOS never repeats. */
export function usePermissionPrompt(): void {
  const { partner } = usePeople();
  const confirmAction = useConfirm();
  const { permission, requestPermission } = useNotificationPermission();
  const [wasShown, storeWasShown] = useStoredValue<true>('notification-prompt-shown');

  const showPrompt = useEffectEvent(async () => {
    void storeWasShown(true);
    const isConfirmed = await confirmAction({
      icon: 'notifications-outline',
      title: `Hear from ${partner.displayName}?`,
      message:
        'Know when they answer a question or think of you, and when a time capsule opens. ' +
        'Notifications never show what either of you wrote.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await requestPermission();
  });

  const isDue = permission === 'undetermined' && wasShown === null;
  useEffect(() => {
    if (isDue) void showPrompt();
  }, [isDue]);
}
