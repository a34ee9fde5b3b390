import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LookBackPill } from '@/app/our-year/look-back-pill';
import { AppText } from '@/components/app-text';
import { WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useToday } from '@/hooks/use-now';

interface CelebrationProps {
  title: string;
  /** Further celebrations of the same day. */
  otherTitles: string[];
  dayNumber: string;
}

export function Celebration({ title, otherTitles, dayNumber }: CelebrationProps): ReactElement {
  const navigation = useNavigation();
  const newMemory = { title, happenedOn: useToday() };
  return (
    <>
      <AppText variant="bodyStrong">{t`Today · Day ${dayNumber}`}</AppText>
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      {otherTitles.map((otherTitle) => (
        <AppText key={otherTitle} variant="serif">
          {otherTitle}
        </AppText>
      ))}
      <WrappingRow $gap="sm">
        <LookBackPill />
        <PillButton
          label={t`Keep it as a memory`}
          icon="images-outline"
          color="accent"
          onPress={() => navigation.navigate('Tabs', { screen: 'Memories', params: { newMemory } })}
        />
      </WrappingRow>
    </>
  );
}
