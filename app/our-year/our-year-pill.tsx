import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/pill-button';

export function OurYearPill(): ReactElement {
  const navigation = useNavigation();
  return (
    <PillButton
      label={t`Our year`}
      icon="book-outline"
      iconColor="accent"
      onPress={() => navigation.navigate('OurYear')}
    />
  );
}
