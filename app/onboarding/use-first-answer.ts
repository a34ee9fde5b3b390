import { useEffect, useEffectEvent } from 'react';

import { getDraftKey } from '@/app/together/questions/question-drafts';
import { useUser } from '@/hooks/use-account';
import { getQuestionKey } from '@/hooks/use-answers';
import { useCouple } from '@/hooks/use-couple';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { type StoredValue, useStoredJson } from '@/hooks/use-stored-value';
import type { Schemas } from '@/services/api/types';
import { buildFirstAnswerKey } from '@/services/storage-keys';

export interface FirstAnswer {
  /** Stored with the text, so that an offline launch can show both. */
  question: Schemas['FirstQuestionRead'];
  text: string;
}

/** The answer that an unpaired user has drafted. It outlasts the invite and a sign-out. */
export function useFirstAnswer(): StoredValue<FirstAnswer> {
  return useStoredJson(buildFirstAnswerKey(useUser().id));
}

/** Moves the first answer into the couple's draft for its first question. It sends nothing. */
export function FirstAnswerTransfer(): null {
  const { drafts } = useCoupleSession();
  const { createdOn } = useCouple();
  const [firstAnswer, storeFirstAnswer] = useFirstAnswer();

  const transferAnswer = useEffectEvent(async ({ question: { questionId }, text }: FirstAnswer) => {
    const draftKey = getDraftKey('answer', getQuestionKey({ questionId, questionDate: createdOn }));
    // A restored couple can have a draft already, and so does an interrupted transfer.
    const draft = drafts.getDraft(draftKey);
    if (!draft.includes(text.trim()))
      await drafts.saveDraft(draftKey, draft ? `${draft}\n\n${text}` : text);
    await storeFirstAnswer(null);
  });

  useEffect(() => {
    if (firstAnswer) void transferAnswer(firstAnswer);
  }, [firstAnswer]);
  return null;
}
