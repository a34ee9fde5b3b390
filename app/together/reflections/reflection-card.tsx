import { t } from '@lingui/core/macro';
import { memo, type ReactElement, useState } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Column, SpacedRow, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { SyncBadge } from '@/components/sync-badge';
import { getSpacing, type Tone } from '@/constants/theme';
import { useAcceptedRecord } from '@/hooks/use-accepted-writes';
import { usePeople } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';
import type { LocalRecord } from '@/services/outbox/pending-records';
import { formatRelativeDate } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

import { getPromptText } from './prompts';
import { SharingButton } from './sharing-button';

export type Reflection = LocalRecord<'reflections'>;

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 400;

const Quotation = styled(Column)<{ $tone: Tone }>`
  padding-left: ${getSpacing('md')};
  border-left-width: 3px;
  border-left-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;

function VisibilityBadge({ reflection }: { reflection: Reflection }): ReactElement {
  const { partner } = usePeople();
  const partnerName = partner.displayName;
  const isSharedOnServer = useAcceptedRecord('reflections', reflection.id)?.shared;
  if (reflection.authorId === partner.id) {
    return <Badge icon="heart" tone="accent" label={t`Shared by ${partnerName}`} />;
  }
  if (isSharedOnServer) {
    const label = reflection.shared
      ? t`Shared with ${partnerName}`
      : t`Still shared with ${partnerName}`;
    return <Badge icon="people" tone="accent" label={label} />;
  }
  if (reflection.shared) return <Badge icon="time-outline" label={t`Waiting to share`} />;
  return <Badge icon="lock-closed" label={t`Private`} />;
}

interface ReflectionCardProps {
  reflection: Reflection;
  onEdit: (reflection: Reflection) => void;
}

export const ReflectionCard = memo(function ReflectionCard({
  reflection,
  onEdit,
}: ReflectionCardProps): ReactElement {
  const { viewer, getPerson } = usePeople();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const { text, createdAt } = reflection;
  const promptText = getPromptText(reflection);
  const author = getPerson(reflection.authorId);
  const isLong =
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <Card>
      <SpacedRow>
        <VisibilityBadge reflection={reflection} />
        <Caption>{formatRelativeDate(getLocalDate(createdAt, viewer.timeZone), today)}</Caption>
      </SpacedRow>
      {promptText !== '' && <AppText variant="bodyStrong">{promptText}</AppText>}
      <Quotation $tone={author.tone}>
        <AppText numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
          {text}
        </AppText>
      </Quotation>
      <SyncBadge status={reflection.syncStatus} />
      {(isLong || author.isViewer) && (
        <WrappingRow $gap="sm">
          {isLong && (
            <PillButton
              label={isExpanded ? t`Show less` : t`Read more`}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          {author.isViewer && <SharingButton reflection={reflection} />}
          {author.isViewer && (
            <PillButton label={t`Edit`} icon="pencil" onPress={() => onEdit(reflection)} />
          )}
        </WrappingRow>
      )}
    </Card>
  );
});
