import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useCoupleSession } from '@/hooks/use-couple-session';

import { Banner } from './banner';

export function RecoveryBanner(): ReactElement | null {
  const navigation = useNavigation();
  const changeCount = useStore(useCoupleSession().recovery.state, ({ changes }) => changes.length);
  if (changeCount === 0) return null;
  return (
    <Banner
      icon="time-outline"
      tone="primary"
      message={plural(changeCount, {
        one: 'Your server lost # change of yours',
        other: 'Your server lost # changes of yours',
      })}
      action={{ label: t`Review`, onPress: () => navigation.navigate('LostChanges') }}
    />
  );
}
