import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { SyncBadge } from '@/components/sync-badge';
import { usePeople } from '@/hooks/use-couple';
import type { LocalRecord } from '@/services/outbox/pending-records';

import { Timestamp } from '../timestamp';
import { getMood } from './moods';

export type CheckIn = LocalRecord<'checkIns'>;

interface CheckInCardProps {
  checkIn: CheckIn;
  /** Only the author's card has the button that calls this. */
  onEdit: (checkIn: CheckIn) => void;
}

export const CheckInCard = memo(function CheckInCard({
  checkIn,
  onEdit,
}: CheckInCardProps): ReactElement {
  const author = usePeople().getPerson(checkIn.authorId);
  const mood = getMood(checkIn.mood);
  const moodLabel = mood.label;
  const authorName = author.displayName;
  return (
    <Card>
      <Row>
        <IconTile icon={mood.icon} tone={author.tone} />
        <FlexColumn $gap="none">
          <AppText variant="bodyStrong">
            {author.isViewer ? t`Your day: ${moodLabel}` : t`${authorName}'s day: ${moodLabel}`}
          </AppText>
          <Timestamp instant={checkIn.createdAt} />
        </FlexColumn>
        {author.isViewer && (
          <PillButton
            aria-label={t`Edit check-in`}
            icon="pencil"
            color="primary"
            onPress={() => onEdit(checkIn)}
          />
        )}
      </Row>
      {checkIn.note ? <AppText selectable>{checkIn.note}</AppText> : null}
      <SyncBadge status={checkIn.syncStatus} />
    </Card>
  );
});
