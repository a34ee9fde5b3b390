import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { UnsentTextLink } from '@/app/me/unpairing/unsent-text-link';
import type { ScreenProps } from '@/app/navigation/stack';
import { useConfirm } from '@/components/dialog';
import { ListRow, RowGroup } from '@/components/list-row';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useUnsentChangeCount } from '@/hooks/use-unsent-work';

import { SecuritySettings } from './security-settings';
import { SignOutRow } from './sign-out-row';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const confirmAction = useConfirm();
  const unsentCount = useUnsentChangeCount();

  async function offerUnpairing(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'unlink-outline',
      title: t`Unpair first`,
      message: t`Once you've unpaired, you can delete your account from the top of the Pair up screen.`,
      confirmLabel: t`Go to Unpair`,
    });
    if (isConfirmed) navigation.navigate('Unpair');
  }

  return (
    <Screen header={<BackHeader title={t`Privacy and account`} />}>
      <ScrollBody>
        <SecuritySettings />
        <UnsentTextLink />
        <RowGroup>
          <SignOutRow unsentCount={unsentCount} />
          <ListRow
            icon="unlink-outline"
            tone="danger"
            title={t`Unpair`}
            onPress={() => navigation.navigate('Unpair')}
          />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t`Delete account`}
            onPress={offerUnpairing}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
