import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { buildDeleteDialog, useConfirm } from '@/components/dialog';
import { BackHeader } from '@/components/screen';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';
import type { QuestionPack } from '@/hooks/use-question-packs';
import { useRecordWriter } from '@/hooks/use-records';

import { formatQuestionAuthor, formatQuestionDate, getCategoryLabel } from './question-labels';
import type { QuestionRound } from './question-rounds';
import { useRoundDate } from './use-round-date';

interface QuestionHeaderProps {
  round: QuestionRound;
  /** The pack that the question is from. */
  pack: QuestionPack | undefined;
}

/** Says where a question is from. Its author can delete it here until someone answers. */
export function QuestionHeader({ round, pack }: QuestionHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { getPerson } = usePeople();
  const { deleteRecord } = useRecordWriter('customQuestions');
  const confirmAction = useConfirm();
  const deletion = useAsyncAction(async () => {
    if (!(await confirmAction(buildDeleteDialog(t`Delete this question?`)))) return;
    await deleteRecord(round.questionId);
    navigation.goBack();
  }, useToast());
  const deleteAction = {
    icon: 'trash-outline',
    label: t`Delete question`,
    onPress: deletion.runAction,
  } as const;

  const author = round.customQuestion && getPerson(round.customQuestion.authorId);
  const dateLabel = formatQuestionDate(useRoundDate(round), useToday());
  const labels = [
    pack && dateLabel,
    round.category && getCategoryLabel(round.category),
    author && formatQuestionAuthor(author),
  ];
  return (
    <BackHeader
      title={pack?.title ?? dateLabel}
      subtitle={labels.filter(Boolean).join(' · ')}
      rightAction={round.status === 'open' && author?.isViewer ? deleteAction : undefined}
    />
  );
}
