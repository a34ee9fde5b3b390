import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { EmptyState, LoadingState } from '@/components/empty-state';
import type { IconName } from '@/components/icon';
import { Column } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { SwitchRow } from '@/components/switch-row';
import { usePeople } from '@/hooks/use-couple';
import { useIsOnline } from '@/hooks/use-services';
import { describeError } from '@/services/api/error-messages';

import { type PushSettings, usePushSettings } from './use-push-settings';

interface SwitchSection {
  heading: string;
  rows: { kind: keyof PushSettings; icon: IconName; title: string; subtitle: string }[];
}

function buildSections(partnerName: string): SwitchSection[] {
  return [
    {
      heading: 'Questions',
      rows: [
        {
          kind: 'yourTurn',
          icon: 'mail-unread-outline',
          title: 'Your turn',
          subtitle: `${partnerName} answers first`,
        },
        {
          kind: 'reveal',
          icon: 'mail-open-outline',
          title: 'Answers open',
          subtitle: `${partnerName} answers after you`,
        },
        {
          kind: 'reply',
          icon: 'chatbubbles-outline',
          title: 'Replies',
          subtitle: `${partnerName} says something back`,
        },
        {
          kind: 'customQuestion',
          icon: 'help-circle-outline',
          title: 'Your own questions',
          subtitle: `${partnerName} asks you something`,
        },
        {
          kind: 'reminder',
          icon: 'notifications-outline',
          title: 'Gentle reminders',
          subtitle: `${partnerName} can send one per question`,
        },
      ],
    },
    {
      heading: 'Little moments',
      rows: [
        {
          kind: 'signal',
          icon: 'heart-outline',
          title: 'Signals',
          subtitle: 'Thinking of you and heartbeats',
        },
        {
          kind: 'checkIn',
          icon: 'partly-sunny-outline',
          title: 'Check-ins',
          subtitle: `${partnerName} shares how the day is going`,
        },
        {
          kind: 'capsule',
          icon: 'lock-open-outline',
          title: 'Time capsules',
          subtitle: 'A capsule opens',
        },
      ],
    },
  ];
}

/** One switch per push kind. They belong to the account, so changing one needs a connection. */
export function PushSwitches(): ReactElement {
  const { partner } = usePeople();
  const isOnline = useIsOnline();
  const { settings, loadError, reloadSettings, changeSettings } = usePushSettings();

  if (!settings && !isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        message="You're offline. Your other notification choices will be here when you're back."
      />
    );
  }
  if (!settings && loadError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        message={describeError(loadError)}
        action={{ label: 'Try again', onPress: reloadSettings }}
      />
    );
  }
  if (!settings) return <LoadingState />;
  return (
    <>
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="You're offline. Connect to change these." />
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
                isDisabled={!isOnline}
                onChange={(isEnabled) => changeSettings({ [kind]: isEnabled })}
              />
            ))}
          </RowGroup>
        </Column>
      ))}
    </>
  );
}
