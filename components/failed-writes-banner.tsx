import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFailedChangeCount } from '@/hooks/use-unsent-work';

import { Banner } from './banner';

export function FailedWritesBanner(): ReactElement | null {
  const navigation = useNavigation();
  const failedCount = useFailedChangeCount();
  if (failedCount === 0) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      tone="danger"
      message={plural(failedCount, {
        one: "Couldn't sync # change",
        other: "Couldn't sync # changes",
      })}
      action={{ label: t`Review`, onPress: () => navigation.navigate('UnsentChanges') }}
    />
  );
}
