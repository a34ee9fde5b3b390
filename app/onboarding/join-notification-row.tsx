import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components/list-row';
import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { usePushRegistration } from '@/hooks/use-push-registration';
import { useAdapters } from '@/hooks/use-services';

interface JoinNotificationRowProps {
  isRequested: boolean;
  onChange: (isRequested: boolean) => Promise<void>;
}

export function JoinNotificationRow({
  isRequested,
  onChange,
}: JoinNotificationRowProps): ReactElement {
  const { system } = useAdapters();
  const { permission, requestPermission } = useNotificationPermission();
  usePushRegistration();
  const isEnabled = isRequested && permission === 'granted';
  const isBlocked = isRequested && permission === 'denied';

  const toggleAction = useAsyncAction(async () => {
    await onChange(!isEnabled);
    if (permission === 'undetermined') await requestPermission();
  }, useToast());

  function describeStatus(): string {
    if (isBlocked) return t`Notifications are off`;
    return isEnabled ? t`We'll let you know` : t`One notification`;
  }

  return (
    <RowGroup>
      <ListRow
        icon={isEnabled ? 'notifications' : 'notifications-outline'}
        tone="accent"
        title={t`Tell me when they join`}
        subtitle={describeStatus()}
        trailing={
          isBlocked ? (
            <PillButton label={t`Settings`} color="primary" onPress={system.openSettings} />
          ) : (
            <PillButton
              label={isEnabled ? t`Turn off` : t`Turn on`}
              color="primary"
              disabled={toggleAction.isPending}
              onPress={toggleAction.runAction}
            />
          )
        }
      />
    </RowGroup>
  );
}
