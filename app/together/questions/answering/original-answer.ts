/** An edit expects the values that its draft began from, so another phone's edit is a conflict. */
import pick from 'lodash/pick';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { type Answer, getQuestionKey } from '@/hooks/use-answers';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { type DraftStore, FORM_DRAFT_PREFIX } from '@/services/outbox/draft-store';
import { parseStoredJson } from '@/services/platform/storage';

import { getDraftKey } from '../question-drafts';
import type { QuestionRound } from '../question-rounds';

const KEY_PREFIX = `${FORM_DRAFT_PREFIX}answers/original/`;
const ANSWER_DRAFT_KINDS = ['answer', 'photo', 'choice'] as const;

/**
 * Stores the content of `ownAnswer` when an edit's draft begins, and deletes it with the draft. As
 * a component, it keeps those changes from re-rendering the question.
 */
export function OriginalAnswerStorage({ round }: { round: QuestionRound }): null {
  const { id: questionKey, ownAnswer } = round;
  const { drafts } = useCoupleSession();
  const editedAnswer = useStore(drafts.state, (state) =>
    ANSWER_DRAFT_KINDS.some((kind) => state[getDraftKey(kind, questionKey)])
      ? ownAnswer
      : undefined,
  );
  useEffect(() => {
    const draftKey = KEY_PREFIX + questionKey;
    const isStored = drafts.getDraft(draftKey) !== '';
    if (editedAnswer && !isStored) {
      const originalValues = pick(editedAnswer, 'text', 'photoKey', 'choiceIndex');
      void drafts.saveDraft(draftKey, JSON.stringify({ originalValues }));
    }
    if (!editedAnswer && isStored) void drafts.saveDraft(draftKey, '');
  }, [drafts, questionKey, editedAnswer]);
  return null;
}

/** Returns `answer` with the content that its draft began from. */
export function getOriginalAnswer(drafts: DraftStore, answer: Answer): Answer {
  const draft = drafts.getDraft(KEY_PREFIX + getQuestionKey(answer));
  return { ...answer, ...parseStoredJson<{ originalValues: object }>(draft)?.originalValues };
}
