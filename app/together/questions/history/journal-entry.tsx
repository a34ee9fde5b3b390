import { t } from '@lingui/core/macro';
import { memo, type ReactElement, type ReactNode } from 'react';
import styled from 'styled-components/native';

import type { JournalCriteria } from '@/app/navigation/stack';
import { AppText, Caption } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { HighlightedText } from '@/components/highlighted-text';
import { FlexColumn, Row } from '@/components/layout';
import { Photo } from '@/components/photos/photo';
import { PhotoFrame } from '@/components/photos/photo-frame';
import type { Answer } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';
import { listThreadReplies, useResponseIndex } from '@/hooks/use-responses';
import { useUnseenIds } from '@/hooks/use-unseen';
import { findMatchRanges, getMatchExcerpt } from '@/utils/search';

import { isRoundLoved } from './use-journal-rounds';
import { PlaceholderLine } from '../answering/hidden-answer-card';
import {
  getChoiceText,
  hasUnseenReveal,
  listAnswerIds,
  type QuestionRound,
} from '../question-rounds';
import { QuestionRow } from '../question-row';

const AVATAR_SIZE = 30;
const THUMBNAIL_SIZE = 96;
const MAX_LINE_COUNT = 4;
const MAX_REPLY_COUNT = 2;

const LineRow = styled(Row)`
  align-items: flex-start;
`;

const LineContent = styled(FlexColumn)`
  min-height: ${AVATAR_SIZE}px;
  justify-content: center;
`;

function EntryLine({
  authorId,
  children,
}: {
  authorId: string;
  children: ReactNode;
}): ReactElement {
  return (
    <LineRow $gap="sm">
      <Avatar person={usePeople().getPerson(authorId)} size={AVATAR_SIZE} />
      <LineContent $gap="xs">{children}</LineContent>
    </LineRow>
  );
}

function Excerpt({ text, query }: { text: string; query: string }): ReactElement {
  return (
    <HighlightedText
      text={getMatchExcerpt(text, query)}
      query={query}
      numberOfLines={MAX_LINE_COUNT}
    />
  );
}

interface AnswerLineProps {
  round: QuestionRound;
  answer: Answer;
  query: string;
}

function AnswerLine({ round, answer, query }: AnswerLineProps): ReactElement {
  const choice = getChoiceText(round, answer);
  return (
    <EntryLine authorId={answer.userId}>
      {choice ? <HighlightedText text={choice} query={query} /> : null}
      {answer.text ? <Excerpt text={answer.text} query={query} /> : null}
      {answer.photoKey ? (
        <PhotoFrame $size={THUMBNAIL_SIZE} role="img" aria-label={t`Photo`}>
          <Photo key={answer.photoKey} photoKey={answer.photoKey} size="thumbnail" />
        </PhotoFrame>
      ) : null}
    </EntryLine>
  );
}

/** An answer that the viewer has not seen yet is kept for the reveal. */
function PartnerLine({ round, answer, query }: AnswerLineProps): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const isUnseen = hasUnseenReveal(round, useUnseenIds('answers'));
  if (round.status === 'revealed' && !isUnseen)
    return <AnswerLine round={round} answer={answer} query={query} />;
  return (
    <EntryLine authorId={answer.userId}>
      {isUnseen ? (
        <AppText variant="bodyStrong" color="accent">{t`See ${partnerName}'s answer`}</AppText>
      ) : (
        <PlaceholderLine $widthPercent={70} />
      )}
    </EntryLine>
  );
}

/** A question with both answers, and the replies that match the search. */
export const JournalEntry = memo(function JournalEntry({
  round,
  criteria,
}: {
  round: QuestionRound;
  criteria: JournalCriteria;
}): ReactElement {
  const { ownAnswer, partnerAnswer } = round;
  const { query } = criteria;
  const { viewer, partner } = usePeople();
  const partnerName = partner.displayName;
  const isLoved = isRoundLoved(round, useResponseIndex('reactions'));
  const matchingReplies = listThreadReplies(useResponseIndex('comments'), listAnswerIds(round))
    .filter(({ text }) => findMatchRanges(text, query).length > 0)
    .slice(0, MAX_REPLY_COUNT);

  return (
    <QuestionRow
      round={round}
      journal={criteria}
      commentId={matchingReplies[0]?.id}
      isLoved={isLoved}
    >
      {partnerAnswer && <PartnerLine round={round} answer={partnerAnswer} query={query} />}
      {ownAnswer && <AnswerLine round={round} answer={ownAnswer} query={query} />}
      {partnerAnswer && !ownAnswer && (
        <EntryLine authorId={viewer.id}>
          <AppText variant="bodyStrong" color="primary">
            {t`Answer to see ${partnerName}'s`}
          </AppText>
        </EntryLine>
      )}
      {matchingReplies.length > 0 && <Caption>{t`In the replies`}</Caption>}
      {matchingReplies.map(({ id, authorId, text }) => (
        <EntryLine key={id} authorId={authorId}>
          <Excerpt text={text} query={query} />
        </EntryLine>
      ))}
    </QuestionRow>
  );
});
