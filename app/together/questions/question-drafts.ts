import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getQuestionKey, type QuestionReference } from '@/hooks/use-answers';
import { useCoupleSession } from '@/hooks/use-couple-session';

const DRAFT_KEY_PREFIX = /^(answer|reply)\//;

export function getDraftKey(kind: 'answer' | 'reply', questionKey: string): string {
  return `${kind}/${questionKey}`;
}

/** Returns the `getQuestionKey` of each question with an answer or a reply in draft. */
export function useDraftedQuestionKeys(): string[] {
  return useStore(
    useCoupleSession().drafts.state,
    useShallow((drafts) =>
      Object.entries(drafts)
        .filter(([draftKey, text]) => DRAFT_KEY_PREFIX.test(draftKey) && text.trim() !== '')
        .map(([draftKey]) => draftKey.replace(DRAFT_KEY_PREFIX, '')),
    ),
  );
}

export function useHasDraft(question: QuestionReference | undefined): boolean {
  const draftedKeys = useDraftedQuestionKeys();
  return question !== undefined && draftedKeys.includes(getQuestionKey(question));
}
