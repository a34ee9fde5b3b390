import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { ListRow, RowGroup } from '@/components/list-row';
import { type Answer, useDeferredAnswers } from '@/hooks/use-answers';
import { formatDate } from '@/utils/date-format';

/** Links to each earlier date on which both partners answered the same question. */
export function EarlierAnswers({ ownAnswer }: { ownAnswer: Answer }): ReactElement | null {
  const navigation = useNavigation<ScreenProps<'Question'>['navigation']>();
  const { records } = useDeferredAnswers();
  const earlierAnswers = useMemo(
    () =>
      records.filter(
        (answer) =>
          answer.questionId === ownAnswer.questionId &&
          answer.userId === ownAnswer.userId &&
          answer.questionDate < ownAnswer.questionDate &&
          answer.revealedAt !== null,
      ),
    [records, ownAnswer],
  );

  if (earlierAnswers.length === 0) return null;
  return (
    <RowGroup>
      {earlierAnswers.map(({ id, questionId, questionDate }) => (
        <ListRow
          key={id}
          icon="time-outline"
          title={t`What you both said before`}
          subtitle={formatDate(questionDate)}
          onPress={() => navigation.push('Question', { questionId, questionDate })}
        />
      ))}
    </RowGroup>
  );
}
