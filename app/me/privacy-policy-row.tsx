import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { useAccount } from '@/hooks/use-account';

import { usePrivacyPolicy } from './use-privacy-policy';

export function PrivacyPolicyRow(): ReactElement {
  const openPrivacyPolicy = usePrivacyPolicy(useAccount().credentials.serverUrl);
  return (
    <ListRow
      icon="document-text-outline"
      title={t`Privacy policy`}
      trailing={<Icon name="open-outline" size={18} color="textMuted" />}
      onPress={openPrivacyPolicy}
    />
  );
}
