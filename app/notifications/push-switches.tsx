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
import { useUser } from '@/hooks/use-account';
import { usePeople } from '@/hooks/use-couple';
import { type PushSettings, usePushSettings } from '@/hooks/use-push-settings';
import { useIsOnline } from '@/hooks/use-services';
import { describeError } from '@/services/api/error-messages';

interface PushSwitch {
  settingNames: (keyof PushSettings)[];
  icon: IconName;
  title: string;
  subtitle: string;
}

function buildSwitches(partnerName: string): PushSwitch[] {
  return [
    {
      settingNames: ['yourTurn', 'reveal', 'customQuestion', 'reminder'],
      icon: 'mail-open-outline',
      title: t`Questions`,
      subtitle: t`${partnerName} asks, answers or reminds you`,
    },
    {
      settingNames: ['reply'],
      icon: 'chatbubbles-outline',
      title: t`Replies`,
      subtitle: t`${partnerName} says something back`,
    },
    {
      settingNames: ['signal'],
      icon: 'heart-outline',
      title: t`Signals`,
      subtitle: t`Thinking of you and heartbeats`,
    },
    {
      settingNames: ['checkIn'],
      icon: 'partly-sunny-outline',
      title: t`Check-ins and notes`,
      subtitle: t`Check-ins, thanks and shared reflections`,
    },
    {
      settingNames: ['capsule'],
      icon: 'images-outline',
      title: t`Memories`,
      subtitle: t`New memories, and capsules that open`,
    },
  ];
}

/** The settings belong to the account, so changing one needs a connection. */
export function PushSwitches(): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const { isPushDisabled } = useUser();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { settings, loadError, reloadSettings, changeSettings } = usePushSettings((error) => {
    const errorMessage = describeError(error);
    showToast(t`Not saved. ${errorMessage}`);
  });

  if (isPushDisabled) {
    return (
      <Banner
        icon="notifications-off-outline"
        message={t`Your server doesn't send notifications. You'll see what ${partnerName} leaves when you open Twinleaf.`}
      />
    );
  }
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
      <Column $gap="sm">
        <SectionLabel>{t`From ${partnerName}`}</SectionLabel>
        <RowGroup>
          {buildSwitches(partnerName).map(({ settingNames, subtitle, ...rowProps }) => {
            const isEnabled = settingNames.some((name) => settings[name]);
            // Release 0.1.0 had a switch for each setting.
            const isPartlyMuted = isEnabled && settingNames.some((name) => !settings[name]);
            return (
              <SwitchRow
                key={settingNames.join()}
                {...rowProps}
                subtitle={
                  isPartlyMuted
                    ? t`You muted some of these. Switch off and on to get them all.`
                    : subtitle
                }
                value={isEnabled}
                onChange={(value) =>
                  changeSettings(Object.fromEntries(settingNames.map((name) => [name, value])))
                }
              />
            );
          })}
        </RowGroup>
      </Column>
    </>
  );
}
