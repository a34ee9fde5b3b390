import type { QuestionReference } from '@/hooks/use-answers';
import { useCurrentQuestionDate } from '@/hooks/use-daily-questions';
import { useRecordWriter } from '@/hooks/use-records';
import type { CreateFields } from '@/services/sync/collections';

type NewQuestion = Omit<CreateFields<'customQuestions'>, 'questionDate'>;

/** Returns a function that creates a custom question on the couple's current date. */
export function useAskQuestion(): (question: NewQuestion) => Promise<QuestionReference> {
  const questionDate = useCurrentQuestionDate();
  const { createRecord } = useRecordWriter('customQuestions');
  return async (question) => ({
    questionId: await createRecord({ ...question, questionDate }),
    questionDate,
  });
}
