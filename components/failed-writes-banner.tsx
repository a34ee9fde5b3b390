import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOutboxEntries } from '@/hooks/use-couple-session';
import { formatCount } from '@/utils/text';

import { Banner } from './banner';

export function FailedWritesBanner(): ReactElement | null {
  const navigation = useNavigation();
  const failedEntries = useOutboxEntries(({ status }) => status === 'failed');
  if (failedEntries.length === 0) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      tone="danger"
      message={`Couldn't sync ${formatCount(failedEntries.length, 'change')}`}
      action={{ label: 'Review', onPress: () => navigation.navigate('UnsentChanges') }}
    />
  );
}
