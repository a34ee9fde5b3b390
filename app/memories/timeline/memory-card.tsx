import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Badge } from '@/components/badge';
import { TouchableCard } from '@/components/card';
import { FlexColumn } from '@/components/layout';
import { UploadStatus } from '@/components/photos/upload-status';
import { SyncBadge } from '@/components/sync-badge';
import { getSpacing } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import { formatDate } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

import type { CapsuleState, Memory } from '../memory';
import { MemoryThumbnail } from './memory-thumbnail';

const Container = styled(TouchableCard)`
  padding: ${getSpacing('sm')};
  flex-direction: row;
  align-items: center;
  gap: ${getSpacing('md')};
`;

interface MemoryCardProps {
  memory: Memory;
  capsuleState: CapsuleState | null;
}

function formatSubtitle({ memory, capsuleState }: MemoryCardProps, timeZone: string): string {
  if (memory.isSealed && memory.opensAt) {
    const openDate = formatDate(getLocalDate(memory.opensAt, timeZone));
    return t`Opens ${openDate}`;
  }
  const detail = capsuleState ? t`Time capsule` : memory.placeName;
  return [formatDate(memory.happenedOn, 'dayMonth'), detail].filter(Boolean).join(' · ');
}

function StatusBadge({ memory, capsuleState }: MemoryCardProps): ReactElement {
  if (capsuleState === 'refused')
    return <Badge label={t`Not sealed`} tone="danger" icon="alert-circle-outline" />;
  if (capsuleState === 'ready' && !memory.syncStatus)
    return <Badge label={t`Ready to open`} tone="accent" icon="sparkles" />;
  return <SyncBadge status={memory.syncStatus} />;
}

export const MemoryCard = memo(function MemoryCard(props: MemoryCardProps): ReactElement {
  const { memory, capsuleState } = props;
  const navigation = useNavigation();
  const { viewer, getPerson } = usePeople();
  return (
    <Container onPress={() => navigation.navigate('Memory', { memoryId: memory.id })}>
      <MemoryThumbnail {...props} />
      <FlexColumn $gap="xs">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {memory.title}
        </AppText>
        <Caption numberOfLines={2}>{formatSubtitle(props, viewer.timeZone)}</Caption>
        <StatusBadge {...props} />
        {memory.syncStatus === 'pending' && <UploadStatus recordId={memory.id} />}
      </FlexColumn>
      {!capsuleState && !memory.syncStatus && <Avatar person={getPerson(memory.authorId)} />}
    </Container>
  );
});
