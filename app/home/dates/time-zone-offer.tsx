import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { AppText, Caption } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { FlexColumn, Row, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { useAccount, useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAdapters, useServices } from '@/hooks/use-services';
import { useUserSetting } from '@/hooks/use-stored-value';
import { formatTimeZone } from '@/utils/date-format';
import { areTimeZonesEquivalent } from '@/utils/dates';
import { isSupportedTimeZone } from '@/utils/time-zones';

/** Offers to move the profile to the phone's time zone when their clocks differ. */
export function TimeZoneOffer(): ReactElement | null {
  const account = useAccount();
  const { clock } = useAdapters();
  const showToast = useToast();
  const profileZone = useUser().timeZone;
  // The device state changes every minute and on foreground, and each change rereads the zone.
  const phoneZone = useStore(useServices().device, () => clock.getTimeZone());
  const isDifferent = useMemo(
    () =>
      isSupportedTimeZone(phoneZone) &&
      !areTimeZonesEquivalent(phoneZone, profileZone, clock.getNow()),
    [phoneZone, profileZone, clock],
  );
  const [dismissedZones, storeDismissedZones] = useUserSetting<string[]>('dismissed-time-zones');
  const timeZoneUpdate = useAsyncAction(
    () => account.updateProfile({ timeZone: phoneZone }),
    showToast,
  );
  const dismissal = useAsyncAction(
    () => storeDismissedZones([...(dismissedZones ?? []), phoneZone]),
    showToast,
  );

  if (!isDifferent || dismissedZones === undefined || dismissedZones?.includes(phoneZone))
    return null;
  const phoneCity = formatTimeZone(phoneZone);
  const profileCity = formatTimeZone(profileZone);
  return (
    <Card>
      <Row>
        <IconTile icon="globe-outline" />
        <FlexColumn $gap="none">
          <AppText variant="bodyStrong">{t`Your phone is on ${phoneCity} time`}</AppText>
          <Caption>{t`Your days are counted in ${profileCity} time.`}</Caption>
        </FlexColumn>
      </Row>
      <WrappingRow $gap="sm">
        <PillButton
          label={t`Use ${phoneCity} time`}
          isFilled
          disabled={timeZoneUpdate.isPending}
          onPress={timeZoneUpdate.runAction}
        />
        <PillButton label={t`Keep ${profileCity} time`} onPress={dismissal.runAction} />
      </WrappingRow>
    </Card>
  );
}
