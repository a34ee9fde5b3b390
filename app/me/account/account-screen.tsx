import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { NavigationRow } from '@/app/me/navigation-row';
import { PrivacyPolicyRow } from '@/app/me/privacy-policy-row';
import { ProfileCard } from '@/app/me/profile-card';
import type { ScreenProps } from '@/app/navigation/stack';
import { ListRow, RowGroup } from '@/components/list-row';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';

import { SecuritySettings } from './security-settings';
import { SignOutRow } from './sign-out-row';

/** The settings of an unpaired user, who has no Me tab. */
export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  return (
    <Screen header={<BackHeader title={t`My account`} />}>
      <ScrollBody>
        <ProfileCard pairingStatus={t`Not paired`} />
        <SecuritySettings />
        <RowGroup>
          <NavigationRow route="Appearance" />
          <NavigationRow route="Language" />
          <NavigationRow route="About" />
          <PrivacyPolicyRow />
        </RowGroup>
        <RowGroup>
          <SignOutRow />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t`Delete account`}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
