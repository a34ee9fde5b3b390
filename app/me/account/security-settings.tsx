import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppLockSettings } from '@/app/me/app-lock/app-lock-settings';
import { ListRow, RowGroup } from '@/components/list-row';
import { useUser } from '@/hooks/use-account';

export function SecuritySettings(): ReactElement {
  const navigation = useNavigation();
  const { email, hasPassword } = useUser();
  return (
    <>
      <RowGroup>
        <ListRow icon="mail-outline" title={t`Email`} subtitle={email} />
        <ListRow
          icon="key-outline"
          title={hasPassword ? t`Change password` : t`Set a password`}
          onPress={() => navigation.navigate('Password')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t`Signed-in devices`}
          onPress={() => navigation.navigate('Devices')}
        />
      </RowGroup>
      <AppLockSettings />
    </>
  );
}
