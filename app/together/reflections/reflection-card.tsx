import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import styled from 'styled-components/native';

import { Caption } from '@/components/app-text';
import { Card } from '@/components/card';
import { Column, SpacedRow, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { QuoteText } from '@/components/quote-text';
import { SyncBadge } from '@/components/sync-badge';
import { getSpacing, type Tone } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';
import { useResponses } from '@/hooks/use-responses';
import type { LocalRecord } from '@/services/outbox/pending-records';
import { formatRelativeDate } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

import { ThreadButton } from '../thread-button';
import { getPromptText } from './prompts';
import { SharingButton } from './sharing-button';
import { VisibilityBadge } from './visibility-badge';

export type Reflection = LocalRecord<'reflections'>;

const COLLAPSED_LINE_COUNT = 6;
const MAX_UNCOLLAPSED_LENGTH = 400;

const Quotation = styled(Column)<{ $tone: Tone }>`
  padding-left: ${getSpacing('md')};
  border-left-width: 3px;
  border-left-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;

interface ReflectionCardProps {
  reflection: Reflection;
  onEdit: (reflection: Reflection) => void;
}

export const ReflectionCard = memo(function ReflectionCard({
  reflection,
  onEdit,
}: ReflectionCardProps): ReactElement {
  const { viewer, getPerson } = usePeople();
  const navigation = useNavigation();
  const today = useToday();
  const target = { targetCollection: 'reflections', targetId: reflection.id } as const;
  const hasReplies = useResponses('comments', target).length > 0;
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
      {promptText !== '' && <Caption>{promptText}</Caption>}
      <Quotation $tone={author.tone}>
        <QuoteText
          text={text}
          serifVariant="serifSmall"
          numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        />
      </Quotation>
      <SyncBadge status={reflection.syncStatus} />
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
        {(reflection.shared || hasReplies) && (
          <ThreadButton
            target={target}
            onPress={() => navigation.navigate('Reflection', { reflectionId: reflection.id })}
          />
        )}
      </WrappingRow>
    </Card>
  );
});
