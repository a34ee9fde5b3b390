import { usePushRegistration } from '@/hooks/use-push-registration';

import { useDailyReminder } from './use-daily-reminder';
import { useNotificationRouting } from './use-notification-routing';
import { usePermissionPrompt } from './use-permission-prompt';

/** The notification work that runs on every screen while the user is paired. */
export function NotificationEffects(): null {
  usePermissionPrompt();
  usePushRegistration();
  useNotificationRouting();
  useDailyReminder();
  return null;
}
