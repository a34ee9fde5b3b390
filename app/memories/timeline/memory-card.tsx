import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Badge } from '@/components/badge';
import { TouchableCard } from '@/components/card';
import { IconTile } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { UploadStatus } from '@/components/photos/upload-status';
import { NewReplyBadge } from '@/components/responses/reply-count';
import { SyncBadge } from '@/components/sync-badge';
import { getColor, getRadius, getSpacing } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import { useFirstUnseenReplyId } from '@/hooks/use-responses';
import { formatDate } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

import { type CapsuleState, formatDateCaption, type Memory } from '../memory';
import { MemoryCover } from './memory-cover';

/** Fills its row, whose height `buildCoverRows` calculates. */
const Container = styled(TouchableCard)`
  flex: 1;
  margin-bottom: ${getSpacing('md')};
  padding: 0;
  gap: 0;
  justify-content: center;
  overflow: hidden;
`;

const Summary = styled(Row)`
  padding: ${getSpacing('md')} ${getSpacing('lg')};
`;

const CoverStatus = styled.View`
  position: absolute;
  top: ${getSpacing('md')};
  left: ${getSpacing('md')};
  max-width: 75%;
  align-items: flex-start;
  gap: ${getSpacing('xs')};
`;

/** Without vertical padding, it has no height while there is no text. */
const UploadLabel = styled.View`
  padding: 0 ${getSpacing('sm')};
  border-radius: ${getRadius('control')};
  background-color: ${getColor('surface')};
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
  return [formatDateCaption(memory, 'dayMonth'), detail].filter(Boolean).join(' · ');
}

function StatusBadge({ memory, capsuleState }: MemoryCardProps): ReactElement {
  const unseenReplyId = useFirstUnseenReplyId([memory.id]);
  if (capsuleState === 'refused')
    return <Badge label={t`Not sealed`} tone="danger" icon="alert-circle-outline" />;
  if (unseenReplyId && !memory.syncStatus) return <NewReplyBadge />;
  return <SyncBadge status={memory.syncStatus} />;
}

export const MemoryCard = memo(function MemoryCard(props: MemoryCardProps): ReactElement {
  const { memory } = props;
  const navigation = useNavigation();
  const { viewer, getPerson } = usePeople();
  return (
    <Container onPress={() => navigation.navigate('Memory', { memoryId: memory.id })}>
      {!memory.isSealed && <MemoryCover memory={memory} />}
      <Summary>
        {memory.isSealed && <IconTile icon="lock-closed" tone="accent" />}
        <FlexColumn $gap="none">
          <AppText variant="bodyStrong" numberOfLines={1}>
            {memory.title}
          </AppText>
          <Caption numberOfLines={1}>{formatSubtitle(props, viewer.timeZone)}</Caption>
        </FlexColumn>
        {memory.isSealed ? (
          <StatusBadge {...props} />
        ) : (
          <Avatar person={getPerson(memory.authorId)} />
        )}
      </Summary>
      {!memory.isSealed && (
        <CoverStatus>
          <StatusBadge {...props} />
          {memory.syncStatus === 'pending' && (
            <UploadLabel>
              <UploadStatus recordId={memory.id} />
            </UploadLabel>
          )}
        </CoverStatus>
      )}
    </Container>
  );
});
