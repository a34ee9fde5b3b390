import { usePushRegistration } from '@/hooks/use-push-registration';

import { useAnswerRequestDismissal } from './use-answer-request-dismissal';
import { useNotificationRouting } from './use-notification-routing';
import { usePermissionPrompt } from './use-permission-prompt';
import { useScheduledReminders } from './use-scheduled-reminders';

/** The notification work that runs on every screen while the user is paired. */
export function NotificationEffects(): null {
  usePermissionPrompt();
  usePushRegistration();
  useNotificationRouting();
  useScheduledReminders();
  useAnswerRequestDismissal();
  return null;
}
