import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { CenteredColumn } from '@/components/layout';
import { PillButton } from '@/components/pill-button';

export function CelebrationCard({ title, date }: { title: string; date: string }): ReactElement {
  const navigation = useNavigation();
  const newMemory = { title, happenedOn: date };
  return (
    <Card $tone="accent">
      <CenteredColumn $gap="xs">
        <AppText variant="label" color="accent" isCentered>{t`A day to celebrate`}</AppText>
        <AppText variant="serif" isCentered>
          {title}
        </AppText>
        <PillButton
          label={t`Keep it as a memory`}
          icon="images-outline"
          color="accent"
          onPress={() => navigation.navigate('Tabs', { screen: 'Memories', params: { newMemory } })}
        />
      </CenteredColumn>
    </Card>
  );
}
