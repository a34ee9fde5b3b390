import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Caption, SectionLabel } from '@/components/app-text';
import { Column } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';

import { PermissionBanner } from './notification-banner';
import { PushSwitches } from './push-switches';
import { AnniversaryReminderSwitch, DailyReminderSwitch } from './reminder-switches';

export function NotificationSettingsScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title={t`Notifications`} />}>
      <ScrollBody>
        <PermissionBanner />
        <Column $gap="sm">
          <SectionLabel>{t`Reminders`}</SectionLabel>
          <RowGroup>
            <DailyReminderSwitch />
            <AnniversaryReminderSwitch />
          </RowGroup>
        </Column>
        <PushSwitches />
        <Caption isCentered>{t`Notifications never show what either of you wrote.`}</Caption>
      </ScrollBody>
    </Screen>
  );
}
