import { useNotificationRouting } from './use-notification-routing';
import { usePushRegistration } from './use-push-registration';

/** The notification work that runs on every screen while the user is paired. */
export function NotificationEffects(): null {
  usePushRegistration();
  useNotificationRouting();
  return null;
}
