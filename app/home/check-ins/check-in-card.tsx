import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon, IconTile } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { Photo } from '@/components/photos/photo';
import { PhotoFrame } from '@/components/photos/photo-frame';
import { UploadStatus } from '@/components/photos/upload-status';
import { ReplyCount } from '@/components/responses/reply-count';
import { SyncBadge } from '@/components/sync-badge';
import { usePeople } from '@/hooks/use-couple';
import type { LocalRecord } from '@/services/outbox/pending-records';

import { Timestamp } from '../timestamp';
import { describeCheckIn, getMood } from './moods';

export type CheckIn = LocalRecord<'checkIns'>;

interface CheckInCardProps {
  checkIn: CheckIn;
  /** Counting reads every comment, which Home avoids. */
  hasReplyCount?: boolean;
}

export const CheckInCard = memo(function CheckInCard({
  checkIn,
  hasReplyCount,
}: CheckInCardProps): ReactElement {
  const navigation = useNavigation();
  const { id, mood, note, photoKey } = checkIn;
  const author = usePeople().getPerson(checkIn.authorId);
  return (
    <TouchableCard onPress={() => navigation.navigate('CheckIn', { checkInId: id })}>
      <Row>
        <IconTile icon={getMood(mood).icon} tone={author.tone} />
        <FlexColumn $gap="none">
          <AppText variant="bodyStrong">{describeCheckIn(mood, author)}</AppText>
          <Timestamp instant={checkIn.createdAt} />
        </FlexColumn>
        {photoKey ? (
          <PhotoFrame $size={42}>
            <Photo photoKey={photoKey} size="thumbnail" hasPlaceholder={false} />
          </PhotoFrame>
        ) : null}
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
      {note ? <AppText>{note}</AppText> : null}
      {hasReplyCount && <ReplyCount target={{ targetCollection: 'check-ins', targetId: id }} />}
      <UploadStatus recordId={id} />
      <SyncBadge status={checkIn.syncStatus} />
    </TouchableCard>
  );
});
