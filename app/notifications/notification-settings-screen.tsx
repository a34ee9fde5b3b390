import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Caption } from '@/components/app-text';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';

import { DailyReminderSettings } from './daily-reminder-settings';
import { PermissionBanner } from './notification-banner';
import { PushSwitches } from './push-switches';

export function NotificationSettingsScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title={t`Notifications`} />}>
      <ScrollBody>
        <PermissionBanner />
        <DailyReminderSettings />
        <PushSwitches />
        <Caption isCentered>{t`Notifications never show what either of you wrote.`}</Caption>
      </ScrollBody>
    </Screen>
  );
}
