import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { EmptyState, LoadingState } from '@/components/empty-state';
import type { IconName } from '@/components/icon';
import { Column } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { SwitchRow } from '@/components/switch-row';
import { useToast } from '@/components/toast';
import { usePeople } from '@/hooks/use-couple';
import { type PushSettings, usePushSettings } from '@/hooks/use-push-settings';
import { useIsOnline } from '@/hooks/use-services';
import { describeError } from '@/services/api/error-messages';

interface SwitchSection {
  heading: string;
  rows: { kind: keyof PushSettings; icon: IconName; title: string; subtitle: string }[];
}

function buildSections(partnerName: string): SwitchSection[] {
  return [
    {
      heading: t`Questions`,
      rows: [
        {
          kind: 'yourTurn',
          icon: 'mail-unread-outline',
          title: t`Your turn`,
          subtitle: t`${partnerName} answers first`,
        },
        {
          kind: 'reveal',
          icon: 'mail-open-outline',
          title: t`Answers open`,
          subtitle: t`${partnerName} answers after you`,
        },
        {
          kind: 'reply',
          icon: 'chatbubbles-outline',
          title: t`Replies`,
          subtitle: t`${partnerName} says something back`,
        },
        {
          kind: 'customQuestion',
          icon: 'help-circle-outline',
          title: t`Your own questions`,
          subtitle: t`${partnerName} asks you something`,
        },
        {
          kind: 'reminder',
          icon: 'notifications-outline',
          title: t`Gentle reminders`,
          subtitle: t`${partnerName} can send one per question`,
        },
      ],
    },
    {
      heading: t`Little moments`,
      rows: [
        {
          kind: 'signal',
          icon: 'heart-outline',
          title: t`Signals`,
          subtitle: t`Thinking of you and heartbeats`,
        },
        {
          kind: 'checkIn',
          icon: 'partly-sunny-outline',
          title: t`Check-ins`,
          subtitle: t`${partnerName} shares how the day is going`,
        },
        {
          kind: 'capsule',
          icon: 'lock-open-outline',
          title: t`Time capsules`,
          subtitle: t`A capsule opens`,
        },
      ],
    },
  ];
}

/** One switch per push kind. They belong to the account, so changing one needs a connection. */
export function PushSwitches(): ReactElement {
  const { partner } = usePeople();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { settings, loadError, reloadSettings, changeSettings } = usePushSettings((error) => {
    const errorMessage = describeError(error);
    showToast(t`Not saved. ${errorMessage}`);
  });

  if (!settings && !isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        message={t`You're offline. Your other notification choices will be here when you're back.`}
      />
    );
  }
  if (!settings && loadError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        message={describeError(loadError)}
        action={{ label: t`Try again`, onPress: reloadSettings }}
      />
    );
  }
  if (!settings) return <LoadingState />;
  return (
    <>
      {!isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message={t`You're offline. Connect to change these.`}
        />
      )}
      {buildSections(partner.displayName).map(({ heading, rows }) => (
        <Column key={heading} $gap="sm">
          <SectionLabel>{heading}</SectionLabel>
          <RowGroup>
            {rows.map(({ kind, ...rowProps }) => (
              <SwitchRow
                key={kind}
                {...rowProps}
                value={settings[kind]}
                onChange={(isEnabled) => changeSettings({ [kind]: isEnabled })}
              />
            ))}
          </RowGroup>
        </Column>
      ))}
    </>
  );
}
