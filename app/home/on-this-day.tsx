import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { AppText, SectionLabel } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row, SpacedRow } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { indexAnswers, isAnswerHidden, useNewestAnswerIndex } from '@/hooks/use-answers';
import { usePeople } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';
import { useSelectedItems } from '@/hooks/use-selections';
import { useUnseenIds } from '@/hooks/use-unseen';
import { getYear } from '@/utils/relationship-dates';

import { PreviewRow } from './preview-row';

function formatHeading(date: string, today: string): string {
  const yearCount = getYear(today) - getYear(date);
  return plural(yearCount, { one: 'On this day · # year ago', other: 'On this day · # years ago' });
}

function PastAnswers({ today }: { today: string }): ReactElement | null {
  const navigation = useNavigation();
  const { viewer, getPerson } = usePeople();
  const selection = { kind: 'onThisDay', dateField: 'questionDate', today } as const;
  const questions = useSelectedItems({ name: 'schedule', ...selection }) ?? [];
  const answers = useSelectedItems({ name: 'answers', ...selection }) ?? [];
  const findAnswers = indexAnswers(answers, viewer.id);
  const unseenIds = useUnseenIds('answers');
  const [round] = questions.flatMap((question) => {
    const { ownAnswer, partnerAnswer } = findAnswers(question);
    if (!ownAnswer || !partnerAnswer || isAnswerHidden(partnerAnswer)) return [];
    // An answer that the viewer has not seen yet is kept for the reveal.
    if (unseenIds.has(ownAnswer.id)) return [];
    return { ...question, answers: [partnerAnswer, ownAnswer] };
  });
  if (!round) return null;

  const { questionId, questionDate } = round;
  return (
    <TouchableCard onPress={() => navigation.navigate('Question', { questionId, questionDate })}>
      <SpacedRow>
        <SectionLabel>{formatHeading(questionDate, today)}</SectionLabel>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </SpacedRow>
      <AppText variant="bodyStrong">{round.text}</AppText>
      {round.answers.map(({ id, userId, text }) => (
        <Row key={id} $gap="sm">
          <Avatar person={getPerson(userId)} size={24} />
          <AppText variant="serifSmall" numberOfLines={2}>
            {text ?? t`A photo`}
          </AppText>
        </Row>
      ))}
    </TouchableCard>
  );
}

const PastMemoryOrAnswers = memo(function PastMemoryOrAnswers({
  today,
}: {
  today: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const memories = useSelectedItems({
    name: 'memories',
    kind: 'onThisDay',
    dateField: 'happenedOn',
    today,
  });
  if (!memories) return null;
  const memory = memories.find(({ isCapsule }) => !isCapsule);
  if (!memory) return <PastAnswers today={today} />;
  return (
    <RowGroup>
      <PreviewRow
        title={memory.title}
        subtitle={formatHeading(memory.happenedOn, today)}
        icon="images-outline"
        photoKey={memory.photoKeys[0]}
        onPress={() => navigation.navigate('Memory', { memoryId: memory.id })}
      />
    </RowGroup>
  );
});

/** A memory of today's date in an earlier year, or else a pair of answers. */
export function OnThisDay(): ReactElement | null {
  const today = useToday();
  // The first search of a day reads whole collections, so it waits for today's question.
  const { isLoading } = useNewestAnswerIndex();
  return isLoading ? null : <PastMemoryOrAnswers key={today} today={today} />;
}
