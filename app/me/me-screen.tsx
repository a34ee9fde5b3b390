import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Caption } from '@/components/app-text';
import { RowGroup } from '@/components/list-row';
import { Header, TabScreen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { usePeople } from '@/hooks/use-couple';

import { NavigationRow } from './navigation-row';
import { PrivacyPolicyRow } from './privacy-policy-row';
import { ProfileCard } from './profile-card';

export function MeScreen(): ReactElement {
  const partnerName = usePeople().partner.displayName;
  return (
    <TabScreen header={<Header title={t`Me`} />}>
      <ScrollBody hasFields={false}>
        <ProfileCard pairingStatus={t`Paired with ${partnerName}`} />
        <RowGroup>
          <NavigationRow route="Dates" />
          <NavigationRow route="Playlist" />
        </RowGroup>
        <RowGroup>
          <NavigationRow route="NotificationSettings" />
          <NavigationRow route="Appearance" />
          <NavigationRow route="Language" />
          <NavigationRow route="WidgetHelp" />
          <NavigationRow route="Privacy" />
          <NavigationRow route="Export" />
          <NavigationRow route="About" />
          <PrivacyPolicyRow />
        </RowGroup>
        <Caption isCentered>{t`Twinleaf is not a dating, therapy or medical product.`}</Caption>
      </ScrollBody>
    </TabScreen>
  );
}
