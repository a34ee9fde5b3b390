import { useUser } from '@/hooks/use-account';
import { indexAnswers, isAnswerHidden } from '@/hooks/use-answers';
import { useNewestRecords } from '@/hooks/use-selections';
import { useUnseenIds } from '@/hooks/use-unseen';
import { NEWEST_ITEM_COUNT } from '@/services/sync/selections';

export type QuestionNotice = 'newAnswer' | 'yourTurn';

/** Returns why the daily question has a dot. A question older than the newest answers has none. */
export function useQuestionNotice(): QuestionNotice | null {
  const viewerId = useUser().id;
  const { records: answers, isLoading } = useNewestRecords('answers');
  const { records: customQuestions } = useNewestRecords('customQuestions');
  if (useUnseenIds('answers').size > 0) return 'newAnswer';
  if (isLoading) return null;

  // The answer to a question from before this instant may be missing from `answers`.
  const oldestInstant = answers[NEWEST_ITEM_COUNT - 1]?.createdAt ?? '';
  const askedQuestions = customQuestions
    .filter(({ authorId, createdAt }) => authorId !== viewerId && createdAt > oldestInstant)
    .map(({ id, questionDate }) => ({ questionId: id, questionDate }));
  const findAnswers = indexAnswers(answers, viewerId);
  const isViewersTurn = [...answers.filter(isAnswerHidden), ...askedQuestions].some(
    (question) => !findAnswers(question).ownAnswer,
  );
  return isViewersTurn ? 'yourTurn' : null;
}
