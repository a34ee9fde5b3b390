import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { TintGradient, TouchableCard } from '@/components/card';
import { IconTile } from '@/components/icon';
import { FlexColumn } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { getColor, getRadius, getSpacing } from '@/constants/theme';

import type { Memory } from '../memory';

const Container = styled(TouchableCard)`
  padding: ${getSpacing('md')};
  flex-direction: row;
  align-items: center;
  gap: ${getSpacing('md')};
  overflow: hidden;
`;

const OpenPill = styled.View`
  padding: ${getSpacing('sm')} ${getSpacing('md')};
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('primary')};
`;

export function ReadyCapsuleCard({ capsule }: { capsule: Memory }): ReactElement {
  const navigation = useNavigation();
  return (
    <Container onPress={() => navigation.navigate('Memory', { memoryId: capsule.id })}>
      <TintGradient />
      <IconTile icon="gift" tone="accent" />
      <FlexColumn $gap="none">
        <AppText variant="bodyStrong" numberOfLines={1}>
          {capsule.title}
        </AppText>
        <Caption numberOfLines={2}>{t`A time capsule is ready`}</Caption>
        <SyncBadge status={capsule.syncStatus} />
      </FlexColumn>
      <OpenPill>
        <AppText variant="label" color="onPrimary">
          {t({ message: 'Open', context: 'time capsule' })}
        </AppText>
      </OpenPill>
    </Container>
  );
}
