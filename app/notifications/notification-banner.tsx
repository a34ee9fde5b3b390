import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useUser } from '@/hooks/use-account';
import { usePeople } from '@/hooks/use-couple';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useAdapters } from '@/hooks/use-services';
import { useUserSetting } from '@/hooks/use-stored-value';
import type { NotificationPermission } from '@/services/platform/notifications';

/** Leads to the system's prompt, or to Settings once the permission is denied. */
export function PermissionBanner({ onDismiss }: { onDismiss?: () => void }): ReactElement | null {
  const { system } = useAdapters();
  const partnerName = usePeople().partner.displayName;
  const { isPushDisabled } = useUser();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications-outline"
        tone="primary"
        message={
          isPushDisabled
            ? t`Allow notifications to get your reminders`
            : t`Know when ${partnerName} thinks of you`
        }
        action={{ label: t`Turn on`, onPress: requestPermission }}
        onDismiss={onDismiss}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        icon="notifications-off-outline"
        message={t`Notifications are off`}
        action={{ label: t`Settings`, onPress: system.openSettings }}
        onDismiss={onDismiss}
      />
    );
  }
  return null;
}

/** Shown on Home. Once dismissed, it returns only if the permission changes. */
export function NotificationBanner(): ReactElement | null {
  const { permission } = useNotificationPermission();
  const [dismissedPermission, storeDismissedPermission] = useUserSetting<NotificationPermission>(
    'notification-banner-dismissed',
  );
  const isLoading = permission === undefined || dismissedPermission === undefined;
  if (isLoading || permission === dismissedPermission) return null;
  return <PermissionBanner onDismiss={() => storeDismissedPermission(permission)} />;
}
