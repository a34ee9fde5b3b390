import { t } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';

import { Caption, SectionLabel } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Column } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { SegmentedControl } from '@/components/segmented-control';
import { SwitchRow } from '@/components/switch-row';
import { useToast } from '@/components/toast';
import { getSpacing } from '@/constants/theme';
import { useAppLock } from '@/hooks/use-app-lock';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/hooks/use-services';

/** Each value is a number of milliseconds. */
function buildTimeoutOptions(): { value: string; label: string }[] {
  return [
    { value: '0', label: t`At once` },
    { value: '60000', label: t`1 minute` },
    { value: '900000', label: t`15 minutes` },
  ];
}

const Details = styled(Column)`
  padding: ${getSpacing('md')} 0;
`;

export function AppLockSettings(): ReactElement {
  const { adapters, preferences } = useServices();
  const controller = useAppLock();
  const showToast = useToast();
  const { isAppLockEnabled, appLockTimeoutMs } = useStore(preferences.state);
  const availability = useQuery({
    queryKey: ['app-lock-availability'],
    queryFn: () => adapters.appLock.isAvailable(),
  });

  const appLockUpdate = useAsyncAction(async (isEnabled: boolean) => {
    if (isEnabled && !(await availability.refetch()).data) {
      showToast(t`Set a passcode in your phone's settings first.`);
    } else if (await controller.authenticateUser()) {
      await preferences.updatePreferences({ isAppLockEnabled: isEnabled });
    }
  }, showToast);

  return (
    <RowGroup>
      <SwitchRow
        icon="finger-print-outline"
        title={t`App lock`}
        subtitle={t`Face, fingerprint or passcode`}
        value={isAppLockEnabled}
        onChange={appLockUpdate.runAction}
      />
      {isAppLockEnabled && (
        <Details $gap="sm">
          {availability.data === false && (
            <Banner icon="lock-open-outline" message={t`Paused until this phone has a passcode.`} />
          )}
          <SectionLabel>{t`Lock after leaving the app`}</SectionLabel>
          <SegmentedControl
            radioGroupLabel={t`Lock after leaving the app`}
            options={buildTimeoutOptions()}
            value={String(appLockTimeoutMs)}
            onChange={(value) => preferences.updatePreferences({ appLockTimeoutMs: Number(value) })}
          />
          <Caption>
            {Platform.OS === 'android'
              ? t`Twinleaf is also hidden in recent apps and screenshots. Widgets and notifications still show.`
              : t`Twinleaf is also hidden in the app switcher. Widgets and notifications still show.`}
          </Caption>
        </Details>
      )}
    </RowGroup>
  );
}
